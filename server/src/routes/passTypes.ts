import { defineRoute, type Route } from './defineRoute.js';
import { requireGroupCoach, requirePassTypeCoach } from '../policies/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createPassTypeSchema,
  passTypeSchema,
  updatePassTypeSchema,
} from '../schemas/passTypes.js';
import { archivePassType, createPassType, updatePassType } from '../services/groups/passTypes.js';

export const passTypeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/pass-types',
    operationId: 'createPassType',
    summary: 'Add a pass type to a group',
    body: createPassTypeSchema,
    response: passTypeSchema,
    status: 201,
    authorize: (context, { body }) => requireGroupCoach(context, body.groupId),
    handle: (context, { body }) => createPassType(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/pass-types/:id',
    operationId: 'updatePassType',
    summary: 'Edit a pass type for future sales',
    params: idParamsSchema,
    body: updatePassTypeSchema,
    response: passTypeSchema,
    authorize: (context, { params }) => requirePassTypeCoach(context, params.id),
    handle: (context, { params, body }) => updatePassType(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/pass-types/:id/archive',
    operationId: 'archivePassType',
    summary: 'Stop selling a pass type; sold passes stay valid',
    params: idParamsSchema,
    authorize: (context, { params }) => requirePassTypeCoach(context, params.id),
    handle: (context, { params }) => archivePassType(context, params.id),
  }),
];
