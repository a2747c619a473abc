import { z } from 'zod';

import { dateSchema, idSchema, nameSchema } from './common.js';

export const participantSchema = z
  .object({
    id: idSchema,
    ownerUserId: idSchema.nullable(),
    name: z.string(),
    birthDate: dateSchema.nullable().describe('A coach can add a student without one'),
    age: z.int().nullable().describe('Completed years'),
    isSelf: z.boolean().describe('The participant is the caller in person'),
  })
  .meta({ id: 'Participant' });
export type Participant = z.infer<typeof participantSchema>;

export const participantListSchema = z
  .object({ items: z.array(participantSchema) })
  .meta({ id: 'ParticipantList' });
export type ParticipantList = z.infer<typeof participantListSchema>;

export const createParticipantInputSchema = z
  .object({ name: nameSchema, birthDate: dateSchema, isSelf: z.boolean().default(false) })
  .meta({ id: 'CreateParticipantInput' });
export type CreateParticipantInput = z.infer<typeof createParticipantInputSchema>;

export const updateParticipantInputSchema = z
  .object({ name: nameSchema, birthDate: dateSchema })
  .partial()
  .meta({ id: 'UpdateParticipantInput' });
export type UpdateParticipantInput = z.infer<typeof updateParticipantInputSchema>;
