import { NOW } from '../../support/testServer.js';
import {
  COACHES,
  FORMER_MEMBER_AND_COACHES,
  GUARDIAN,
  GUARDIAN_AND_COACHES,
  SIGNED_IN,
} from '../support/actors.js';
import { DATE_RANGE, filterByChild, targetRecord } from '../support/inputs.js';

export const ATTENDANCE_ACCESS = {
  recordAttendance: [
    COACHES,
    ({ session, membership }) => ({
      body: {
        marks: [
          { sessionId: session.id, membershipId: membership.id, mark: 'present', markedAt: NOW },
        ],
      },
    }),
  ],
  listAttendanceSheets: [SIGNED_IN],
  getAttendanceSheet: [COACHES, targetRecord('session')],
  getMembershipAttendance: [
    GUARDIAN_AND_COACHES,
    targetRecord('membership', { query: DATE_RANGE }),
  ],
  'getMembershipAttendance after leaving': [
    FORMER_MEMBER_AND_COACHES,
    targetRecord('formerMembership', { query: DATE_RANGE }),
  ],
  getFamilyAttendance: [SIGNED_IN, () => ({ query: DATE_RANGE })],
  'getFamilyAttendance of a child': [GUARDIAN, filterByChild(DATE_RANGE)],

  getGroupRoster: [COACHES, targetRecord('group')],
  getClubRoster: [COACHES, targetRecord('club')],
  getStudentProfile: [COACHES, targetRecord('membership')],
  'getStudentProfile of another family': [COACHES, targetRecord('otherMembership')],
  'getStudentProfile without an account': [COACHES, targetRecord('unclaimedMembership')],
  'getStudentProfile after leaving': [COACHES, targetRecord('formerMembership')],

  listProgressNotes: [GUARDIAN_AND_COACHES, targetRecord('membership')],
  listFamilyProgressNotes: [SIGNED_IN],
  'listFamilyProgressNotes of a child': [GUARDIAN, filterByChild()],
  createProgressNote: [
    COACHES,
    ({ membership }) => ({ body: { membershipId: membership.id, text: 'Swam 50 m' } }),
  ],
  updateProgressNote: [COACHES, targetRecord('progressNote', { body: { text: 'Swam 50 m' } })],
  deleteProgressNote: [COACHES, targetRecord('progressNote')],
};
