/**
 * Something that happened, named by ids only. Recipients and texts are derived from the rows, so a
 * deleted person's name is in no notification.
 */
export type DomainEvent =
  | {
      type: 'application_received' | 'application_accepted' | 'application_rejected';
      applicationId: string;
    }
  | {
      type: 'session_cancelled' | 'session_moved' | 'session_restored' | 'session_added';
      sessionId: string;
    }
  | {
      type: 'session_range_cancelled';
      clubId: string;
      sessionIds: string[];
      lessonIds?: string[];
      startDate: string;
      endDate: string;
    }
  | { type: 'group_schedule_changed' | 'vacancy_opened'; groupId: string }
  | { type: 'lesson_cancelled'; lessonId: string; laterLessonCount?: number }
  | { type: 'lesson_moved' | 'lesson_restored'; lessonId: string }
  | { type: 'charge_created' | 'charge_due_tomorrow' | 'charge_overdue'; chargeId: string }
  | { type: 'payment_recorded'; paymentId: string }
  | { type: 'pass_visits_low' | 'pass_expiring'; passId: string }
  | { type: 'progress_note_added'; progressNoteId: string }
  | { type: 'member_left' | 'student_claimed'; membershipId: string }
  | { type: 'debt_reminder'; membershipId: string; debtMinor: number }
  | { type: 'payment_reported' | 'payment_declined'; paymentNoticeId: string }
  | { type: 'absence_reported' | 'absence_withdrawn'; absenceNoticeId: string }
  | { type: 'announcement_posted'; announcementId: string }
  | { type: 'club_deleted'; clubId: string };
