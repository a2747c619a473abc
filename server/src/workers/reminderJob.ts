import type { ScheduledJob } from './scheduledJob.js';
import { deleteExpiredNotifications } from '../services/notifications/retention.js';
import { queueScheduledReminders } from '../services/notifications/scheduledReminders.js';

export const reminderJob: ScheduledJob = {
  name: 'reminders',
  async run(context) {
    await queueScheduledReminders(context);
    await deleteExpiredNotifications(context);
  },
};
