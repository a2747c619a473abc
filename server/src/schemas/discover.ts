import { z } from 'zod';

import { createTextSchema, idSchema, MAX_AMOUNT_MINOR, nameSchema } from './common.js';
import { categorySchema, clubFormatSchema, priceUnitSchema } from './enums.js';
import {
  boundingBoxSchema,
  originShape,
  splitAtCommas,
  validateOrigin,
  wrapInArray,
} from './queryParameters.js';

const priceBoundSchema = z.coerce.number().int().min(0).max(MAX_AMOUNT_MINOR);
const weekdaySchema = z.coerce.number().int().min(1).max(7);

const clubFiltersSchema = z.object({
  bbox: boundingBoxSchema.optional(),
  q: createTextSchema(100).optional().describe('Word prefixes of a name, activity or category'),
  categories: z.preprocess(splitAtCommas, z.array(categorySchema).max(4)).optional(),
  activityAreas: z.preprocess(wrapInArray, z.array(nameSchema).max(50)).optional(),
  age: z.coerce.number().int().min(0).max(150).optional(),
  format: clubFormatSchema.optional(),
  weekdays: z.preprocess(splitAtCommas, z.array(weekdaySchema).max(7)).optional(),
  minPriceMinor: priceBoundSchema.optional(),
  maxPriceMinor: priceBoundSchema.optional(),
  priceUnit: priceUnitSchema.optional(),
});
export type ClubFilters = z.infer<typeof clubFiltersSchema>;

function validatePriceRange(
  { minPriceMinor, maxPriceMinor, priceUnit }: ClubFilters,
  context: z.RefinementCtx,
): void {
  if (!priceUnit && (minPriceMinor ?? maxPriceMinor) !== undefined) {
    context.addIssue({ code: 'custom', path: ['priceUnit'], message: 'price_unit_required' });
  }
  if ((minPriceMinor ?? 0) > (maxPriceMinor ?? MAX_AMOUNT_MINOR)) {
    context.addIssue({ code: 'custom', path: ['maxPriceMinor'], message: 'price_range_reversed' });
  }
}

const searchStrategySchema = z.enum(['ordered', 'filtered']);
export type SearchStrategy = z.infer<typeof searchStrategySchema>;

const clubCursorSchema = z
  .string()
  .max(100)
  .transform((text) => text.split('_'))
  .pipe(z.tuple([searchStrategySchema, z.coerce.number<string>(), idSchema]))
  .transform(([strategy, sortKey, clubId]) => ({ strategy, sortKey, clubId }));
export type ClubCursor = z.infer<typeof clubCursorSchema>;

export function formatClubCursor({ strategy, sortKey, clubId }: ClubCursor): string {
  return [strategy, sortKey, clubId].join('_');
}

const clubSortSchema = z.enum(['distance', 'price']).meta({ id: 'ClubSort' });
export type ClubSort = z.infer<typeof clubSortSchema>;

export const clubListQuerySchema = clubFiltersSchema
  .extend({ ...originShape, sort: clubSortSchema.optional(), cursor: clubCursorSchema.optional() })
  .superRefine(validatePriceRange)
  .superRefine(validateOrigin);
export type ClubListQuery = z.infer<typeof clubListQuerySchema>;

export const clubMapQuerySchema = clubFiltersSchema
  .extend({ bbox: boundingBoxSchema })
  .superRefine(validatePriceRange);
export type ClubMapQuery = z.infer<typeof clubMapQuerySchema>;

const clubPinShape = {
  id: z.string(),
  name: z.string(),
  categories: z.array(categorySchema),
  activityAreas: z.array(z.string()),
  lat: z.number(),
  lng: z.number(),
};

const clubListingSchema = z
  .object({
    ...clubPinShape,
    format: clubFormatSchema,
    photoUrl: z.string().nullable(),
    ageMin: z.number(),
    ageMax: z.number(),
    lowestPriceMinor: z
      .number()
      .describe('The price of the cheapest group that matches the filters'),
    priceUnit: priceUnitSchema,
    currency: z.string(),
    distanceMeters: z.number().nullable().describe('Null without `lat` and `lng`'),
  })
  .meta({ id: 'ClubListing' });
export type ClubListing = z.infer<typeof clubListingSchema>;

export const clubListingPageSchema = z
  .object({ items: z.array(clubListingSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'ClubListingPage' });

const clubCellSchema = z
  .object({ lat: z.number(), lng: z.number(), clubCount: z.number() })
  .meta({ id: 'ClubCell', description: 'The clubs of one grid cell, at their mean position' });

export const clubMapSchema = z
  .object({
    pins: z.array(z.object(clubPinShape).meta({ id: 'ClubPin' })),
    cells: z.array(clubCellSchema).describe('Replaces `pins` above about 500 clubs'),
    cellSizeDegrees: z.number(),
  })
  .meta({ id: 'ClubMap' });
export type ClubMap = z.infer<typeof clubMapSchema>;
