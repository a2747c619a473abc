import { memoize, upperFirst } from 'es-toolkit';

import { getDateInZone, getTimeInZone } from './dates.js';
import type { Language } from '../locales/index.js';

const LOCALES = { en: 'en-GB', uk: 'uk-UA' };
const MINOR_UNITS_PER_MAJOR = 100;

// Constructing an `Intl` formatter costs far more than using one.
const getDayFormat = memoize(
  (language: Language) =>
    new Intl.DateTimeFormat(LOCALES[language], { day: 'numeric', month: 'long', timeZone: 'UTC' }),
);
const getMonthFormat = memoize(
  (language: Language) =>
    new Intl.DateTimeFormat(LOCALES[language], { month: 'long', timeZone: 'UTC' }),
);
const getWeekdayFormat = memoize(
  (language: Language) =>
    new Intl.DateTimeFormat(LOCALES[language], { weekday: 'short', timeZone: 'UTC' }),
);
const getMoneyFormat = memoize(
  (currency: string) =>
    new Intl.NumberFormat(LOCALES.uk, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      trailingZeroDisplay: 'stripIfInteger',
    }),
);

/** `10 March`, or `10 March – 14 March` when `endDate` differs. */
export function formatDates(language: Language, startDate: string, endDate = startDate): string {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => getDayFormat(language).format(new Date(date))).join(' – ');
}

/** `March 2027` */
export function formatMonth(language: Language, date: string): string {
  return `${getMonthFormat(language).format(new Date(date))} ${date.slice(0, 4)}`;
}

/** `Wed 10 March, 17:00` in `timeZone`. */
export function formatDateTime(language: Language, instant: Date, timeZone: string): string {
  const date = getDateInZone(instant, timeZone);
  const weekday = upperFirst(getWeekdayFormat(language).format(new Date(date)));
  return `${weekday} ${formatDates(language, date)}, ${getTimeInZone(instant, timeZone)}`;
}

/** `1 200 ₴` */
export function formatMoney(amountMinor: number, currency: string): string {
  return getMoneyFormat(currency).format(amountMinor / MINOR_UNITS_PER_MAJOR);
}
