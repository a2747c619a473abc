import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireHolidayCoach } from '../policies/clubs.js';
import { requireParticipantFilterAccess } from '../policies/participants.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  dateRangeQuerySchema,
  familyDateRangeQuerySchema,
  idParamsSchema,
} from '../schemas/common.js';
import {
  createdHolidaySchema,
  createHolidayInputSchema,
  holidayListSchema,
} from '../schemas/holidays.js';
import {
  clubScheduleSchema,
  dashboardQuerySchema,
  dashboardSchema,
  familyScheduleSchema,
} from '../schemas/schedule.js';
import { getClubSchedule } from '../services/schedule/clubSchedule.js';
import { getDashboard } from '../services/schedule/dashboard.js';
import { getFamilySchedule } from '../services/schedule/familySchedule.js';
import { createHoliday, deleteHoliday, listHolidays } from '../services/schedule/holidays.js';

export const scheduleRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/dashboard',
    operationId: 'getDashboard',
    summary: "Get the caller's clubs, and the day and totals of one of them",
    query: dashboardQuerySchema,
    response: dashboardSchema,
    authorize: allowSignedInUser,
    handle: (context, { query }) => getDashboard(context, query.clubId),
  }),
  defineRoute({
    method: 'get',
    path: '/me/schedule',
    operationId: 'getFamilySchedule',
    summary: "List the sessions and lessons of the caller's participants",
    query: familyDateRangeQuerySchema,
    response: familyScheduleSchema,
    authorize: (context, { query }) => requireParticipantFilterAccess(context, query.participantId),
    handle: (context, { query }) => getFamilySchedule(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/schedule',
    operationId: 'getClubSchedule',
    summary: "List a club's sessions and lessons",
    params: idParamsSchema,
    query: dateRangeQuerySchema,
    response: clubScheduleSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => getClubSchedule(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/holidays',
    operationId: 'listHolidays',
    summary: "List a club's current and future holidays",
    params: idParamsSchema,
    response: holidayListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listHolidays(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs/:id/holidays',
    operationId: 'createHoliday',
    summary: 'Cancel the sessions of a date range',
    params: idParamsSchema,
    body: createHolidayInputSchema,
    response: createdHolidaySchema,
    status: 201,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, body }) => createHoliday(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/holidays/:id',
    operationId: 'deleteHoliday',
    summary: 'Delete a holiday and restore its sessions from today on',
    params: idParamsSchema,
    authorize: (context, { params }) => requireHolidayCoach(context, params.id),
    handle: (context, { params }) => deleteHoliday(context, params.id),
  }),
];
