import {
  COACHES,
  EVERYONE,
  GUARDIAN,
  GUARDIAN_AND_COACHES,
  MEMBERS_AND_COACHES,
  SIGNED_IN,
} from '../support/actors.js';
import { DATE_RANGE, filterByChild, FUTURE_INSTANT, targetRecord } from '../support/inputs.js';

const TIME = { startsAt: FUTURE_INSTANT, durationMin: 45 };
const PACKAGE = { lessonCount: 4, priceMinor: 80_000, payMode: 'upfront' };

export const SCHEDULE_ACCESS = {
  listSessions: [SIGNED_IN, () => ({ query: DATE_RANGE })],
  // History stays visible after leaving.
  'listSessions of a group': [
    ['formerMember', ...MEMBERS_AND_COACHES],
    ({ group }) => ({ query: { ...DATE_RANGE, groupId: group.id } }),
  ],
  createSession: [COACHES, ({ group }) => ({ body: { ...TIME, groupId: group.id } })],
  getSession: [MEMBERS_AND_COACHES, targetRecord('session')],
  updateSession: [COACHES, targetRecord('futureSession', { body: TIME })],

  getDashboard: [SIGNED_IN, ({ club }) => ({ query: { clubId: club.id } })],
  getFamilySchedule: [SIGNED_IN, () => ({ query: DATE_RANGE })],
  'getFamilySchedule of a child': [GUARDIAN, filterByChild(DATE_RANGE)],
  getClubSchedule: [COACHES, targetRecord('club', { query: DATE_RANGE })],

  listHolidays: [COACHES, targetRecord('club')],
  createHoliday: [
    COACHES,
    ({ club, group }) => ({
      params: { id: club.id },
      body: { startDate: '2027-03-11', endDate: '2027-03-14', groupId: group.id },
    }),
  ],
  deleteHoliday: [COACHES, targetRecord('holiday')],

  getCalendarSubscription: [SIGNED_IN],
  resetCalendarSubscription: [SIGNED_IN],
  deleteCalendarSubscription: [SIGNED_IN],
  getCalendarFeed: [
    EVERYONE,
    ({ credentials }) => ({ params: { token: credentials.calendarToken } }),
  ],

  listLessonStudents: [COACHES, targetRecord('club')],
  listPackages: [GUARDIAN_AND_COACHES, targetRecord('membership')],
  previewPackage: [SIGNED_IN, () => ({ query: PACKAGE })],
  createPackage: [
    COACHES,
    ({ membership }) => ({ body: { ...PACKAGE, membershipId: membership.id } }),
  ],
  cancelPackage: [COACHES, targetRecord('lessonPackage')],
  previewLessons: [COACHES, targetRecord('lessonPackage', { query: TIME })],
  'previewLessons for a move': [
    COACHES,
    ({ lessonPackage, lesson }) => ({
      params: { id: lessonPackage.id },
      query: { ...TIME, movedLessonId: lesson.id },
    }),
  ],
  createLesson: [
    COACHES,
    ({ lessonPackage }) => ({ body: { ...TIME, packageId: lessonPackage.id } }),
  ],
  getLesson: [GUARDIAN_AND_COACHES, targetRecord('lesson')],
  updateLesson: [COACHES, targetRecord('lesson', { body: TIME })],
};
