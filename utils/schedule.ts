import { addDays, getWeekStart } from './dates';

const MILLISECONDS_PER_MINUTE = 60_000;

export interface EntryTiming {
  startsAt: string;
  durationMin: number;
}

export function getWeekRange(date: string): { startDate: string; endDate: string } {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Returns epoch milliseconds. */
export function getEntryEnd({ startsAt, durationMin }: EntryTiming): number {
  return Date.parse(startsAt) + durationMin * MILLISECONDS_PER_MINUTE;
}

/** Negative after the start. */
export function getMinutesUntilStart({ startsAt }: EntryTiming, now: number): number {
  return Math.round((Date.parse(startsAt) - now) / MILLISECONDS_PER_MINUTE);
}
