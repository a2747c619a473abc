import { and, eq, isNotNull } from 'drizzle-orm';

import { calculateDistanceKilometers } from './placeDistance.js';
import type { AppContext } from '../../config/context.js';
import { places } from '../../models/places.js';
import { DEFAULT_TIME_ZONE } from '../../utils/dates.js';
import type { GeoPoint } from '../../utils/geometry.js';

/** Returns the time zone of the nearest known city, or the default one. */
export async function findTimeZone(context: AppContext, { lat, lng }: GeoPoint): Promise<string> {
  const [city] = await context.database
    .select({ timeZone: places.timeZone })
    .from(places)
    .where(and(eq(places.placeType, 'city'), isNotNull(places.timeZone)))
    .orderBy(calculateDistanceKilometers(lat, lng))
    .limit(1);
  return city?.timeZone ?? DEFAULT_TIME_ZONE;
}
