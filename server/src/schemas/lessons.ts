import { z } from 'zod';

import { chargeSchema } from './charges.js';
import {
  clientIdSchema,
  durationMinSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
} from './common.js';
import { lessonStatusSchema } from './enums.js';
import { hasAnyField, scheduleEntryShape, scheduleUpdateShape } from './sessions.js';

const MAX_LESSON_COUNT = 100;
const DEFAULT_DURATION_MIN = 60;

export const lessonCountSchema = z.int().min(1).max(MAX_LESSON_COUNT);

export const lessonSchema = z
  .object({
    ...scheduleEntryShape,
    packageId: z.string(),
    membershipId: z.string(),
    status: lessonStatusSchema,
  })
  .meta({ id: 'Lesson' });
export type Lesson = z.infer<typeof lessonSchema>;

export const lessonDetailsSchema = z
  .object({
    ...lessonSchema.shape,
    participantName: z.string(),
    clubId: z.string(),
    clubName: z.string(),
    address: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    lessonNumber: z.int(),
    lessonCount: z.int(),
    isCoach: z.boolean(),
    charge: chargeSchema.nullable(),
  })
  .meta({ id: 'LessonDetails' });
export type LessonDetails = z.infer<typeof lessonDetailsSchema>;

export const createLessonInputSchema = z
  .object({
    id: clientIdSchema,
    packageId: idSchema,
    startsAt: instantInputSchema,
    durationMin: durationMinSchema.default(DEFAULT_DURATION_MIN),
    weekCount: lessonCountSchema
      .default(1)
      .describe('Schedules one lesson a week at the same wall-clock time'),
  })
  .meta({ id: 'CreateLessonInput' });
export type CreateLessonInput = z.infer<typeof createLessonInputSchema>;

export const updateLessonInputSchema = z
  .object({ ...scheduleUpdateShape, status: lessonStatusSchema.optional() })
  .refine(hasAnyField, 'schedule_update_empty')
  .meta({ id: 'UpdateLessonInput' });
export type UpdateLessonInput = z.infer<typeof updateLessonInputSchema>;

export const lessonPreviewQuerySchema = z.object({
  startsAt: instantInputSchema,
  durationMin: z.coerce.number().pipe(durationMinSchema),
  weekCount: z.coerce.number().pipe(lessonCountSchema).default(1),
  movedLessonId: idSchema.optional().describe('Excluded from the conflicts'),
});
export type LessonPreviewQuery = z.infer<typeof lessonPreviewQuerySchema>;

export const lessonPreviewSchema = z
  .object({
    lastDate: z.string(),
    chargeTotalMinor: z.int(),
    conflicts: z.array(
      z
        .object({ id: z.string(), title: z.string(), startsAt: instantSchema })
        .meta({ id: 'ScheduleConflict' }),
    ),
  })
  .meta({ id: 'LessonPreview' });
export type LessonPreview = z.infer<typeof lessonPreviewSchema>;

export const lessonCountsSchema = z
  .object({
    heldCount: z.int(),
    missedCount: z.int(),
    plannedCount: z.int(),
    unscheduledCount: z.int(),
  })
  .meta({ id: 'LessonCounts' });

export const lessonStudentQuerySchema = z.object({
  scope: z
    .enum(['individual', 'all'])
    .default('individual')
    .describe('`all` adds group members without a package'),
});
export type LessonStudentQuery = z.infer<typeof lessonStudentQuerySchema>;

const lessonStudentSchema = z
  .object({
    membershipId: z.string(),
    participantName: z.string(),
    groupName: z.string().nullable(),
    scheduledUntil: instantSchema.nullable().describe('The latest start among planned lessons'),
    counts: lessonCountsSchema,
  })
  .meta({ id: 'LessonStudent' });

export const lessonStudentListSchema = z
  .object({ clubName: z.string(), timeZone: z.string(), items: z.array(lessonStudentSchema) })
  .meta({ id: 'LessonStudentList' });
export type LessonStudentList = z.infer<typeof lessonStudentListSchema>;
