import type { InboxEntry } from '@/api/generated/api.schemas';

import { navigationRef } from '../navigation/navigationRef';
import type { HomeTabParamList } from '../navigation/types';

function openMyClasses(params: HomeTabParamList['MyClasses']): void {
  navigationRef.navigate('Home', { screen: 'MyClasses', params }, { pop: true });
}

/** Opens the screen that a notification is about. */
export function openNotificationTarget({
  type,
  target,
}: Pick<InboxEntry, 'type' | 'target'>): void {
  const { navigate } = navigationRef;
  const { subjectId, clubId, membershipId, sessionId } = target;
  // Only `club_deleted` has no club.
  if (!clubId) return navigate('Home', { screen: 'Discover' }, { pop: true });

  switch (type) {
    case 'application_received':
    case 'application_rejected':
      return navigate('Application', { applicationId: subjectId });
    case 'vacancy_opened':
      return navigate('Applications', { clubId });
    case 'application_accepted':
    case 'session_range_cancelled':
    case 'group_schedule_changed':
      return openMyClasses({ section: 'schedule', date: target.date ?? undefined });
    case 'progress_note_added':
      return openMyClasses({
        section: 'progress',
        participantId: target.participantId ?? undefined,
      });
    case 'session_cancelled':
    case 'session_moved':
    case 'session_restored':
    case 'session_added':
      return navigate('Session', { sessionId: subjectId });
    case 'lesson_cancelled':
    case 'lesson_moved':
    case 'lesson_restored':
      return navigate('Lesson', { lessonId: subjectId });
    case 'charge_created':
    case 'charge_due_tomorrow':
    case 'charge_overdue':
    case 'payment_reported':
    case 'payment_declined':
      return navigate('Charge', { chargeId: subjectId });
    case 'pass_visits_low':
    case 'pass_expiring':
      return navigate('Pass', { passId: subjectId });
    case 'announcement_posted':
      return navigate('Announcements', { clubId });
    case 'debt_reminder':
    case 'payment_recorded':
      if (membershipId) navigate('MembershipFinance', { membershipId });
      return;
    case 'absence_reported':
    case 'absence_withdrawn':
    case 'member_left':
    case 'student_claimed':
      if (sessionId) navigate('AttendanceSheet', { sessionId });
      else if (membershipId) navigate('Student', { membershipId });
  }
}
