import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { createListingTsquery } from './listingLexemes.js';
import { encodePriceKey } from './priceKeys.js';
import { clubListings } from '../../models/discover.js';
import { MAX_AMOUNT_MINOR } from '../../schemas/common.js';
import type { ClubFilters } from '../../schemas/discover.js';
import type { BoundingBox } from '../../utils/geometry.js';

const { placeholder } = sql;

const WORLD_BOX: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

/** The values of the placeholders in `matchesFilters`. */
export interface FilterParameters extends BoundingBox {
  tsquery: string | null;
  age: number | null;
  minPriceKey: number;
  maxPriceKey: number;
}

export function createFilterParameters(filters: ClubFilters): FilterParameters {
  const { priceUnit, minPriceMinor = 0, maxPriceMinor = MAX_AMOUNT_MINOR } = filters;
  return {
    ...(filters.bbox ?? WORLD_BOX),
    tsquery: createListingTsquery(filters),
    age: filters.age ?? null,
    minPriceKey: encodePriceKey({ priceMinor: minPriceMinor, priceUnit: priceUnit ?? 'month' }),
    maxPriceKey: encodePriceKey({ priceMinor: maxPriceMinor, priceUnit: priceUnit ?? 'visit' }),
  };
}

/** Every filter but the box, which all groups of a club satisfy alike. */
export function matchesGroupFilters(
  listing: Record<'priceKey' | 'ageMin' | 'ageMax' | 'searchVector', SQLWrapper>,
): SQL {
  const age = sql`${placeholder('age')}::smallint`;
  const tsquery = sql`${placeholder('tsquery')}::tsquery`;
  return sql`(${listing.priceKey} between ${placeholder('minPriceKey')} and ${placeholder('maxPriceKey')}
    and (${age} is null or ${age} between ${listing.ageMin} and ${listing.ageMax})
    and (${tsquery} is null or ${listing.searchVector} @@ ${tsquery}))`;
}

/** The `clubListings` row, and thereby one and the same group, satisfies every filter. */
export const matchesFilters = sql`(${clubListings.lat} between ${placeholder('south')} and ${placeholder('north')}
  and ${clubListings.lng} between ${placeholder('west')} and ${placeholder('east')}
  and ${matchesGroupFilters(clubListings)})`;
