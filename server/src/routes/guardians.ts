import { defineRoute, type Route } from './defineRoute.js';
import { requireParticipantAccess, requirePrimaryGuardian } from '../policies/participants.js';
import { idParamsSchema } from '../schemas/common.js';
import { guardianListSchema } from '../schemas/guardians.js';
import { userParamsSchema } from '../schemas/userContacts.js';
import { listGuardians, removeGuardian } from '../services/participants/guardians.js';

export const guardianRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/participants/:id/guardians',
    operationId: 'listGuardians',
    summary: 'List a participant’s guardians',
    params: idParamsSchema,
    response: guardianListSchema,
    authorize: (context, { params }) => requireParticipantAccess(context, params.id),
    handle: (context, { params }) => listGuardians(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/participants/:id/guardians/:userId',
    operationId: 'removeGuardian',
    summary: 'Remove a guardian as the primary guardian, or remove oneself',
    params: userParamsSchema,
    authorize: (context, { params }) =>
      params.userId === context.userId
        ? requireParticipantAccess(context, params.id)
        : requirePrimaryGuardian(context, params.id),
    handle: (context, { params }) => removeGuardian(context, params.id, params.userId),
  }),
];
