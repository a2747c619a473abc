import { defineRoute, type Route } from './defineRoute.js';
import { requireSessionCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { requireParticipantFilterAccess } from '../policies/participants.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  attendanceHistorySchema,
  attendanceSheetListSchema,
  attendanceSheetSchema,
  markResultsSchema,
  recordAttendanceInputSchema,
} from '../schemas/attendance.js';
import {
  dateRangeQuerySchema,
  familyDateRangeQuerySchema,
  idParamsSchema,
} from '../schemas/common.js';
import {
  getFamilyAttendance,
  getMembershipAttendance,
} from '../services/attendance/attendanceHistory.js';
import {
  getAttendanceSheet,
  listAttendanceSheets,
} from '../services/attendance/attendanceSheets.js';
import { recordAttendance } from '../services/attendance/recordAttendance.js';

export const attendanceRoutes: Route[] = [
  defineRoute({
    method: 'put',
    path: '/attendance',
    operationId: 'recordAttendance',
    summary: 'Save a batch of marks, with a result for each',
    body: recordAttendanceInputSchema,
    response: markResultsSchema,
    // A batch can span clubs, so the service applies `requireAnySessionCoach` mark by mark.
    authorize: allowSignedInUser,
    handle: (context, { body }) => recordAttendance(context, body.marks),
  }),
  defineRoute({
    method: 'get',
    path: '/attendance/sheets',
    operationId: 'listAttendanceSheets',
    summary: "List the coach's sheets from 7 days back to 7 days ahead",
    response: attendanceSheetListSchema,
    authorize: allowSignedInUser,
    handle: (context) => listAttendanceSheets(context),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/:id/attendance',
    operationId: 'getAttendanceSheet',
    summary: "Get a session's attendance sheet",
    params: idParamsSchema,
    response: attendanceSheetSchema,
    authorize: (context, { params }) => requireSessionCoach(context, params.id),
    handle: (context, { params }) => getAttendanceSheet(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/attendance',
    operationId: 'getMembershipAttendance',
    summary: "Get a membership's attendance history and rate for a date range",
    params: idParamsSchema,
    query: dateRangeQuerySchema,
    response: attendanceHistorySchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => getMembershipAttendance(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/attendance',
    operationId: 'getFamilyAttendance',
    summary: "Get the attendance history and rate of the user's participants for a date range",
    query: familyDateRangeQuerySchema,
    response: attendanceHistorySchema,
    authorize: (context, { query }) => requireParticipantFilterAccess(context, query.participantId),
    handle: (context, { query }) => getFamilyAttendance(context, query),
  }),
];
