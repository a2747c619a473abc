import type { ScheduledJob } from './scheduledJob.js';

// STUB
export const reminderJob: ScheduledJob = { name: 'reminders', run: async () => {} };
