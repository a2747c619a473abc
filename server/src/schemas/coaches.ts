import { z } from 'zod';

import { idSchema } from './common.js';
import { coachRoleSchema } from './enums.js';
import { userContactSchema } from './userContacts.js';

const coachContactSchema = z
  .object({ ...userContactSchema.shape, role: coachRoleSchema })
  .meta({ id: 'CoachContact' });

export const coachListSchema = z
  .object({ clubName: z.string(), items: z.array(coachContactSchema) })
  .meta({ id: 'CoachList' });
export type CoachList = z.infer<typeof coachListSchema>;

export const transferClubInputSchema = z
  .object({ userId: idSchema.describe('A coach of the club') })
  .meta({ id: 'TransferClubInput' });
