import { z } from 'zod';

import { attendanceTotalsSchema } from './attendance.js';
import { instantSchema } from './common.js';
import { membershipStatusSchema } from './enums.js';
import { studentSummarySchema } from './studentSummary.js';

const rosterStudentSchema = z
  .object({
    ...studentSummarySchema.shape,
    groupId: z.string().nullable().describe('Null for a student of individual lessons'),
    status: membershipStatusSchema,
  })
  .meta({ id: 'RosterStudent' });

export const rosterSchema = z
  .object({
    clubName: z.string(),
    currency: z.string(),
    groups: z.array(
      z
        .object({ id: z.string(), name: z.string(), capacity: z.number().nullable() })
        .meta({ id: 'RosterGroup' }),
    ),
    items: z.array(rosterStudentSchema),
  })
  .meta({ id: 'Roster' });
export type Roster = z.infer<typeof rosterSchema>;

const studentContactSchema = z
  .object({
    contactType: z
      .enum(['guardian', 'self', 'coachEntered'])
      .describe('`self` is the account of an adult student; `coachEntered` has no account'),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'StudentContact' });
export type StudentContact = z.infer<typeof studentContactSchema>;

export const studentProfileSchema = z
  .object({
    ...rosterStudentSchema.shape,
    groupName: z.string().nullable(),
    age: z.number().nullable(),
    currency: z.string(),
    timeZone: z.string(),
    hasGuardianAccount: z.boolean(),
    contacts: z.array(studentContactSchema),
    signature: z.object({ rulesVersion: z.number(), createdAt: instantSchema }).nullable(),
    attendanceTotals: attendanceTotalsSchema,
  })
  .meta({ id: 'StudentProfile' });
export type StudentProfile = z.infer<typeof studentProfileSchema>;
