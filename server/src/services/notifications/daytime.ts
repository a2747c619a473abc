import { addDays, convertToInstant, getDateInZone, getTimeInZone } from '../../utils/dates.js';

const DAYTIME_START = '09:00';
const DAYTIME_END = '21:00';

export function isDaytime(instant: Date, timeZone: string): boolean {
  const time = getTimeInZone(instant, timeZone);
  return time >= DAYTIME_START && time < DAYTIME_END;
}

/** Returns `instant` in daytime, and otherwise the start of the next daytime in `timeZone`. */
export function deferToDaytime(instant: Date, timeZone: string): Date {
  if (isDaytime(instant, timeZone)) return instant;
  const dayOffset = getTimeInZone(instant, timeZone) < DAYTIME_START ? 0 : 1;
  const date = addDays(getDateInZone(instant, timeZone), dayOffset);
  return convertToInstant(date, DAYTIME_START, timeZone);
}
