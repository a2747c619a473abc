import { defineRoute, type Route } from './defineRoute.js';
import { charges } from '../models/finance.js';
import { paymentNotices } from '../models/notices.js';
import { requireClubCoach, requirePaymentNoticeCoach } from '../policies/clubs.js';
import {
  requireMembershipRowAccess,
  requireMembershipRowGuardian,
} from '../policies/memberships.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  chargeNoticeStateSchema,
  createPaymentNoticeSchema,
  decidePaymentNoticeSchema,
  paymentNoticeListSchema,
  paymentNoticeSchema,
} from '../schemas/paymentNotices.js';
import {
  getChargeNoticeState,
  listPendingPaymentNotices,
} from '../services/notices/paymentNoticeQueries.js';
import {
  createPaymentNotice,
  decidePaymentNotice,
  withdrawPaymentNotice,
} from '../services/notices/paymentNotices.js';

export const paymentNoticeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/charges/:id/payment-notice',
    operationId: 'getChargeNoticeState',
    summary: "Get a charge's payment notice and what the user may do about it",
    params: idParamsSchema,
    response: chargeNoticeStateSchema,
    authorize: (context, { params }) => requireMembershipRowAccess(context, charges, params.id),
    handle: (context, { params }) => getChargeNoticeState(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/payment-notices',
    operationId: 'listPendingPaymentNotices',
    summary: "List a club's payment notices that await confirmation",
    params: idParamsSchema,
    response: paymentNoticeListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listPendingPaymentNotices(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/payment-notices',
    operationId: 'createPaymentNotice',
    summary: 'Report that a charge has been paid',
    body: createPaymentNoticeSchema,
    response: paymentNoticeSchema,
    status: 201,
    rateLimit: { name: 'create_payment_notice', maxRequestCount: 60, windowSeconds: 3_600 },
    authorize: (context, { body }) => requireMembershipRowGuardian(context, charges, body.chargeId),
    handle: (context, { body }) => createPaymentNotice(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/payment-notices/:id',
    operationId: 'decidePaymentNotice',
    summary: 'Confirm a payment notice, which records the payment, or decline it',
    params: idParamsSchema,
    body: decidePaymentNoticeSchema,
    response: paymentNoticeSchema,
    authorize: (context, { params }) => requirePaymentNoticeCoach(context, params.id),
    handle: (context, { params, body }) => decidePaymentNotice(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/payment-notices/:id',
    operationId: 'withdrawPaymentNotice',
    summary: 'Withdraw a pending payment notice',
    params: idParamsSchema,
    authorize: (context, { params }) =>
      requireMembershipRowGuardian(context, paymentNotices, params.id),
    handle: (context, { params }) => withdrawPaymentNotice(context, params.id),
  }),
];
