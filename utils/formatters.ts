import type { TFunction } from 'i18next';

import {
  addDays,
  formatDatePattern,
  getDateInZone,
  getDaysBetween,
  getMonthStart,
  getTimeInZone,
  getToday,
  type Instant,
  matchesDeviceOffset,
} from './dates';
import { capitalizeFirstLetter, normalizeApostrophes } from './text';

const REFERENCE_MONDAY = '2024-01-01';
const MINUTES_PER_HOUR = 60;
const METERS_PER_KILOMETER = 1000;
const KYIV_TIME_ZONES = ['Europe/Kyiv', 'Europe/Kiev'];

/** Parameter formats are those of `utils/dates.ts`. */
export interface Formatters {
  /** `11 January 2027` */
  formatDate: (date: string) => string;
  /** `11 January`, with the year when it is not the current one. */
  formatDayMonth: (date: string) => string;
  /** `Mon 11 January` */
  formatWeekdayDate: (date: string) => string;
  /** `Mon` */
  formatWeekdayShort: (weekday: number) => string;
  /** `Monday` */
  formatWeekdayLong: (weekday: number) => string;
  /** `January` */
  formatMonth: (date: string) => string;
  /** `January 2027` */
  formatMonthYear: (date: string) => string;
  /** `11–17 January` or `25 January – 7 February` */
  formatDateRange: (startDate: string, endDate: string) => string;
  /** `Today`, `Tomorrow`, `Yesterday` or `Wednesday, 13 January` */
  formatRelativeDay: (date: string, timeZone?: string) => string;
  /** `17:00`, without the zone's name. */
  formatTime: (instant: Instant, timeZone?: string) => string;
  /** `Kyiv time`, or undefined when the device has the same UTC offset at `instant`. */
  formatZoneName: (instant: Instant, timeZone?: string) => string | undefined;
  /** `17:00`, or `17:00 (Kyiv time)` when the device's UTC offset differs. */
  formatTimeWithZone: (instant: Instant, timeZone?: string) => string;
  /** `Mon 11 January, 17:00`, with the zone's name when the device's UTC offset differs. */
  formatDateTime: (instant: Instant, timeZone?: string) => string;
  /** `90 min`; from two hours, `2 h 30 min`. */
  formatDuration: (durationMinutes: number) => string;
  /** `450 m`, `1.2 km` or `14 km` */
  formatDistance: (distanceMeters: number) => string;
  /** `6–14 years` */
  formatAgeRange: (ageMin: number, ageMax: number) => string;
}

export function createFormatters(t: TFunction, language: string): Formatters {
  function formatPattern(date: string, pattern: string): string {
    return capitalizeFirstLetter(normalizeApostrophes(formatDatePattern(date, pattern, language)));
  }

  function formatDayMonth(date: string): string {
    const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
    return formatPattern(date, isCurrentYear ? 'D MMMM' : 'D MMMM YYYY');
  }

  function formatWeekdayDate(date: string): string {
    return `${formatPattern(date, 'ddd')} ${formatDayMonth(date)}`;
  }

  function formatDateRange(startDate: string, endDate: string): string {
    if (startDate === endDate) return formatDayMonth(startDate);
    return getMonthStart(startDate) === getMonthStart(endDate)
      ? `${formatPattern(startDate, 'D')}–${formatDayMonth(endDate)}`
      : `${formatDayMonth(startDate)} – ${formatDayMonth(endDate)}`;
  }

  function formatRelativeDay(date: string, timeZone?: string): string {
    const dayOffset = getDaysBetween(getToday(timeZone), date);
    if (dayOffset === 0) return t('common.today');
    if (dayOffset === 1) return t('common.tomorrow');
    if (dayOffset === -1) return t('common.yesterday');
    return `${formatPattern(date, 'dddd')}, ${formatDayMonth(date)}`;
  }

  function formatZoneName(instant: Instant, timeZone?: string): string | undefined {
    if (!timeZone || matchesDeviceOffset(instant, timeZone)) return undefined;
    if (KYIV_TIME_ZONES.includes(timeZone)) return t('common.timeZone.kyiv');
    return t('common.timeZone.city', { city: timeZone.replace(/^.*\//, '').replace(/_/g, ' ') });
  }

  function formatTimeWithZone(instant: Instant, timeZone?: string): string {
    const time = getTimeInZone(instant, timeZone);
    const zoneName = formatZoneName(instant, timeZone);
    return zoneName ? `${time} (${zoneName})` : time;
  }

  function formatDateTime(instant: Instant, timeZone?: string): string {
    const date = getDateInZone(instant, timeZone);
    return `${formatWeekdayDate(date)}, ${formatTimeWithZone(instant, timeZone)}`;
  }

  function formatDuration(durationMinutes: number): string {
    const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
    if (hours < 2) return t('common.units.minutes', { value: durationMinutes });

    const minutes = durationMinutes % MINUTES_PER_HOUR;
    const hoursText = t('common.units.hours', { value: hours });
    return minutes ? `${hoursText} ${t('common.units.minutes', { value: minutes })}` : hoursText;
  }

  function formatDistance(distanceMeters: number): string {
    const roundedMeters = Math.round(distanceMeters / 10) * 10;
    if (roundedMeters < METERS_PER_KILOMETER) {
      return t('common.units.meters', { value: roundedMeters });
    }

    const kilometers = distanceMeters / METERS_PER_KILOMETER;
    const roundedKilometers = Number(kilometers.toFixed(kilometers < 10 ? 1 : 0));
    const value = String(roundedKilometers).replace('.', t('common.units.decimalSeparator'));
    return t('common.units.kilometers', { value });
  }

  return {
    formatDate: (date) => formatPattern(date, 'D MMMM YYYY'),
    formatDayMonth,
    formatWeekdayDate,
    formatWeekdayShort: (weekday) => formatPattern(addDays(REFERENCE_MONDAY, weekday - 1), 'ddd'),
    formatWeekdayLong: (weekday) => formatPattern(addDays(REFERENCE_MONDAY, weekday - 1), 'dddd'),
    formatMonth: (date) => formatPattern(date, 'MMMM'),
    formatMonthYear: (date) => formatPattern(date, 'MMMM YYYY'),
    formatDateRange,
    formatRelativeDay,
    formatTime: getTimeInZone,
    formatZoneName,
    formatTimeWithZone,
    formatDateTime,
    formatDuration,
    formatDistance,
    formatAgeRange: (ageMin, ageMax) =>
      ageMin === ageMax
        ? t('common.years', { count: ageMax })
        : t('common.ageRange', { min: ageMin, count: ageMax }),
  };
}
