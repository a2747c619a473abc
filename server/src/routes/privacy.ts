import { defineRoute, type Route } from './defineRoute.js';
import { requireClubOwner } from '../policies/clubs.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema } from '../schemas/common.js';
import { fileResponseSchema } from '../schemas/files.js';
import { accountDeletionPreviewSchema, clubDeletionPreviewSchema } from '../schemas/privacy.js';
import { deleteAccount } from '../services/privacy/accountDeletion.js';
import { deleteClub } from '../services/privacy/clubDeletion.js';
import { exportPersonalData } from '../services/privacy/dataExport.js';
import {
  previewAccountDeletion,
  previewClubDeletion,
} from '../services/privacy/deletionPreviews.js';

export const privacyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/export',
    operationId: 'exportPersonalData',
    summary: "Download the caller's and their children's data as a JSON file",
    rateLimit: { name: 'personal_data_export', maxRequestCount: 10, windowSeconds: 3_600 },
    response: fileResponseSchema,
    authorize: allowSignedInUser,
    handle: (context) => exportPersonalData(context),
  }),
  defineRoute({
    method: 'get',
    path: '/me/deletion-preview',
    operationId: 'previewAccountDeletion',
    summary: 'List the clubs that block account deletion and the outcome for each participant',
    response: accountDeletionPreviewSchema,
    authorize: allowSignedInUser,
    handle: (context) => previewAccountDeletion(context),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteMe',
    summary: 'Delete the account and erase its personal data',
    authorize: allowSignedInUser,
    handle: (context) => deleteAccount(context),
  }),
  defineRoute({
    method: 'get',
    path: '/clubs/:id/deletion-preview',
    operationId: 'previewClubDeletion',
    summary: 'Count what the deletion of a club affects',
    params: idParamsSchema,
    response: clubDeletionPreviewSchema,
    authorize: (context, { params }) => requireClubOwner(context, params.id),
    handle: (context, { params }) => previewClubDeletion(context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/clubs/:id',
    operationId: 'deleteClub',
    summary: 'Delete a club with all its records and notify its families',
    params: idParamsSchema,
    authorize: (context, { params }) => requireClubOwner(context, params.id),
    handle: (context, { params }) => deleteClub(context, params.id),
  }),
];
