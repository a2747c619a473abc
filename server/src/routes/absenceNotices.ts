import { defineRoute, type Route } from './defineRoute.js';
import { absenceNotices } from '../models/notices.js';
import {
  requireMembershipAccess,
  requireMembershipGuardian,
  requireMembershipRowGuardian,
} from '../policies/memberships.js';
import {
  absenceNoticeSchema,
  absenceOverviewQuerySchema,
  absenceOverviewSchema,
  createAbsenceNoticeSchema,
} from '../schemas/absenceNotices.js';
import { idParamsSchema } from '../schemas/common.js';
import { createAbsenceNotice, withdrawAbsenceNotice } from '../services/notices/absenceNotices.js';
import { getAbsenceOverview } from '../services/notices/absenceOverview.js';

export const absenceNoticeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/memberships/:id/absence-notices',
    operationId: 'getAbsenceOverview',
    summary: "List a member's current absence notices and upcoming sessions",
    params: idParamsSchema,
    query: absenceOverviewQuerySchema,
    response: absenceOverviewSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => getAbsenceOverview(context, params.id, query.sessionId),
  }),
  defineRoute({
    method: 'post',
    path: '/absence-notices',
    operationId: 'createAbsenceNotice',
    summary: 'Report an absence for one session or a date range',
    body: createAbsenceNoticeSchema,
    response: absenceNoticeSchema,
    status: 201,
    rateLimit: { name: 'create_absence_notice', maxRequestCount: 60, windowSeconds: 3_600 },
    authorize: (context, { body }) => requireMembershipGuardian(context, body.membershipId),
    handle: (context, { body }) => createAbsenceNotice(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/absence-notices/:id',
    operationId: 'withdrawAbsenceNotice',
    summary: 'Withdraw an absence notice',
    params: idParamsSchema,
    authorize: (context, { params }) =>
      requireMembershipRowGuardian(context, absenceNotices, params.id),
    handle: (context, { params }) => withdrawAbsenceNotice(context, params.id),
  }),
];
