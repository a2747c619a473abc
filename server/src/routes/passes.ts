import { defineRoute, type Route } from './defineRoute.js';
import { passes } from '../models/passes.js';
import { requireMembershipCoach, requirePassCoach } from '../policies/clubs.js';
import { requireMembershipAccess, requireMembershipRowAccess } from '../policies/memberships.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  createPassSchema,
  passDetailsSchema,
  passPageSchema,
  passPreviewSchema,
  passSaleSchema,
} from '../schemas/passes.js';
import { previewPassSale } from '../services/finance/passPreview.js';
import { getPassDetails, listPassHistory } from '../services/finance/passQueries.js';
import { cancelPass, sellPass } from '../services/finance/passSales.js';

export const passRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/passes',
    operationId: 'sellPass',
    summary: 'Sell a pass and create its charge',
    body: createPassSchema,
    response: passDetailsSchema,
    status: 201,
    authorize: (context, { body }) => requireMembershipCoach(context, body.membershipId),
    handle: (context, { body }) => sellPass(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/passes/preview',
    operationId: 'previewPassSale',
    summary: 'Preview the validity of a pass and the past visits that it would cover',
    query: passSaleSchema,
    response: passPreviewSchema,
    authorize: (context, { query }) => requireMembershipCoach(context, query.membershipId),
    handle: (context, { query }) => previewPassSale(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/passes/:id',
    operationId: 'getPass',
    summary: 'Get a pass with its charge and the sessions that used it',
    params: idParamsSchema,
    response: passDetailsSchema,
    authorize: (context, { params }) => requireMembershipRowAccess(context, passes, params.id),
    handle: (context, { params }) => getPassDetails(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/passes/:id/cancel',
    operationId: 'cancelPass',
    summary: 'Cancel a pass and its charge, and bill its visits again',
    params: idParamsSchema,
    response: passDetailsSchema,
    authorize: (context, { params }) => requirePassCoach(context, params.id),
    handle: (context, { params }) => cancelPass(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/passes',
    operationId: 'listPassHistory',
    summary: 'List a membership’s passes, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: passPageSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params, query }) => listPassHistory(context, params.id, query.cursor),
  }),
];
