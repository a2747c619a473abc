/**
 * A `date` is a 'YYYY-MM-DD' string, a `time` is 'HH:mm', an `instant` is an ISO 8601 timestamp and
 * a `weekday` is 1 (Monday) to 7. An omitted `timeZone` means the device's zone. Zones come from
 * moment-timezone because Hermes lacks `Europe/Kyiv` in `Intl` on older Android versions.
 */
import type { Moment } from 'moment';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

export const DEFAULT_TIME_ZONE = 'Europe/Kyiv';
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

const DATE_FORMAT = 'YYYY-MM-DD';
const TIME_FORMAT = 'HH:mm';

export type Instant = string | number | Date;

/** Parses in UTC, so that arithmetic never crosses a daylight saving transition. */
function parseDate(date: string): Moment {
  return moment.utc(date, DATE_FORMAT, true);
}

function parseTime(time: string): Moment {
  return moment.utc(time, TIME_FORMAT, true);
}

function convertToZone(instant: Instant, timeZone?: string): Moment {
  return timeZone ? moment(instant).tz(timeZone) : moment(instant);
}

export function isValidDate(date: string): boolean {
  return parseDate(date).isValid();
}

export function isValidTime(time: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(time);
}

export function getDateInZone(instant: Instant, timeZone?: string): string {
  return convertToZone(instant, timeZone).format(DATE_FORMAT);
}

export function getTimeInZone(instant: Instant, timeZone?: string): string {
  return convertToZone(instant, timeZone).format(TIME_FORMAT);
}

export function getToday(timeZone?: string): string {
  return getDateInZone(Date.now(), timeZone);
}

export function toInstant(date: string, time: string, timeZone: string): string {
  return moment.tz(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`, timeZone).toISOString();
}

/** Returns the `Date` whose fields in the device's zone equal `date` and `time`. */
export function toLocalDate(date: string, time = '12:00'): Date {
  return moment(`${date} ${time}`, `${DATE_FORMAT} ${TIME_FORMAT}`).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: string, monthCount: number): string {
  return parseDate(date).add(monthCount, 'months').format(DATE_FORMAT);
}

export function addYears(date: string, yearCount: number): string {
  return parseDate(date).add(yearCount, 'years').format(DATE_FORMAT);
}

/** Wraps around midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  return parseTime(time).add(minuteCount, 'minutes').format(TIME_FORMAT);
}

export function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

/** Negative when `endDate` precedes `startDate`. */
export function getDaysBetween(startDate: string, endDate: string): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

export function getAge(birthDate: string, onDate = getToday()): number {
  return parseDate(onDate).diff(parseDate(birthDate), 'years');
}

export function getWeekday(date: string): number {
  return parseDate(date).isoWeekday();
}

export function getWeekStart(date: string): string {
  return parseDate(date).startOf('isoWeek').format(DATE_FORMAT);
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return WEEKDAYS.map((weekday) => addDays(weekStart, weekday - 1));
}

export function getMonthStart(date: string): string {
  return parseDate(date).startOf('month').format(DATE_FORMAT);
}

export function getMonthEnd(date: string): string {
  return parseDate(date).endOf('month').format(DATE_FORMAT);
}

/** Whether the UTC offsets of `timeZone` and of the device are equal at `instant`. */
export function matchesDeviceOffset(instant: Instant, timeZone: string): boolean {
  return convertToZone(instant, timeZone).utcOffset() === moment(instant).utcOffset();
}

/** `pattern` is a moment format string. Components use `useFormatters` instead. */
export function formatDatePattern(date: string, pattern: string, language: string): string {
  return parseDate(date).locale(language).format(pattern);
}
