import { defineRoute, type Route } from './defineRoute.js';
import { requireClubCoach } from '../policies/clubs.js';
import { idParamsSchema } from '../schemas/common.js';
import { exportMonthQuerySchema } from '../schemas/exports.js';
import { fileResponseSchema } from '../schemas/files.js';
import { exportAttendance } from '../services/spreadsheets/attendanceExport.js';
import { exportPayments } from '../services/spreadsheets/paymentExport.js';
import { exportRoster } from '../services/spreadsheets/rosterExport.js';

const EXPORT_CONTRACT = {
  method: 'get',
  params: idParamsSchema,
  response: fileResponseSchema,
  rateLimit: { name: 'export', maxRequestCount: 60, windowSeconds: 600 },
} as const;

export const exportRoutes: Route[] = [
  defineRoute({
    ...EXPORT_CONTRACT,
    path: '/clubs/:id/exports/roster',
    operationId: 'exportRoster',
    summary: 'Download the current students as .xlsx',
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params }) => exportRoster(context, params.id),
  }),
  defineRoute({
    ...EXPORT_CONTRACT,
    path: '/clubs/:id/exports/attendance',
    operationId: 'exportAttendance',
    summary: 'Download the attendance of a month as .xlsx',
    query: exportMonthQuerySchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => exportAttendance(context, params.id, query.month),
  }),
  defineRoute({
    ...EXPORT_CONTRACT,
    path: '/clubs/:id/exports/payments',
    operationId: 'exportPayments',
    summary: 'Download the payments of a month as .xlsx',
    query: exportMonthQuerySchema,
    authorize: (context, { params }) => requireClubCoach(context, params.id),
    handle: (context, { params, query }) => exportPayments(context, params.id, query.month),
  }),
];
