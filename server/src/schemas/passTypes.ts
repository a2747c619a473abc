import { z } from 'zod';

import { idSchema, nameSchema, priceMinorSchema } from './common.js';

const MAX_VISIT_COUNT = 999;
const MAX_VALID_DAYS = 730;

const passTypeFieldsSchema = z.object({
  name: nameSchema,
  visits: z.int().min(1).max(MAX_VISIT_COUNT).nullable().describe('Null means unlimited'),
  validDays: z.int().min(1).max(MAX_VALID_DAYS),
  priceMinor: priceMinorSchema,
});

export const createPassTypeSchema = passTypeFieldsSchema
  .extend({ groupId: idSchema })
  .meta({ id: 'CreatePassTypeInput' });
export type CreatePassTypeInput = z.infer<typeof createPassTypeSchema>;

export const updatePassTypeSchema = passTypeFieldsSchema
  .partial()
  .meta({ id: 'UpdatePassTypeInput' });
export type UpdatePassTypeInput = z.infer<typeof updatePassTypeSchema>;

export const passTypeSchema = z
  .object({
    id: z.string(),
    groupId: z.string(),
    name: z.string(),
    visits: z.int().nullable(),
    validDays: z.int(),
    priceMinor: z.int(),
  })
  .meta({ id: 'PassType' });
export type PassType = z.infer<typeof passTypeSchema>;
