import { defineRoute, type Route } from './defineRoute.js';
import { charges } from '../models/finance.js';
import {
  requireChargeCoach,
  requireGroupCoach,
  requireMembershipCoach,
} from '../policies/clubs.js';
import { requireMembershipAccess, requireMembershipRowAccess } from '../policies/memberships.js';
import {
  chargeDetailsSchema,
  chargePageSchema,
  chargeSchema,
  createChargeSchema,
  createGroupChargeSchema,
  groupChargeSchema,
} from '../schemas/charges.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import { listChargeHistory } from '../services/finance/chargeQueries.js';
import {
  createCharge,
  createGroupCharge,
  getChargeDetails,
  waiveCharge,
} from '../services/finance/charges.js';

export const chargeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/charges',
    operationId: 'createCharge',
    summary: 'Add a charge to a membership',
    body: createChargeSchema,
    response: chargeSchema,
    status: 201,
    authorize: (context, { body }) => requireMembershipCoach(context, body.membershipId),
    handle: (context, { body }) => createCharge(context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/charges',
    operationId: 'createGroupCharge',
    summary: 'Add a charge to every active member of a group',
    params: idParamsSchema,
    body: createGroupChargeSchema,
    response: groupChargeSchema,
    status: 201,
    authorize: (context, { params }) => requireGroupCoach(context, params.id),
    handle: (context, { params, body }) => createGroupCharge(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/charges/:id',
    operationId: 'getCharge',
    summary: 'Get a charge with its payments',
    params: idParamsSchema,
    response: chargeDetailsSchema,
    authorize: (context, { params }) => requireMembershipRowAccess(context, charges, params.id),
    handle: (context, { params }) => getChargeDetails(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/charges/:id/cancel',
    operationId: 'cancelCharge',
    summary: 'Cancel a charge and turn what was paid on it into credit',
    params: idParamsSchema,
    response: chargeSchema,
    authorize: (context, { params }) => requireChargeCoach(context, params.id),
    handle: (context, { params }) => waiveCharge(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/charges',
    operationId: 'listChargeHistory',
    summary: 'List a membership’s paid and cancelled charges, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: chargePageSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => listChargeHistory(context, params.id, query.cursor),
  }),
];
