import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireClubOwner } from '../policies/clubs.js';
import { coachListSchema, transferClubInputSchema } from '../schemas/coaches.js';
import { idParamsSchema } from '../schemas/common.js';
import { userParamsSchema } from '../schemas/userContacts.js';
import { listCoaches, removeCoach, transferClub } from '../services/clubs/coaches.js';

export const coachRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/clubs/:id/coaches',
    operationId: 'listCoaches',
    summary: 'List a club’s coaches',
    params: idParamsSchema,
    response: coachListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listCoaches(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/:id/coaches/:userId',
    operationId: 'removeCoach',
    summary: 'Remove a coach as the owner, or leave the club',
    params: userParamsSchema,
    authorize: (context, { params }) =>
      params.userId === context.userId
        ? requireClubCoach(context, params.id)
        : requireClubOwner(context, params.id),
    handle: (context, { params }) => removeCoach(context, params.id, params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/clubs/:id/owner',
    operationId: 'transferClub',
    summary: 'Transfer a club to one of its coaches',
    params: idParamsSchema,
    body: transferClubInputSchema,
    response: coachListSchema,
    authorize: (context, { params }) => requireClubOwner(context, params.id),
    handle: (context, { params, body }) => transferClub(context, params.id, body.userId),
  }),
];
