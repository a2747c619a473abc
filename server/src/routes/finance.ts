import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireMembershipCoach } from '../policies/clubs.js';
import { requireMembershipAccess } from '../policies/memberships.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  balanceListSchema,
  clubFinanceSchema,
  debtListSchema,
  familyFinanceSchema,
  membershipFinanceSchema,
  updateBillingSchema,
} from '../schemas/finance.js';
import { listBalances, listDebts } from '../services/finance/clubBalances.js';
import { getClubFinance } from '../services/finance/clubFinance.js';
import {
  getFamilyFinance,
  getMembershipFinance,
  updateBilling,
} from '../services/finance/membershipFinance.js';

export const financeRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/finance',
    operationId: 'getFamilyFinance',
    summary: 'Get what the user’s family owes, in all and per membership',
    response: familyFinanceSchema,
    authorize: allowSignedInUser,
    handle: (context) => getFamilyFinance(context),
  }),
  defineRoute({
    method: 'get',
    path: '/memberships/:id/finance',
    operationId: 'getMembershipFinance',
    summary: 'Get a membership’s balance, charges, passes and payment details',
    params: idParamsSchema,
    response: membershipFinanceSchema,
    authorize: (context, { params }) => requireMembershipAccess(context, params.id),
    handle: (context, { params }) => getMembershipFinance(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/memberships/:id/billing',
    operationId: 'updateBilling',
    summary: 'Set a membership’s personal price and billing mode',
    params: idParamsSchema,
    body: updateBillingSchema,
    response: membershipFinanceSchema,
    authorize: (context, { params }) => requireMembershipCoach(context, params.id),
    handle: (context, { params, body }) => updateBilling(context, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/finance',
    operationId: 'getClubFinance',
    summary: 'Get a club’s received, due and overdue totals',
    params: idParamsSchema,
    response: clubFinanceSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => getClubFinance(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/debts',
    operationId: 'listDebts',
    summary: 'List a club’s members with overdue charges',
    params: idParamsSchema,
    response: debtListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listDebts(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/balances',
    operationId: 'listBalances',
    summary: 'List the balances of a club’s members',
    params: idParamsSchema,
    response: balanceListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listBalances(context, params.id),
  }),
];
