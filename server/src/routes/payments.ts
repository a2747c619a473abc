import { defineRoute, type Route } from './defineRoute.js';
import { requireMembershipCoach, requirePaymentCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { createPaymentSchema, paymentPageSchema, paymentSchema } from '../schemas/payments.js';
import { listPaymentHistory } from '../services/finance/paymentQueries.js';
import { recordPayment, voidPayment } from '../services/finance/payments.js';

export const paymentRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/payments',
    operationId: 'recordPayment',
    summary: 'Record a payment made outside the app',
    body: createPaymentSchema,
    response: paymentSchema,
    status: 201,
    authorize: (context, { body }) => requireMembershipCoach(context, body.membershipId),
    handle: (context, { body }) => recordPayment(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/void',
    operationId: 'voidPayment',
    summary: 'Void a mistaken payment and reopen the charges that it paid',
    params: idParamsSchema,
    response: paymentSchema,
    authorize: (context, { params }) => requirePaymentCoach(context, params.id),
    handle: (context, { params }) => voidPayment(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/payments',
    operationId: 'listPaymentHistory',
    summary: 'List a membership’s payments, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: paymentPageSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => listPaymentHistory(context, params.id, query.cursor),
  }),
];
