import { defineRoute, type Route } from './defineRoute.js';
import { requireMembershipAccess, requireMembershipGuardian } from '../policies/memberships.js';
import { idParamsSchema } from '../schemas/common.js';
import { signatureInputSchema, signedRulesSchema } from '../schemas/signatures.js';
import { getSignedRules, signRules } from '../services/signatures/signatures.js';

export const signatureRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/memberships/:id/rules',
    operationId: 'getSignedRules',
    summary: 'Get the rules as signed for a membership, or the current ones while unsigned',
    params: idParamsSchema,
    response: signedRulesSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params }) => getSignedRules(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/memberships/:id/signature',
    operationId: 'signRules',
    summary: 'Sign the club’s rules for an unsigned membership',
    params: idParamsSchema,
    body: signatureInputSchema,
    response: signedRulesSchema,
    status: 201,
    authorize: (context, { params }) => requireMembershipGuardian(context, params.id),
    handle: (context, { params, body }) => signRules(context, params.id, body),
  }),
];
