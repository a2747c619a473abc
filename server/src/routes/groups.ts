import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach, requireGroupCoach } from '../policies/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  createGroupSchema,
  groupSchema,
  managedGroupListSchema,
  updateGroupSchema,
} from '../schemas/groups.js';
import { archiveGroup, restoreGroup } from '../services/groups/groupArchiving.js';
import { createGroup, updateGroup } from '../services/groups/groupEditing.js';
import { listClubGroups } from '../services/groups/groupQueries.js';

export const groupRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/clubs/:id/groups',
    operationId: 'listClubGroups',
    summary: 'List the groups of a club with their counts, including archived groups',
    params: idParamsSchema,
    response: managedGroupListSchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => listClubGroups(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/groups',
    operationId: 'createGroup',
    summary: 'Create a group or the offer of individual lessons',
    body: createGroupSchema,
    response: groupSchema,
    status: 201,
    authorize: (context, { body }) => requireClubCoach(context, body.clubId),
    handle: (context, { body }) => createGroup(context, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/groups/:id',
    operationId: 'updateGroup',
    summary: 'Edit a group and update its future sessions',
    params: idParamsSchema,
    body: updateGroupSchema,
    response: groupSchema,
    authorize: (context, { params }) => requireGroupCoach(context, params.id),
    handle: (context, { params, body }) => updateGroup(context, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/archive',
    operationId: 'archiveGroup',
    summary: 'Archive a group that has no members and no pending applications',
    params: idParamsSchema,
    response: groupSchema,
    authorize: (context, { params }) => requireGroupCoach(context, params.id),
    handle: (context, { params }) => archiveGroup(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/groups/:id/restore',
    operationId: 'restoreGroup',
    summary: 'Restore an archived group',
    params: idParamsSchema,
    response: groupSchema,
    authorize: (context, { params }) => requireGroupCoach(context, params.id),
    handle: (context, { params }) => restoreGroup(context, params.id),
  }),
];
