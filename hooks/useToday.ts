import { getDateInZone } from '@/utils/dates';

import { useNow } from './useNow';

/** Returns the current date in `timeZone`, which defaults to the device's. Updates at midnight. */
export function useToday(timeZone?: string): string {
  return getDateInZone(useNow(), timeZone);
}
