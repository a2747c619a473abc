import { z } from 'zod';

export const membershipWarningSchema = z
  .enum(['consecutive_absences', 'pass_visits_low', 'pass_expiring', 'no_valid_pass'])
  .meta({ id: 'MembershipWarning' });
export type MembershipWarning = z.infer<typeof membershipWarningSchema>;

export const studentSummarySchema = z
  .object({
    membershipId: z.string(),
    participantName: z.string(),
    joinDate: z.string(),
    hasSignedRules: z.boolean(),
    debtMinor: z.number(),
    paidMonth: z.string().nullable().describe('The 1st of the current month, once its fee is paid'),
    visitsLeft: z
      .number()
      .nullable()
      .describe('On all passes usable today. Null without one, and with an unlimited one'),
    passValidTo: z.string().nullable().describe('The latest `validTo` of the passes usable today'),
    warnings: z.array(membershipWarningSchema),
  })
  .meta({ id: 'StudentSummary' });
export type StudentSummary = z.infer<typeof studentSummarySchema>;
