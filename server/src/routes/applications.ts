import { defineRoute, type Route } from './defineRoute.js';
import { requireApplicationAccess, requireApplicationGuardian } from '../policies/applications.js';
import { requireApplicationCoach, requireClubCoach } from '../policies/clubs.js';
import { requireParticipantAccess } from '../policies/participants.js';
import { allowSignedInUser } from '../policies/users.js';
import {
  applicationDetailsSchema,
  applicationPageSchema,
  applicationSchema,
  clubApplicationsQuerySchema,
  createApplicationInputSchema,
  updateApplicationInputSchema,
} from '../schemas/applications.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  getApplicationDetails,
  listClubApplications,
  listMyApplications,
} from '../services/applications/applicationQueries.js';
import { createApplication, updateApplication } from '../services/applications/applications.js';

export const applicationRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/applications',
    operationId: 'createApplication',
    summary: 'Sign the club’s rules and apply to a group',
    body: createApplicationInputSchema,
    response: applicationSchema,
    status: 201,
    rateLimit: { name: 'create_application', maxRequestCount: 200, windowSeconds: 3_600 },
    authorize: (context, { body }) => requireParticipantAccess(context, body.participantId),
    handle: (context, { body }) => createApplication(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/applications',
    operationId: 'listMyApplications',
    summary: 'List the family’s applications, newest first',
    query: pageQuerySchema,
    response: applicationPageSchema,
    authorize: allowSignedInUser,
    handle: (context, { query }) => listMyApplications(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/applications',
    operationId: 'listClubApplications',
    summary: 'List a club’s pending applications in order of arrival, or its closed ones',
    params: idParamsSchema,
    query: clubApplicationsQuerySchema,
    response: applicationPageSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => listClubApplications(context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/applications/:id',
    operationId: 'getApplication',
    summary: 'Get an application',
    params: idParamsSchema,
    response: applicationDetailsSchema,
    authorize: (context, { params }) => requireApplicationAccess(context, params.id),
    handle: (context, { params }) => getApplicationDetails(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/applications/:id',
    operationId: 'updateApplication',
    summary: 'Accept or reject an application as a coach, or withdraw it as a guardian',
    params: idParamsSchema,
    body: updateApplicationInputSchema,
    response: applicationSchema,
    authorize: (context, { params, body }) =>
      body.status === 'withdrawn'
        ? requireApplicationGuardian(context, params.id)
        : requireApplicationCoach(context, params.id),
    handle: (context, { params, body }) => updateApplication(context, params.id, body),
  }),
];
