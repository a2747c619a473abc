import { z } from 'zod';

import { userContactSchema } from './userContacts.js';

const guardianSchema = z
  .object({
    ...userContactSchema.shape,
    isPrimary: z.boolean().describe('Invites and removes the other guardians'),
  })
  .meta({ id: 'Guardian' });

export const guardianListSchema = z
  .object({ participantName: z.string(), items: z.array(guardianSchema) })
  .meta({ id: 'GuardianList' });
export type GuardianList = z.infer<typeof guardianListSchema>;
