import { type Placeholder, type SQL, sql } from 'drizzle-orm';

import { places } from '../../models/places.js';

const KILOMETERS_PER_DEGREE = 111.2;

/** The equirectangular distance to the `places` row, which is accurate enough for ranking. */
export function calculateDistanceKilometers(
  lat: number | Placeholder,
  lng: number | Placeholder,
): SQL {
  return sql`(${KILOMETERS_PER_DEGREE}::float8
    * (point((${places.lng} - ${lng}) * cosd(${lat}), ${places.lat} - ${lat}) <-> point(0, 0)))`;
}
