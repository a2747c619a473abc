import { formatAmount, formatMoney, parseMoney } from '@/utils/money';

describe('formatMoney', () => {
  it.each([
    [140_000, 'UAH', '1\u00A0400\u00A0₴'],
    [-100_000, 'UAH', '−1\u00A0000\u00A0₴'],
    [0, 'UAH', '0\u00A0₴'],
    [5, 'EUR', '0,05\u00A0€'],
    [999_999_999, 'UAH', '9\u00A0999\u00A0999,99\u00A0₴'],
    [1000, 'CZK', '10\u00A0CZK'],
  ])('formats %i %s as %s', (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected);
  });
});

describe('parseMoney', () => {
  it.each([
    ['1 200,50', 120_050],
    ['1200.50', 120_050],
    ['1200.5', 120_050],
    ['19.99', 1999],
    ['-5', -500],
  ])('parses %s as %i', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each(['', 'abc', '1.005', '1,200.50', '1e3'])('returns null for "%s"', (text) => {
    expect(parseMoney(text)).toBeNull();
  });

  it('parses the output of formatAmount', () => {
    expect(parseMoney(formatAmount(123_456_705))).toBe(123_456_705);
  });
});
