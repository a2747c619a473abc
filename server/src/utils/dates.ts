import moment from 'moment-timezone';

// A "date" is a `YYYY-MM-DD` string with no zone. An "instant" is a `Date`.

const DATE_FORMAT = 'YYYY-MM-DD';
const MILLISECONDS_PER_DAY = 86_400_000;

export const DEFAULT_TIME_ZONE = 'Europe/Kyiv';

export function getDateInZone(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function getTimeInZone(instant: Date, timeZone: string): string {
  return moment.tz(instant, timeZone).format('HH:mm');
}

/** Converts a wall-clock `date` and `time` (`HH:mm`) in `timeZone` to an instant. */
export function convertToInstant(date: string, time: string, timeZone: string): Date {
  return moment.tz(`${date}T${time}`, timeZone).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(date: string, monthCount: number): string {
  return moment.utc(date).add(monthCount, 'months').format(DATE_FORMAT);
}

/** Returns `endDate − startDate` in days. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

/** Returns the age in completed years on `date`. */
export function calculateAge(birthDate: string, date: string): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasHadBirthday = date.slice(5) >= birthDate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}

/** A date not after today in any zone. As a lower bound it lets an index skip past entries. */
export function getEarliestCurrentDate(now: Date): string {
  return addDays(getDateInZone(now, 'UTC'), -1);
}

export function getLaterDate(firstDate: string, secondDate: string): string {
  return firstDate > secondDate ? firstDate : secondDate;
}
