import { z } from 'zod';

import { createTextSchema, dateSchema, idSchema, instantSchema, nameSchema } from './common.js';
import { signatureInputSchema } from './signatures.js';
import { invitationKindEnum } from '../models/invitations.js';

const MAX_TYPED_CODE_LENGTH = 64;

const invitationKindSchema = z.enum(invitationKindEnum.enumValues).meta({ id: 'InvitationKind' });
const typedCodeSchema = createTextSchema(MAX_TYPED_CODE_LENGTH).min(1);

const targetShape = {
  kind: invitationKindSchema,
  targetId: idSchema.describe(
    'A membership id for `student`, a participant id for `guardian`, a club id for `coach`',
  ),
};
export const invitationsQuerySchema = z.object(targetShape);
export const invitationTargetSchema = z.object(targetShape).meta({ id: 'InvitationTarget' });
export type InvitationTarget = z.infer<typeof invitationTargetSchema>;

const invitationSchema = z
  .object({
    id: z.uuid(),
    kind: invitationKindSchema,
    createdAt: instantSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationListSchema = z
  .object({ items: z.array(invitationSchema) })
  .meta({ id: 'InvitationList' });

export const createdInvitationSchema = z
  .object({ ...invitationSchema.shape, code: z.string().describe('Returned only once') })
  .meta({ id: 'CreatedInvitation' });
export type CreatedInvitation = z.infer<typeof createdInvitationSchema>;

export const invitationPreviewQuerySchema = z.object({ code: typedCodeSchema });

export const invitationPreviewSchema = z
  .object({
    kind: invitationKindSchema,
    inviterName: z.string(),
    club: z
      .object({ id: z.uuid(), name: z.string(), rulesVersion: z.int(), rulesText: z.string() })
      .meta({ id: 'InvitationClub' })
      .nullable(),
    participant: z
      .object({ name: z.string(), birthDate: z.iso.date().nullable() })
      .meta({ id: 'InvitationParticipant' })
      .nullable(),
  })
  .meta({ id: 'InvitationPreview' });
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

const studentClaimSchema = z
  .object({
    participantId: idSchema.optional().describe('Merges the student into this own participant'),
    name: nameSchema.optional().describe('For a new child: replaces what the coach entered'),
    birthDate: dateSchema.optional().describe('For a new child: required if the coach gave none'),
    ...signatureInputSchema.shape,
  })
  .meta({ id: 'StudentClaim' });
export type StudentClaim = z.infer<typeof studentClaimSchema>;

export const acceptInvitationInputSchema = z
  .object({ code: typedCodeSchema, claim: studentClaimSchema.optional() })
  .meta({ id: 'AcceptInvitationInput' });
export type AcceptInvitationInput = z.infer<typeof acceptInvitationInputSchema>;
