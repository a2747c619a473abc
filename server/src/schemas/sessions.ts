import { z } from 'zod';

import {
  clientIdSchema,
  createTextSchema,
  dateRangeShape,
  durationMinSchema,
  idSchema,
  instantInputSchema,
  instantSchema,
  validateDateRange,
} from './common.js';
import { attendanceMarkSchema, sessionStatusSchema } from './enums.js';

const MAX_CANCEL_REASON_LENGTH = 200;

export const cancelReasonSchema = createTextSchema(MAX_CANCEL_REASON_LENGTH);

/** The response fields that sessions and lessons share. */
export const scheduleEntryShape = {
  id: z.string(),
  date: z.string().describe("The date of `startsAt` in the club's time zone"),
  startsAt: instantSchema,
  originalStartsAt: instantSchema.nullable().describe('The start before the first move'),
  durationMin: z.int(),
  cancelReason: z.string().nullable(),
};

/** The request fields that move or cancel a session or a lesson. */
export const scheduleUpdateShape = {
  startsAt: instantInputSchema.optional(),
  durationMin: durationMinSchema.optional(),
  cancelReason: cancelReasonSchema.optional(),
};

export function hasAnyField(input: object): boolean {
  return Object.keys(input).length > 0;
}

export const sessionSchema = z
  .object({
    ...scheduleEntryShape,
    clubId: z.string(),
    groupId: z.string(),
    status: sessionStatusSchema,
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const sessionListSchema = z
  .object({ items: z.array(sessionSchema) })
  .meta({ id: 'SessionList' });
export type SessionList = z.infer<typeof sessionListSchema>;

export const sessionListQuerySchema = z
  .object({ ...dateRangeShape, groupId: idSchema.optional() })
  .superRefine(validateDateRange);
export type SessionListQuery = z.infer<typeof sessionListQuerySchema>;

export const sessionCountsSchema = z
  .object({ studentCount: z.int(), reportedAbsenceCount: z.int(), presentCount: z.int() })
  .meta({ id: 'SessionCounts' });

export const sessionDetailsSchema = z
  .object({
    ...sessionSchema.shape,
    groupName: z.string(),
    clubName: z.string(),
    address: z.string(),
    timeZone: z.string(),
    isRecurring: z.boolean(),
    counts: sessionCountsSchema.nullable().describe('Null unless the caller coaches the club'),
    familyMembers: z
      .array(
        z
          .object({
            membershipId: z.string(),
            participantName: z.string(),
            mark: attendanceMarkSchema.nullable(),
          })
          .meta({ id: 'SessionFamilyMember' }),
      )
      .describe("The caller's participants on the attendance sheet"),
  })
  .meta({ id: 'SessionDetails' });
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

export const createSessionInputSchema = z
  .object({
    id: clientIdSchema,
    groupId: idSchema,
    startsAt: instantInputSchema,
    durationMin: durationMinSchema,
  })
  .meta({ id: 'CreateSessionInput' });
export type CreateSessionInput = z.infer<typeof createSessionInputSchema>;

export const updateSessionInputSchema = z
  .object({ ...scheduleUpdateShape, status: sessionStatusSchema.optional() })
  .refine(hasAnyField, 'schedule_update_empty')
  .meta({ id: 'UpdateSessionInput' });
export type UpdateSessionInput = z.infer<typeof updateSessionInputSchema>;
