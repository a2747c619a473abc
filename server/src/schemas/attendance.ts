import { z } from 'zod';

import { idSchema, instantInputSchema, instantSchema } from './common.js';
import { attendanceMarkSchema, sessionStatusSchema } from './enums.js';
import { studentSummarySchema } from './studentSummary.js';

const MAX_BATCH_MARK_COUNT = 1_000;

const markInputSchema = z
  .object({
    sessionId: idSchema,
    membershipId: idSchema,
    mark: attendanceMarkSchema,
    markedAt: instantInputSchema,
  })
  .meta({ id: 'MarkInput' });
export type MarkInput = z.infer<typeof markInputSchema>;

export const recordAttendanceInputSchema = z
  .object({ marks: z.array(markInputSchema).min(1).max(MAX_BATCH_MARK_COUNT) })
  .meta({ id: 'RecordAttendanceInput' });

const markResultSchema = z
  .object({
    sessionId: z.string(),
    membershipId: z.string(),
    status: z.enum(['applied', 'superseded', 'rejected']),
    message: z.string().optional().describe('For the user: why the mark did not take effect'),
  })
  .meta({ id: 'MarkResult' });
export type MarkResult = z.infer<typeof markResultSchema>;

export const markResultsSchema = z
  .object({ results: z.array(markResultSchema).describe('In the order of `marks`') })
  .meta({ id: 'MarkResults' });
export type MarkResults = z.infer<typeof markResultsSchema>;

const sheetSessionSchema = z
  .object({
    id: z.string(),
    clubId: z.string(),
    clubName: z.string(),
    groupId: z.string(),
    groupName: z.string(),
    date: z.string(),
    startsAt: instantSchema,
    durationMin: z.int(),
    status: sessionStatusSchema,
    timeZone: z.string(),
    currency: z.string(),
  })
  .meta({ id: 'SheetSession' });

const sheetMarkShape = {
  mark: attendanceMarkSchema.optional(),
  absenceReason: z
    .string()
    .optional()
    .describe('Set, possibly to empty text, when the family has reported an absence'),
};

export const attendanceSheetSchema = z
  .object({
    session: sheetSessionSchema,
    items: z.array(
      z.object({ ...studentSummarySchema.shape, ...sheetMarkShape }).meta({ id: 'SheetStudent' }),
    ),
  })
  .meta({ id: 'AttendanceSheet' });
export type AttendanceSheet = z.infer<typeof attendanceSheetSchema>;

const compactSheetSchema = z
  .object({
    session: sheetSessionSchema,
    entries: z.array(
      z.object({
        studentIndex: z.number().describe('An index into `students`'),
        ...sheetMarkShape,
      }),
    ),
  })
  .meta({ id: 'CompactSheet' });

export const attendanceSheetListSchema = z
  .object({ items: z.array(compactSheetSchema), students: z.array(studentSummarySchema) })
  .meta({ id: 'AttendanceSheetList' });
export type AttendanceSheetList = z.infer<typeof attendanceSheetListSchema>;

export const attendanceTotalsSchema = z
  .object({
    presentCount: z.number(),
    absentCount: z.number(),
    excusedCount: z.number(),
    rate: z
      .number()
      .nullable()
      .describe('present / (present + absent), or null without such marks'),
  })
  .meta({ id: 'AttendanceTotals' });
export type AttendanceTotals = z.infer<typeof attendanceTotalsSchema>;

const attendanceRecordSchema = z
  .object({
    id: z.string().describe('The id of the session or of the individual lesson'),
    membershipId: z.string(),
    participantName: z.string(),
    clubName: z.string(),
    groupName: z.string().nullable().describe('Null for an individual lesson'),
    date: z.string(),
    startsAt: instantSchema,
    timeZone: z.string(),
    mark: attendanceMarkSchema,
  })
  .meta({ id: 'AttendanceRecord' });

export const attendanceHistorySchema = z
  .object({ items: z.array(attendanceRecordSchema), totals: attendanceTotalsSchema })
  .meta({ id: 'AttendanceHistory' });
export type AttendanceHistory = z.infer<typeof attendanceHistorySchema>;
