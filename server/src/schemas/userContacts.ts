import { z } from 'zod';

import { idSchema } from './common.js';

export const userParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const userContactSchema = z.object({
  userId: z.uuid(),
  displayName: z.string(),
  email: z.string(),
  photoUrl: z.string().nullable(),
});
export type UserContact = z.infer<typeof userContactSchema>;
