import { z } from 'zod';

import {
  clientIdSchema,
  dateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  priceMinorSchema,
} from './common.js';
import { membershipStatusSchema } from './enums.js';

export const firstChargeMinorSchema = priceMinorSchema
  .optional()
  .describe(
    'The charge for the month of a join, a resume or a transfer. None is created without it',
  );

export const firstChargeOfferSchema = z
  .object({ amountMinor: z.int(), remainingSessionCount: z.int(), totalSessionCount: z.int() })
  .meta({ id: 'FirstChargeOffer' });

export const firstChargeQuerySchema = z.object({
  startDate: dateSchema,
  membershipId: idSchema.optional().describe('Set for a transfer from another group'),
});
export const firstChargePreviewSchema = z
  .object({ firstChargeOffer: firstChargeOfferSchema.nullable() })
  .meta({ id: 'FirstChargePreview' });

export const membershipSchema = z
  .object({
    id: z.uuid(),
    clubId: z.uuid(),
    clubName: z.string(),
    timeZone: z.string(),
    currency: z.string(),
    groupId: z.uuid().nullable().describe('Null for individual lessons'),
    groupName: z.string().nullable(),
    participantId: z.uuid(),
    participantName: z.string(),
    joinDate: z.iso.date(),
    status: membershipStatusSchema,
    periodStartDate: z.iso.date().describe('The first day of the current status and group'),
    rulesSignedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;

export const membershipListSchema = z
  .object({ items: z.array(membershipSchema) })
  .meta({ id: 'MembershipList' });

export const membershipPageSchema = z
  .object({ items: z.array(membershipSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'MembershipPage' });

export const formerStudentsQuerySchema = z.object({
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([dateSchema, idSchema]))
    .optional(),
});
export type FormerStudentsQuery = z.infer<typeof formerStudentsQuerySchema>;

const unclaimedStudentSchema = z
  .object({
    birthDate: z.iso.date().nullable(),
    guardianName: z.string().nullable(),
    guardianPhone: z.string().nullable(),
    guardianEmail: z.string().nullable(),
  })
  .meta({ id: 'UnclaimedStudent' });

export const membershipDetailsSchema = z
  .object({
    ...membershipSchema.shape,
    unclaimedStudent: unclaimedStudentSchema
      .nullable()
      .describe('What the coach entered. Null once the student has a guardian'),
    canResume: z.boolean(),
    firstChargeOffer: firstChargeOfferSchema.nullable().describe('For a resume today'),
  })
  .meta({ id: 'MembershipDetails' });
export type MembershipDetails = z.infer<typeof membershipDetailsSchema>;

export const updateMembershipInputSchema = z
  .object({
    status: membershipStatusSchema.optional(),
    groupId: idSchema.nullable().optional().describe('Transfers; null is individual lessons'),
    firstChargeMinor: firstChargeMinorSchema,
  })
  .meta({ id: 'UpdateMembershipInput' });
export type UpdateMembershipInput = z.infer<typeof updateMembershipInputSchema>;

const enrollmentInputSchema = z.object({
  id: clientIdSchema,
  clubId: idSchema,
  groupId: idSchema.nullable().describe('Null for individual lessons'),
  joinDate: dateSchema.optional().describe('Today by default'),
  firstChargeMinor: firstChargeMinorSchema,
});
export type EnrollmentInput = z.infer<typeof enrollmentInputSchema>;

export const createMembershipInputSchema = z
  .object({ ...enrollmentInputSchema.shape, participantId: idSchema })
  .meta({ id: 'CreateMembershipInput' });
export type CreateMembershipInput = z.infer<typeof createMembershipInputSchema>;

export const unclaimedStudentInputSchema = z
  .object({
    name: nameSchema,
    birthDate: dateSchema.nullish(),
    guardianName: nameSchema.nullish(),
    guardianPhone: phoneSchema.nullish(),
    guardianEmail: emailSchema.nullish(),
  })
  .meta({ id: 'UnclaimedStudentInput' });
export type UnclaimedStudentInput = z.infer<typeof unclaimedStudentInputSchema>;

export const addStudentInputSchema = z
  .object({ ...enrollmentInputSchema.shape, ...unclaimedStudentInputSchema.shape })
  .meta({ id: 'AddStudentInput' });
export type AddStudentInput = z.infer<typeof addStudentInputSchema>;
