import { defineRoute, type Route } from './defineRoute.js';
import { requireParticipantAccess } from '../policies/participants.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createParticipantInputSchema,
  participantListSchema,
  participantSchema,
  updateParticipantInputSchema,
} from '../schemas/participants.js';
import { removeParticipant } from '../services/participants/participantRemoval.js';
import {
  createParticipant,
  listParticipants,
  updateParticipant,
} from '../services/participants/participants.js';

export const participantRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/participants',
    operationId: 'listParticipants',
    summary: 'List the participants whose guardian the caller is',
    response: participantListSchema,
    authorize: allowSignedInUser,
    handle: (context) => listParticipants(context),
  }),
  defineRoute({
    method: 'post',
    path: '/participants',
    operationId: 'createParticipant',
    summary: 'Add a child, or the caller in person',
    body: createParticipantInputSchema,
    response: participantSchema,
    status: 201,
    authorize: allowSignedInUser,
    handle: (context, { body }) => createParticipant(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/participants/:id',
    operationId: 'updateParticipant',
    summary: 'Change the name or birth date of a participant',
    params: idParamsSchema,
    body: updateParticipantInputSchema,
    response: participantSchema,
    authorize: (context, { params }) => requireParticipantAccess(context, params.id),
    handle: (context, { params, body }) => updateParticipant(context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/participants/:id',
    operationId: 'deleteParticipant',
    summary: 'Remove a child from the account; clubs and other guardians keep their records',
    params: idParamsSchema,
    authorize: (context, { params }) => requireParticipantAccess(context, params.id),
    handle: (context, { params }) => removeParticipant(context, params.id),
  }),
];
