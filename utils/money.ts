export const DEFAULT_CURRENCY = 'UAH';
export const MAX_AMOUNT_MINOR = 999_999_999;

const MINOR_UNITS_PER_MAJOR = 100;
const NO_BREAK_SPACE = '\u00A0';
const MINUS_SIGN = '\u2212';
const CURRENCY_SYMBOLS: Record<string, string> = {
  UAH: '₴',
  USD: '$',
  EUR: '€',
  GBP: '£',
  PLN: 'zł',
};
const AMOUNT_PATTERN = /^([-\u2212]?)(\d+)(?:[.,](\d{0,2}))?$/;

/** Returns the symbol of an ISO 4217 code, or the code itself when it has none. */
export function getCurrencySymbol(currency: string): string {
  return CURRENCY_SYMBOLS[currency] ?? currency;
}

/** Formats minor units without a currency, e.g. as the default value of a `MoneyField`. */
export function formatAmount(amountMinor: number): string {
  const absoluteMinor = Math.abs(Math.round(amountMinor));
  const minorUnits = absoluteMinor % MINOR_UNITS_PER_MAJOR;
  const majorUnits = Math.floor(absoluteMinor / MINOR_UNITS_PER_MAJOR);

  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  const integerPart = String(majorUnits).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
  const fractionPart = minorUnits === 0 ? '' : `,${String(minorUnits).padStart(2, '0')}`;
  return `${sign}${integerPart}${fractionPart}`;
}

/** Formats minor units as `1 400 ₴` or `−1 200,50 ₴`, the same in every language. */
export function formatMoney(amountMinor: number, currency: string): string {
  return `${formatAmount(amountMinor)}${NO_BREAK_SPACE}${getCurrencySymbol(currency)}`;
}

/** Parses `1 200,50` or `1200.50` to minor units. Returns null for over two decimals or non-numbers. */
export function parseMoney(text: string): number | null {
  const match = AMOUNT_PATTERN.exec(text.replace(/\s/g, ''));
  if (!match) return null;

  const [, sign, integerPart, fractionPart = ''] = match;
  const amountMinor =
    Number(integerPart) * MINOR_UNITS_PER_MAJOR + Number(fractionPart.padEnd(2, '0'));
  return sign ? -amountMinor : amountMinor;
}
