import { defineUploadRoute, type Route } from './defineRoute.js';
import { requireClubCoach } from '../policies/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import {
  importPreviewSchema,
  importRequestSchema,
  importSummarySchema,
} from '../schemas/imports.js';
import { importStudents, previewImport } from '../services/spreadsheets/studentImport.js';

const MAX_FILE_MEGABYTES = 5;

export const importRoutes: Route[] = [
  defineUploadRoute({
    method: 'post',
    path: '/clubs/:id/imports/preview',
    operationId: 'previewImport',
    summary: 'Describe what importing an .xlsx or .csv roster would do',
    params: idParamsSchema,
    body: importRequestSchema,
    response: importPreviewSchema,
    maxFileMegabytes: MAX_FILE_MEGABYTES,
    rateLimit: { name: 'import_preview', maxRequestCount: 150, windowSeconds: 600 },
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, file, body }) =>
      previewImport(context, params.id, file, body.options),
  }),
  defineUploadRoute({
    method: 'post',
    path: '/clubs/:id/imports',
    operationId: 'importStudents',
    summary: 'Import the new students of an .xlsx or .csv roster with their debts and passes',
    params: idParamsSchema,
    body: importRequestSchema,
    response: importSummarySchema,
    maxFileMegabytes: MAX_FILE_MEGABYTES,
    rateLimit: { name: 'import', maxRequestCount: 30, windowSeconds: 600 },
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, file, body }) =>
      importStudents(context, params.id, file, body.options),
  }),
];
