import { z } from 'zod';

import { chargeSchema } from './charges.js';
import { priceMinorSchema } from './common.js';
import {
  billingModeSchema,
  membershipStatusSchema,
  paymentMethodSchema,
  priceUnitSchema,
} from './enums.js';
import { membershipContextShape, paymentInstructionsSchema } from './financeShared.js';
import { passSchema } from './passes.js';

export const updateBillingSchema = z
  .object({
    personalPriceMinor: priceMinorSchema
      .nullable()
      .optional()
      .describe('Null is the group’s price'),
    billingMode: billingModeSchema.optional(),
  })
  .meta({ id: 'UpdateBillingInput' });
export type UpdateBillingInput = z.infer<typeof updateBillingSchema>;

export const membershipFinanceSchema = z
  .object({
    ...membershipContextShape,
    ...paymentInstructionsSchema.shape,
    membershipStatus: membershipStatusSchema,
    group: z
      .object({ id: z.string(), name: z.string(), priceMinor: z.int(), priceUnit: priceUnitSchema })
      .meta({ id: 'BillingGroup' })
      .nullable(),
    billingMode: billingModeSchema,
    personalPriceMinor: z.int().nullable(),
    balanceMinor: z.int().describe('Payments minus non-cancelled charges'),
    debtMinor: z.int().describe('The unpaid parts of overdue charges'),
    charges: z
      .array(chargeSchema)
      .describe('Every due charge, and the latest paid and cancelled ones, by due date'),
    passes: z.array(passSchema).describe('Every active pass, and the latest others, by expiry'),
  })
  .meta({ id: 'MembershipFinance' });
export type MembershipFinance = z.infer<typeof membershipFinanceSchema>;

export const familyFinanceSchema = z
  .object({
    totals: z.array(
      z
        .object({ currency: z.string(), unpaidMinor: z.int(), debtMinor: z.int() })
        .meta({ id: 'CurrencyTotal' }),
    ),
    memberships: z.array(membershipFinanceSchema),
  })
  .meta({ id: 'FamilyFinance' });
export type FamilyFinance = z.infer<typeof familyFinanceSchema>;

export const clubFinanceSchema = z
  .object({
    clubName: z.string(),
    currency: z.string(),
    receivedMinor: z.int().describe('Payments dated in the current month'),
    receivedByMethod: z.array(
      z.object({ method: paymentMethodSchema, amountMinor: z.int() }).meta({ id: 'MethodTotal' }),
    ),
    dueMinor: z.int().describe('Unpaid and not yet overdue'),
    debtMinor: z.int(),
    debtorCount: z.int(),
    months: z
      .array(z.object({ month: z.iso.date(), receivedMinor: z.int() }).meta({ id: 'MonthTotal' }))
      .describe('Six months, ending with the current one'),
  })
  .meta({ id: 'ClubFinance' });
export type ClubFinance = z.infer<typeof clubFinanceSchema>;

const listedMemberShape = {
  membershipId: z.string(),
  membershipStatus: membershipStatusSchema,
  participantName: z.string(),
  groupName: z.string().nullable(),
  debtMinor: z.int(),
};

export const debtListSchema = z
  .object({
    currency: z.string(),
    debtMinor: z.int(),
    items: z.array(
      z
        .object({
          ...listedMemberShape,
          overdueDayCount: z.int().describe('Of the oldest debt'),
          isAwaitingConfirmation: z.boolean(),
          hasGuardian: z.boolean().describe('False for a student without an account'),
          phone: z.string().nullable(),
        })
        .meta({ id: 'Debtor' }),
    ),
  })
  .meta({ id: 'DebtList' });
export type DebtList = z.infer<typeof debtListSchema>;

export const balanceListSchema = z
  .object({
    currency: z.string(),
    items: z.array(
      z.object({ ...listedMemberShape, balanceMinor: z.int() }).meta({ id: 'MemberBalance' }),
    ),
  })
  .meta({ id: 'BalanceList' });
export type BalanceList = z.infer<typeof balanceListSchema>;
