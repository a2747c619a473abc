import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireGroupCoach, requireMembershipCoach } from '../policies/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import { rosterSchema, studentProfileSchema } from '../schemas/students.js';
import { getClubRoster, getGroupRoster } from '../services/students/roster.js';
import { getStudentProfile } from '../services/students/studentProfile.js';

export const studentRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/groups/:id/roster',
    operationId: 'getGroupRoster',
    summary: "List a group's active and paused students with debts and warnings",
    params: idParamsSchema,
    response: rosterSchema,
    authorize: (context, { params }) => requireGroupCoach(context, params.id),
    handle: (context, { params }) => getGroupRoster(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/roster',
    operationId: 'getClubRoster',
    summary: "List a club's active and paused students, including individual ones",
    params: idParamsSchema,
    response: rosterSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => getClubRoster(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/profile',
    operationId: 'getStudentProfile',
    summary: "Get a student's contacts, warnings and attendance totals",
    params: idParamsSchema,
    response: studentProfileSchema,
    authorize: (context, { params }) => requireMembershipCoach(context, params.id),
    handle: (context, { params }) => getStudentProfile(context, params.id),
  }),
];
