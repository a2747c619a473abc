import { z } from 'zod';

import { dateSchema, idSchema, instantSchema, noteSchema, sequenceCursorSchema } from './common.js';
import { applicationStatusSchema } from './enums.js';
import { firstChargeMinorSchema, firstChargeOfferSchema } from './memberships.js';
import { signatureInputSchema } from './signatures.js';

export const createApplicationInputSchema = z
  .object({
    groupId: idSchema,
    participantId: idSchema,
    desiredStart: dateSchema,
    note: noteSchema.optional(),
    ...signatureInputSchema.shape,
  })
  .meta({ id: 'CreateApplicationInput' });
export type CreateApplicationInput = z.infer<typeof createApplicationInputSchema>;

export const updateApplicationInputSchema = z
  .object({
    status: z.enum(['accepted', 'rejected', 'withdrawn']),
    rejectReason: noteSchema.optional().describe('Required with the status `rejected`'),
    joinDate: dateSchema
      .optional()
      .describe('With the status `accepted`. Defaults to `desiredStart`'),
    firstChargeMinor: firstChargeMinorSchema,
  })
  .refine(({ status, rejectReason }) => status !== 'rejected' || Boolean(rejectReason), {
    path: ['rejectReason'],
    message: 'value_required',
  })
  .meta({ id: 'UpdateApplicationInput' });
export type UpdateApplicationInput = z.infer<typeof updateApplicationInputSchema>;

export const clubApplicationsQuerySchema = z.object({
  state: z.enum(['pending', 'closed']).default('pending'),
  cursor: sequenceCursorSchema.optional(),
});
export type ClubApplicationsQuery = z.infer<typeof clubApplicationsQuerySchema>;

export const applicationSchema = z
  .object({
    id: z.uuid(),
    clubId: z.uuid(),
    clubName: z.string(),
    currency: z.string(),
    groupId: z.uuid(),
    groupName: z.string(),
    ageMin: z.int(),
    ageMax: z.int(),
    remainingCapacity: z.int().nullable().describe('Null when the group has no capacity limit'),
    participantId: z.uuid(),
    participantName: z.string(),
    participantAge: z.int().nullable(),
    isAgeOutOfRange: z.boolean(),
    desiredStart: z.iso.date(),
    note: z.string(),
    rulesVersion: z.int().nullable(),
    signaturePng: z.string().nullable().describe('Null after the signer’s account is deleted'),
    signerName: z.string().nullable(),
    signerPhone: z.string().nullable(),
    status: applicationStatusSchema,
    waitlistPosition: z
      .int()
      .nullable()
      .describe('From 1, among the pending applications that exceed `remainingCapacity`'),
    rejectReason: z.string().nullable(),
    membershipId: z.uuid().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Application' });
export type Application = z.infer<typeof applicationSchema>;

export const applicationPageSchema = z
  .object({ items: z.array(applicationSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ApplicationPage' });

export const applicationDetailsSchema = z
  .object({
    ...applicationSchema.shape,
    isCoach: z.boolean(),
    isGuardian: z.boolean(),
    firstChargeOffer: firstChargeOfferSchema.nullable().describe('For a coach, while pending'),
    lateStart: z
      .object({ joinDate: z.iso.date(), firstChargeOffer: firstChargeOfferSchema.nullable() })
      .optional()
      .describe('The terms of joining today. For a coach, while pending after `desiredStart`'),
  })
  .meta({ id: 'ApplicationDetails' });
export type ApplicationDetails = z.infer<typeof applicationDetailsSchema>;
