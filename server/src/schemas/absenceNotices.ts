import { z } from 'zod';

import {
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  validateDateRange,
} from './common.js';

const MAX_REASON_LENGTH = 200;

export const absenceNoticeSchema = z
  .object({
    id: z.string(),
    sessionId: z.string().nullable(),
    startDate: z.string(),
    endDate: z.string(),
    reason: z.string(),
  })
  .meta({ id: 'AbsenceNotice' });
export type AbsenceNotice = z.infer<typeof absenceNoticeSchema>;

export const absenceOverviewQuerySchema = z.object({ sessionId: idSchema.optional() });

const reportableSessionSchema = z
  .object({
    id: z.string(),
    date: z.string(),
    startsAt: instantSchema,
    noticeId: z.string().nullable().describe('A notice that already covers the session'),
  })
  .meta({ id: 'ReportableSession' });
export type ReportableSession = z.infer<typeof reportableSessionSchema>;

export const absenceOverviewSchema = z
  .object({
    participantName: z.string(),
    clubName: z.string(),
    timeZone: z.string(),
    today: z.string(),
    items: z.array(absenceNoticeSchema).describe('Notices that have not ended'),
    sessions: z.array(reportableSessionSchema).describe('The next sessions, or only `sessionId`'),
  })
  .meta({ id: 'AbsenceOverview' });
export type AbsenceOverview = z.infer<typeof absenceOverviewSchema>;

export const createAbsenceNoticeSchema = z
  .object({
    membershipId: idSchema,
    sessionId: idSchema.optional().describe('Without it, `startDate` and `endDate` are required'),
    startDate: dateSchema.optional(),
    endDate: dateSchema.optional(),
    reason: createTextSchema(MAX_REASON_LENGTH).optional(),
  })
  .superRefine(({ startDate, endDate }, context) => {
    if (startDate && endDate) validateDateRange({ startDate, endDate }, context);
  })
  .meta({ id: 'CreateAbsenceNoticeInput' });
export type CreateAbsenceNoticeInput = z.infer<typeof createAbsenceNoticeSchema>;
