import { z } from 'zod';

import { idSchema, instantSchema, noteSchema, pageQuerySchema } from './common.js';

const textSchema = noteSchema.min(1);

export const createProgressNoteInputSchema = z
  .object({ membershipId: idSchema, text: textSchema })
  .meta({ id: 'CreateProgressNoteInput' });
export type CreateProgressNoteInput = z.infer<typeof createProgressNoteInputSchema>;

export const updateProgressNoteInputSchema = z
  .object({ text: textSchema })
  .meta({ id: 'UpdateProgressNoteInput' });

export const familyProgressNoteQuerySchema = pageQuerySchema.extend({
  participantId: idSchema.optional(),
});

export const progressNoteSchema = z
  .object({
    id: z.string(),
    membershipId: z.string(),
    participantName: z.string(),
    clubName: z.string(),
    authorId: z.string().nullable(),
    authorName: z.string().nullable().describe('Null once the author has deleted their account'),
    text: z.string(),
    createdAt: instantSchema,
    editedAt: instantSchema.nullable(),
  })
  .meta({ id: 'ProgressNote' });
export type ProgressNote = z.infer<typeof progressNoteSchema>;

export const progressNotePageSchema = z
  .object({ items: z.array(progressNoteSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ProgressNotePage' });
