import type { CellResult } from './cellParsers.js';
import { type Cell, getComparisonKey } from './sheets.js';
import { dateSchema } from '../../schemas/common.js';
import type { DateOrder } from '../../schemas/imports.js';
import { addDays } from '../../utils/dates.js';

/** Day 0 of the serial numbers that a date cell shows when it loses its format. */
const SERIAL_EPOCH = '1899-12-30';
const TIME_OR_YEAR_SUFFIX = /([t ]|, )\d{1,2}:\d\d.*$|(?<=\d) ?(р|г|року|года)?\.?$/;
const YEAR_FIRST_DATE = /^(\d{4})[-./]?(\d\d)[-./]?(\d\d)$|^(\d{4})[-./](\d\d?)[-./](\d\d?)$/;
const YEAR_LAST_DATE = /^(\d\d?)([-./, ]) ?(\d\d?)\2 ?(\d\d|\d{4})$/;
const NAMED_MONTH_DATE = /^(?:(\d\d?)[-. ]+(\p{L}+)|(\p{L}+)\.? (\d\d?))[-., ]+(\d\d|\d{4})$/u;

// prettier-ignore
const MONTH_PATTERNS = [
  /^(jan|січ|янв)/, /^(feb|лют|фев)/, /^(mar|бер|мар)/, /^(apr|кві|апр)/,
  /^(may|тра|ма[йя])/, /^(jun|чер|июн)/, /^(jul|лип|июл)/, /^(aug|сер|авг)/,
  /^(sep|вер|сен)/, /^(oct|жов|окт)/, /^(nov|лис|ноя)/, /^(dec|гру|дек)/,
];

interface DateSettings {
  dateOrder: DateOrder | undefined;
  /** A two-digit year is the latest one that does not exceed this. */
  maxYear: number;
}

function getDateText(cell: Cell): string {
  return getComparisonKey(cell).replace(TIME_OR_YEAR_SUFFIX, '');
}

function getEvidentOrder(firstNumber: number, secondNumber: number): DateOrder | undefined {
  if (firstNumber > 12) return 'dayFirst';
  return secondNumber > 12 ? 'monthFirst' : undefined;
}

/** Returns the order that dates such as `25/03/2016` prove, unless `cells` prove both or neither. */
export function inferDateOrder(cells: Cell[]): DateOrder | undefined {
  const orders = new Set(
    cells.flatMap((cell) => {
      const [, first, separator, second] = YEAR_LAST_DATE.exec(getDateText(cell)) ?? [];
      return separator === '.' ? [] : (getEvidentOrder(Number(first), Number(second)) ?? []);
    }),
  );
  return orders.size === 1 ? [...orders][0] : undefined;
}

function buildDate(maxYear: number, year = '', month = '', day = ''): CellResult<string> {
  const fullYear = year.length === 2 ? maxYear - ((maxYear - Number(year)) % 100) : year;
  const value = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(value).success ? { value } : { issueCode: 'date_invalid' };
}

/** Returns `YYYY-MM-DD`. A date with dots always has the day first. */
export function parseDate(cell: Cell, { dateOrder, maxYear }: DateSettings): CellResult<string> {
  const text = getDateText(cell);
  if (/^[1-6]\d{4}([.,]\d+)?$/.test(text)) {
    return { value: addDays(SERIAL_EPOCH, Number.parseInt(text, 10)) };
  }

  const yearFirstParts = YEAR_FIRST_DATE.exec(text)?.slice(1).filter(Boolean);
  if (yearFirstParts) return buildDate(maxYear, ...yearFirstParts);

  const namedMatch = NAMED_MONTH_DATE.exec(text);
  if (namedMatch) {
    const [, leadingDay, trailingMonth, leadingMonth = '', trailingDay, year] = namedMatch;
    const monthIndex = MONTH_PATTERNS.findIndex((pattern) =>
      pattern.test(trailingMonth ?? leadingMonth),
    );
    return buildDate(maxYear, year, String(monthIndex + 1), leadingDay ?? trailingDay);
  }

  const [, first, separator, second, year] = YEAR_LAST_DATE.exec(text) ?? [];
  if (!year) return { issueCode: 'date_invalid' };
  const order =
    separator === '.' || Number(first) === Number(second)
      ? 'dayFirst'
      : (getEvidentOrder(Number(first), Number(second)) ?? dateOrder);
  if (!order) return { issueCode: 'date_ambiguous' };
  return order === 'dayFirst'
    ? buildDate(maxYear, year, second, first)
    : buildDate(maxYear, year, first, second);
}
