import { setupServer } from 'msw/node';

import type { Health } from '@/api/generated/api.schemas';

import { accountHandlers } from './accounts';
import { attendanceHandlers } from './attendance';
import { clubHandlers } from './clubs';
import { discoverHandlers } from './discover';
import { enrollmentHandlers } from './enrollment';
import { financeHandlers } from './finance';
import { createHandler } from './handlers';
import { lessonHandlers } from './lessons';
import { notificationHandlers } from './notifications';
import { privacyHandlers } from './privacy';
import { scheduleHandlers } from './schedule';
import { spreadsheetHandlers } from './spreadsheets';

/** An in-memory HTTP stand-in for the API. It returns sample data and applies no business rule. */
export const mockApi = setupServer(
  createHandler<Health>('get', '/health', () => ({ status: 'ok' })),
  ...accountHandlers,
  ...attendanceHandlers,
  ...discoverHandlers,
  ...clubHandlers,
  ...enrollmentHandlers,
  ...financeHandlers,
  ...lessonHandlers,
  ...notificationHandlers,
  ...privacyHandlers,
  ...scheduleHandlers,
  ...spreadsheetHandlers,
);
