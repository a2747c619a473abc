import { z } from 'zod';

/** Whose record a finance response holds, and how the reader relates to that membership. */
export const membershipContextShape = {
  membershipId: z.string(),
  participantName: z.string(),
  clubId: z.string(),
  clubName: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  today: z.iso.date().describe('The current date in the club’s time zone'),
  isCoach: z.boolean(),
  isGuardian: z.boolean(),
};

const bankTransferSchema = z
  .object({
    iban: z.string().describe('In electronic format, without spaces'),
    amountMinor: z.int(),
    purpose: z.string(),
  })
  .meta({ id: 'BankTransfer' });

export const paymentInstructionsSchema = z.object({
  paymentDetails: z.string().nullable().describe('Null for a former member with nothing to pay'),
  bankTransfer: bankTransferSchema.nullable().describe('Set when the details hold a valid IBAN'),
});
export type PaymentInstructions = z.infer<typeof paymentInstructionsSchema>;
