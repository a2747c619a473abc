import { defineRoute, type Route } from './defineRoute.js';
import { requireGroupCoach, requireSessionCoach } from '../policies/clubs.js';
import { requireGroupScheduleAccess, requireSessionAccess } from '../policies/sessions.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createSessionInputSchema,
  sessionDetailsSchema,
  sessionListQuerySchema,
  sessionListSchema,
  sessionSchema,
  updateSessionInputSchema,
} from '../schemas/sessions.js';
import { createSession, updateSession } from '../services/schedule/sessionChanges.js';
import { getSessionDetails, listSessions } from '../services/schedule/sessionQueries.js';

export const sessionRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/sessions',
    operationId: 'listSessions',
    summary: 'List the sessions that the caller coaches or their family attends',
    query: sessionListQuerySchema,
    response: sessionListSchema,
    authorize: (context, { query }) =>
      query.groupId ? requireGroupScheduleAccess(context, query.groupId) : allowSignedInUser(),
    handle: (context, { query }) => listSessions(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/sessions',
    operationId: 'createSession',
    summary: 'Add an extra session, past or future',
    body: createSessionInputSchema,
    response: sessionSchema,
    status: 201,
    authorize: (context, { body }) => requireGroupCoach(context, body.groupId),
    handle: (context, { body }) => createSession(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/sessions/:id',
    operationId: 'getSession',
    summary: "Get a session's details",
    params: idParamsSchema,
    response: sessionDetailsSchema,
    authorize: (context, { params }) => requireSessionAccess(context, params.id),
    handle: (context, { params }) => getSessionDetails(context, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/sessions/:id',
    operationId: 'updateSession',
    summary: 'Move, cancel or restore a session',
    params: idParamsSchema,
    body: updateSessionInputSchema,
    response: sessionSchema,
    authorize: (context, { params }) => requireSessionCoach(context, params.id),
    handle: (context, { params, body }) => updateSession(context, params.id, body),
  }),
];
