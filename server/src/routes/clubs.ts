import { definePublicRoute, defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireClubOwner } from '../policies/clubs.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  clubSchema,
  createClubSchema,
  myClubListSchema,
  updateClubSchema,
} from '../schemas/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import { getClub } from '../services/clubs/clubDetails.js';
import { createClub, updateClub } from '../services/clubs/clubEditing.js';
import { listMyClubs } from '../services/clubs/myClubs.js';

const OWNER_ONLY_FIELDS = ['published', 'paymentDetails', 'currency'] as const;

export const clubRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/clubs',
    operationId: 'listMyClubs',
    summary: 'List the clubs that the caller coaches',
    response: myClubListSchema,
    authorize: allowSignedInUser,
    handle: (context) => listMyClubs(context),
  }),
  defineRoute({
    method: 'post',
    path: '/clubs',
    operationId: 'createClub',
    summary: 'Create an unpublished club that the caller owns',
    body: createClubSchema,
    response: clubSchema,
    status: 201,
    authorize: allowSignedInUser,
    handle: (context, { body }) => createClub(context, body),
  }),
  definePublicRoute({
    method: 'get',
    path: '/clubs/:id',
    operationId: 'getClub',
    summary: 'Get a club with its groups; an unpublished one only as its coach or member',
    authentication: 'optional',
    params: idParamsSchema,
    response: clubSchema,
    handle: (context, { params }) => getClub(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/clubs/:id',
    operationId: 'updateClub',
    summary: 'Edit, publish or unpublish a club',
    params: idParamsSchema,
    body: updateClubSchema,
    response: clubSchema,
    authorize: (context, { params, body }) =>
      OWNER_ONLY_FIELDS.some((field) => field in body)
        ? requireClubOwner(context, params.id)
        : requireClubCoach(context, params.id),
    handle: (context, { params, body }) => updateClub(context, params.id, body),
  }),
];
