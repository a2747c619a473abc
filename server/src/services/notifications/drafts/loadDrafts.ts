import type { NotificationDraft } from './draft.js';
import {
  loadApplicationDrafts,
  loadClubDeletionDrafts,
  loadMembershipDrafts,
  loadVacancyDrafts,
} from './enrollmentDrafts.js';
import {
  loadChargeDrafts,
  loadDebtDrafts,
  loadNewChargeDrafts,
  loadPassDrafts,
  loadPaymentDrafts,
  loadPaymentNoticeDrafts,
} from './financeDrafts.js';
import {
  loadAbsenceNoticeDrafts,
  loadAnnouncementDrafts,
  loadProgressNoteDrafts,
} from './messageDrafts.js';
import {
  loadGroupScheduleDrafts,
  loadLessonDrafts,
  loadSessionDrafts,
  loadSessionRangeDrafts,
} from './scheduleDrafts.js';
import type { Database } from '../../../config/database.js';
import type { NotificationType } from '../../../models/notifications.js';
import type { DomainEvent } from '../events.js';

type EventsByType = { [Type in NotificationType]: DomainEvent & { type: Type } };

type DraftLoaders = {
  [Type in NotificationType]: (
    database: Database,
    events: EventsByType[Type][],
  ) => Promise<NotificationDraft[]>;
};

const DRAFT_LOADERS: DraftLoaders = {
  application_received: loadApplicationDrafts,
  application_accepted: loadApplicationDrafts,
  application_rejected: loadApplicationDrafts,
  vacancy_opened: loadVacancyDrafts,
  member_left: loadMembershipDrafts,
  student_claimed: loadMembershipDrafts,
  club_deleted: loadClubDeletionDrafts,
  session_cancelled: loadSessionDrafts,
  session_moved: loadSessionDrafts,
  session_restored: loadSessionDrafts,
  session_added: loadSessionDrafts,
  session_range_cancelled: loadSessionRangeDrafts,
  group_schedule_changed: loadGroupScheduleDrafts,
  lesson_cancelled: loadLessonDrafts,
  lesson_moved: loadLessonDrafts,
  lesson_restored: loadLessonDrafts,
  charge_created: loadNewChargeDrafts,
  charge_due_tomorrow: loadChargeDrafts,
  charge_overdue: loadChargeDrafts,
  debt_reminder: loadDebtDrafts,
  payment_recorded: loadPaymentDrafts,
  payment_reported: loadPaymentNoticeDrafts,
  payment_declined: loadPaymentNoticeDrafts,
  pass_visits_low: loadPassDrafts,
  pass_expiring: loadPassDrafts,
  progress_note_added: loadProgressNoteDrafts,
  announcement_posted: loadAnnouncementDrafts,
  absence_reported: loadAbsenceNoticeDrafts,
  absence_withdrawn: loadAbsenceNoticeDrafts,
};

/** Loads the drafts of `events`, which all have `type`, in a fixed number of queries. */
export function loadDrafts<Type extends NotificationType>(
  database: Database,
  type: Type,
  events: EventsByType[Type][],
): Promise<NotificationDraft[]> {
  return DRAFT_LOADERS[type](database, events);
}
