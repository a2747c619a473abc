import { z } from 'zod';

import { createTextSchema } from './common.js';
import { originShape, validateOrigin } from './queryParameters.js';
import { placeTypeEnum } from '../models/places.js';

export const placeTypeSchema = z.enum(placeTypeEnum.enumValues).meta({ id: 'PlaceType' });

export const placeQuerySchema = z
  .object({
    q: createTextSchema(200).optional().describe('Without it, the largest cities are listed'),
    placeType: placeTypeSchema.optional(),
    ...originShape,
  })
  .superRefine(validateOrigin);
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

const placeSchema = z
  .object({
    id: z.int().describe('Changes with each import'),
    placeType: placeTypeSchema,
    name: z.string(),
    nameEn: z.string(),
    city: z.string(),
    region: z.string(),
    lat: z.number(),
    lng: z.number(),
    houseNumber: z.string().nullable().describe('As typed in `q`; null for a city'),
    isPartialMatch: z.boolean().describe('A word of `q` matches nothing in this place'),
  })
  .meta({ id: 'Place' });
export type Place = z.infer<typeof placeSchema>;

export const placeListSchema = z.object({ items: z.array(placeSchema) }).meta({ id: 'PlaceList' });
export type PlaceList = z.infer<typeof placeListSchema>;
