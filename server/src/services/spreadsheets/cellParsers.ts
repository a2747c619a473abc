import type { z } from 'zod';

import { type Cell, getCellText, getComparisonKey } from './sheets.js';
import type { spreadsheets } from '../../locales/spreadsheets.js';
import { emailSchema, MAX_AMOUNT_MINOR, nameSchema, phoneSchema } from '../../schemas/common.js';

export type IssueCode = keyof typeof spreadsheets.en.issues;
export type CellResult<Value> = { value: Value } | { issueCode: IssueCode };

const CURRENCY_LABELS: Record<string, RegExp> = {
  UAH: /грив\p{L}+|грн\.?|₴/u,
  USD: /\$/,
  EUR: /€/,
  GBP: /£/,
  PLN: /zł/,
};

const PAID_LABEL = /^(paid|[ос]плачено)$/;

function parseWithSchema(
  schema: z.ZodType<string>,
  text: string,
  issueCode: IssueCode,
): CellResult<string> {
  const result = schema.safeParse(text);
  return result.success ? { value: result.data } : { issueCode };
}

export function parseText(cell: Cell): CellResult<string> {
  return parseWithSchema(nameSchema, getCellText(cell), 'text_invalid');
}

/** Removes a list number such as `12.`, and capitalizes a name that is typed in one letter case. */
export function parseName(cell: Cell): CellResult<string> {
  const text = getCellText(cell).replace(/^\d{1,4}[.)] ?(?=\p{L})/u, '');
  const isSingleCase = /^([\p{Lu} .'’ʼ-]+|[\p{Ll} .'’ʼ-]+)$/u.test(text);
  return parseText(
    isSingleCase
      ? text.toLowerCase().replace(/(?<=^|[ .-])\p{L}/gu, (letter) => letter.toUpperCase())
      : text,
  );
}

export function parsePhone(cell: Cell): CellResult<string> {
  // A number format with decimals saves 0671234567 as `671234567.00`.
  const text = getCellText(cell).replace(/^(\d{9,})[.,]0+$/, '$1');
  return parseWithSchema(phoneSchema, text, 'phone_invalid');
}

export function parseEmail(cell: Cell): CellResult<string> {
  return parseWithSchema(emailSchema, getCellText(cell), 'email_invalid');
}

function convertToMinorUnits(amount: number): CellResult<number> {
  const value = Math.round(amount * 100);
  if (value < 0) return { issueCode: 'amount_negative' };
  return value <= MAX_AMOUNT_MINOR ? { value } : { issueCode: 'amount_invalid' };
}

/** Returns minor units. A label of a currency other than `currency` makes the cell invalid. */
export function parseAmount(cell: Cell, currency: string): CellResult<number> {
  if (typeof cell === 'number') return convertToMinorUnits(cell);
  const text = getComparisonKey(cell)
    .replace(currency.toLowerCase(), '')
    .replace(CURRENCY_LABELS[currency] ?? '', '')
    .replace(/ (?=\d{3}(\D|$))/g, '')
    .trim();
  // The accounting format saves zero as a dash and a negative amount in parentheses.
  if (text === '-' || PAID_LABEL.test(text)) return { value: 0 };
  if (/^[-−(]\d/.test(text)) return { issueCode: 'amount_negative' };
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return { issueCode: 'amount_ambiguous' };
  if (/^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(text) && !text.startsWith('0,')) {
    return convertToMinorUnits(Number(text.replaceAll(',', '')));
  }
  if (/^(\d+|\d{1,3}(\.\d{3})+)(,\d+)?$/.test(text)) {
    return convertToMinorUnits(Number(text.replaceAll('.', '').replace(',', '.')));
  }
  return { issueCode: 'amount_invalid' };
}

export function parseVisitCount(cell: Cell): CellResult<number | 'unlimited'> {
  const text = getComparisonKey(cell);
  if (/^(unlimited|безл[іи]м[іи]т\p{L}*|∞)$/u.test(text)) return { value: 'unlimited' };
  const match = /^(\d{1,4})([.,]0{1,2})?( ?(visit|class|lesson|зан|відв|посещ)\p{L}*\.?)?$/u.exec(
    text,
  );
  return match ? { value: Number(match[1]) } : { issueCode: 'visits_invalid' };
}

export function parseStatus(cell: Cell): CellResult<'active' | 'paused'> {
  const text = getComparisonKey(cell);
  if (/^(active|відвідує|посещает|актив\p{L}*)$/u.test(text)) return { value: 'active' };
  if (/^(paused?|(на )?пауз[аіе])$/.test(text)) return { value: 'paused' };
  return { issueCode: 'status_invalid' };
}
