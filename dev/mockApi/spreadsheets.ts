import { http, type HttpHandler, HttpResponse } from 'msw';

import type {
  ImportPreview,
  ImportRow,
  ImportSummary,
  ImportTarget,
} from '@/api/generated/api.schemas';

import { SAMPLE_GROUP } from './clubs';
import { createHandler, MOCK_API_URL } from './handlers';

export const SAMPLE_IMPORT_TARGET: ImportTarget = {
  groupId: SAMPLE_GROUP.id,
  name: SAMPLE_GROUP.name,
  capacity: 12,
  memberCount: 9,
  isOverCapacity: false,
};

const SAMPLE_IMPORT_ROW: ImportRow = {
  rowNumber: 2,
  status: 'new',
  note: null,
  name: 'Marta Hnatiuk',
  birthDate: '2016-03-05',
  groupName: SAMPLE_GROUP.name,
  guardianName: null,
  guardianPhone: null,
  guardianEmail: null,
  openingDebtMinor: 30_000,
  pass: null,
  isPaused: false,
  issues: [],
};

export const SAMPLE_IMPORT_PREVIEW: ImportPreview = {
  layout: {
    sheetNames: ['Students'],
    sheetIndex: 0,
    headerRowNumber: 1,
    leadingRows: [{ rowNumber: 1, text: 'ПІБ · Борг · Сума' }],
    hasNameColumn: true,
    columns: [
      { letter: 'A', header: 'ПІБ', sampleValues: ['Marta Hnatiuk'], field: 'name' },
      { letter: 'B', header: 'Борг', sampleValues: ['300'], field: 'openingDebt' },
      { letter: 'C', header: 'Сума', sampleValues: ['500'], field: 'ignored' },
    ],
  },
  summary: {
    rowCounts: { new: 1, existing: 0, faulty: 0 },
    studentCount: 1,
    openingDebtMinor: 30_000,
    passCount: 0,
    currency: 'UAH',
  },
  groups: [{ sourceName: SAMPLE_GROUP.name, rowCount: 1, target: SAMPLE_IMPORT_TARGET }],
  targets: [SAMPLE_IMPORT_TARGET],
  rows: [SAMPLE_IMPORT_ROW],
  hasAmbiguousDates: false,
  passValidDays: null,
  passBillingMode: null,
};

export const SAMPLE_EXPORT_BYTES = [0x50, 0x4b, 0x03, 0x04, 0xff];

export const spreadsheetHandlers: HttpHandler[] = [
  createHandler<ImportPreview>('post', '/clubs/:id/imports/preview', () => SAMPLE_IMPORT_PREVIEW),
  createHandler<ImportSummary>('post', '/clubs/:id/imports', () => SAMPLE_IMPORT_PREVIEW.summary),
  http.get(`${MOCK_API_URL}/clubs/:id/exports/:subject`, () =>
    HttpResponse.arrayBuffer(Uint8Array.from(SAMPLE_EXPORT_BYTES).buffer),
  ),
];
