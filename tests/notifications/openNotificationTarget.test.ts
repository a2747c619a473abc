import { navigationRef } from '@/app/navigation/navigationRef';
import { openNotificationTarget } from '@/app/notifications/openNotificationTarget';

jest.mock('@/app/navigation/navigationRef', () => ({ navigationRef: { navigate: jest.fn() } }));

const TARGET = {
  subjectId: 'subject-1',
  clubId: 'club-1',
  participantId: 'participant-1',
  membershipId: 'membership-1',
  sessionId: null,
  date: '2027-03-22',
};

function getOpenedRoute(type, targetValues = {}) {
  openNotificationTarget({ type, target: { ...TARGET, ...targetValues } });
  return jest.mocked(navigationRef.navigate).mock.lastCall.slice(0, 2);
}

it.each([
  ['application_received', 'Application', { applicationId: 'subject-1' }],
  ['vacancy_opened', 'Applications', { clubId: 'club-1' }],
  ['session_moved', 'Session', { sessionId: 'subject-1' }],
  [
    'session_range_cancelled',
    'Home',
    { screen: 'MyClasses', params: { section: 'schedule', date: '2027-03-22' } },
  ],
  [
    'progress_note_added',
    'Home',
    { screen: 'MyClasses', params: { section: 'progress', participantId: 'participant-1' } },
  ],
  ['lesson_cancelled', 'Lesson', { lessonId: 'subject-1' }],
  ['payment_reported', 'Charge', { chargeId: 'subject-1' }],
  ['payment_recorded', 'MembershipFinance', { membershipId: 'membership-1' }],
  ['pass_visits_low', 'Pass', { passId: 'subject-1' }],
  ['absence_reported', 'Student', { membershipId: 'membership-1' }],
])('routes %s to %s', (type, expectedName, expectedParams) => {
  expect(getOpenedRoute(type)).toEqual([expectedName, expectedParams]);
});

it('routes an absence from one session to its attendance sheet', () => {
  expect(getOpenedRoute('absence_reported', { sessionId: 'session-1' })).toEqual([
    'AttendanceSheet',
    { sessionId: 'session-1' },
  ]);
});

it('routes a deleted club to Discover', () => {
  expect(getOpenedRoute('club_deleted', { clubId: null })).toEqual([
    'Home',
    { screen: 'Discover' },
  ]);
});
