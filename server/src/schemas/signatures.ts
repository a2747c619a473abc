import { z } from 'zod';

import { instantSchema } from './common.js';

export const PNG_DATA_URL_PREFIX = 'data:image/png;base64,';

const MAX_SIGNATURE_LENGTH = 400_000;

export const signatureInputSchema = z
  .object({
    rulesVersion: z.int32().min(0).describe('The version that the signer has read'),
    rulesAccepted: z.boolean().refine((isAccepted) => isAccepted, 'rules_not_accepted'),
    signaturePng: z
      .string()
      .max(MAX_SIGNATURE_LENGTH, 'signature_invalid')
      .regex(new RegExp(`^${PNG_DATA_URL_PREFIX}[A-Za-z0-9+/]+={0,2}$`), 'signature_invalid')
      .describe('A PNG data URL'),
  })
  .meta({ id: 'SignatureInput' });
export type SignatureInput = z.infer<typeof signatureInputSchema>;

export const signedRulesSchema = z
  .object({
    clubName: z.string(),
    participantName: z.string(),
    rulesVersion: z.int().describe('The signed version, or the current one while unsigned'),
    rulesText: z.string(),
    currentRulesVersion: z.int(),
    signaturePng: z.string().nullable(),
    signerName: z.string().nullable(),
    signedAt: instantSchema.nullable(),
    canSign: z.boolean(),
  })
  .meta({ id: 'SignedRules' });
export type SignedRules = z.infer<typeof signedRulesSchema>;
