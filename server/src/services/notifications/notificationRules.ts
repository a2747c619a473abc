import type { NotificationType } from '../../models/notifications.js';
import type { NotificationPreferences } from '../../schemas/notifications.js';

export interface NotificationRule {
  /** `family` is one participant's guardians; `members` is those of many, and names no participant. */
  audience: 'family' | 'members' | 'coaches';
  /** The preference that disables the notification. Without one it is always sent. */
  preference?: Exclude<keyof NotificationPreferences, 'urgentEmail'>;
  /** Also sent by e-mail. */
  isUrgent?: boolean;
  /** Sent in the club's daytime only. */
  isReminder?: boolean;
  /** Reports a consequence of an action, which is news to the actor too. */
  includesActor?: boolean;
}

export const NOTIFICATION_RULES: Record<NotificationType, NotificationRule> = {
  application_received: { audience: 'coaches', preference: 'enrollment' },
  application_accepted: { audience: 'family', preference: 'enrollment' },
  application_rejected: { audience: 'family', preference: 'enrollment' },
  vacancy_opened: { audience: 'coaches', preference: 'enrollment', includesActor: true },
  member_left: { audience: 'coaches', preference: 'enrollment' },
  student_claimed: { audience: 'coaches', preference: 'enrollment' },
  club_deleted: { audience: 'family', isUrgent: true },
  session_cancelled: { audience: 'members', preference: 'schedule', isUrgent: true },
  session_moved: { audience: 'members', preference: 'schedule', isUrgent: true },
  session_restored: { audience: 'members', preference: 'schedule', isUrgent: true },
  session_added: { audience: 'members', preference: 'schedule' },
  session_range_cancelled: { audience: 'members', preference: 'schedule', isUrgent: true },
  group_schedule_changed: { audience: 'members', preference: 'schedule', isUrgent: true },
  lesson_cancelled: { audience: 'family', preference: 'schedule', isUrgent: true },
  lesson_moved: { audience: 'family', preference: 'schedule', isUrgent: true },
  lesson_restored: { audience: 'family', preference: 'schedule', isUrgent: true },
  charge_created: { audience: 'family', preference: 'payments' },
  charge_due_tomorrow: { audience: 'family', preference: 'payments', isReminder: true },
  charge_overdue: { audience: 'family', preference: 'payments', isReminder: true },
  debt_reminder: { audience: 'family', preference: 'payments', isReminder: true },
  payment_recorded: { audience: 'family', preference: 'payments' },
  payment_reported: { audience: 'coaches', preference: 'notices' },
  payment_declined: { audience: 'family', preference: 'payments' },
  pass_visits_low: { audience: 'family', preference: 'payments', isReminder: true },
  pass_expiring: { audience: 'family', preference: 'payments', isReminder: true },
  progress_note_added: { audience: 'family', preference: 'progress' },
  announcement_posted: { audience: 'members', preference: 'announcements' },
  absence_reported: { audience: 'coaches', preference: 'notices' },
  absence_withdrawn: { audience: 'coaches', preference: 'notices' },
};
