import type { AppContext } from '../../config/context.js';
import { DEFAULT_TIME_ZONE } from '../../utils/dates.js';

// STUB
/** Returns the time zone of the nearest known city, or the default one. */
export async function findTimeZone(
  _context: AppContext,
  _point: { lat: number; lng: number },
): Promise<string> {
  return DEFAULT_TIME_ZONE;
}
