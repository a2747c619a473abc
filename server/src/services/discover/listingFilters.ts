import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { createListingTsquery } from './listingLexemes.js';
import { encodePriceKey } from './priceKeys.js';
import { clubListings } from '../../models/discover.js';
import { MAX_AMOUNT_MINOR } from '../../schemas/common.js';
import type { ClubFilters } from '../../schemas/discover.js';
import type { BoundingBox } from '../../utils/geometry.js';

const { placeholder } = sql;

const WORLD_BOX: BoundingBox = { west: -180, south: -90, east: 180, north: 90 };

/** The values of the placeholders in this module's conditions. */
interface FilterParameters extends BoundingBox {
  tsquery: string | null;
  /** `tsquery` without the weekdays, which differ between a club's groups. */
  clubTsquery: string | null;
  age: number | null;
  minPriceKey: number;
  maxPriceKey: number;
}

export function createFilterParameters(filters: ClubFilters): FilterParameters {
  const { priceUnit, minPriceMinor = 0, maxPriceMinor = MAX_AMOUNT_MINOR } = filters;
  return {
    ...(filters.bbox ?? WORLD_BOX),
    tsquery: createListingTsquery(filters),
    clubTsquery: createListingTsquery({ ...filters, weekdays: undefined }),
    age: filters.age ?? null,
    minPriceKey: encodePriceKey({ priceMinor: minPriceMinor, priceUnit: priceUnit ?? 'month' }),
    maxPriceKey: encodePriceKey({ priceMinor: maxPriceMinor, priceUnit: priceUnit ?? 'visit' }),
  };
}

function matchesAge(ageMin: SQLWrapper, ageMax: SQLWrapper): SQL {
  const age = sql`${placeholder('age')}::smallint`;
  return sql`(${age} is null or ${age} between ${ageMin} and ${ageMax})`;
}

function matchesTsquery(searchVector: SQLWrapper, name: 'tsquery' | 'clubTsquery'): SQL {
  const tsquery = sql`${placeholder(name)}::tsquery`;
  return sql`(${tsquery} is null or ${searchVector} @@ ${tsquery})`;
}

const isInBox = sql`(${clubListings.lat} between ${placeholder('south')} and ${placeholder('north')}
  and ${clubListings.lng} between ${placeholder('west')} and ${placeholder('east')})`;

/** Every filter but the box, which all groups of a club satisfy alike. */
export function matchesGroupFilters(
  listing: Record<'priceKey' | 'ageMin' | 'ageMax' | 'searchVector', SQLWrapper>,
): SQL {
  return sql`(${listing.priceKey} between ${placeholder('minPriceKey')} and ${placeholder('maxPriceKey')}
    and ${matchesAge(listing.ageMin, listing.ageMax)}
    and ${matchesTsquery(listing.searchVector, 'tsquery')})`;
}

/** The `clubListings` row, and thereby one and the same group, satisfies every filter. */
export const matchesFilters = sql`(${isInBox} and ${matchesGroupFilters(clubListings)})`;

/** The club's first `clubListings` row does not rule out that one of its groups matches. */
export const mayMatchFilters = sql`(${isInBox}
  and ${clubListings.priceKey} <= ${placeholder('maxPriceKey')}
  and ${matchesAge(clubListings.clubAgeMin, clubListings.clubAgeMax)}
  and ${matchesTsquery(clubListings.searchVector, 'clubTsquery')})`;
