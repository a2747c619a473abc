import type { SeedContext } from './types.js';
import { convertToInstant, DEFAULT_TIME_ZONE } from '../../src/utils/dates.js';

/** Sets the clock to a wall-clock `time` (`HH:mm`) in Kyiv. */
export function setSeedClock({ clock }: SeedContext, date: string, time: string): void {
  clock.setNow(convertToInstant(date, time, DEFAULT_TIME_ZONE));
}
