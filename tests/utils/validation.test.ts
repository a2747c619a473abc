import type { z } from 'zod';

import { i18n } from '@/locales/i18n';
import {
  createEmailSchema,
  createIntegerSchema,
  createMoneySchema,
  createPhoneSchema,
  createRequiredTextSchema,
  makeOptional,
} from '@/utils/validation';

function getFirstMessage(schema: z.ZodType, text: string): string | undefined {
  return schema.safeParse(text).error?.issues[0]?.message;
}

beforeEach(() => i18n.changeLanguage('en'));

it('converts an amount to minor units', () => {
  expect(createMoneySchema().parse('9 999 999,99')).toBe(999_999_999);
});

it.each([
  ['', 'Fill in this field'],
  ['0', 'The amount must be more than zero'],
  ['-10', 'The amount must be more than zero'],
  ['1.005', 'Enter an amount like 1200 or 1200.50'],
  ['10000000', 'The amount cannot be more than 9\u00A0999\u00A0999,99'],
])('rejects the amount "%s"', (text, expected) => {
  expect(getFirstMessage(createMoneySchema(), text)).toBe(expected);
});

it('converts a Ukrainian national number to E.164', () => {
  expect(createPhoneSchema().parse('067 123 45 67')).toBe('+380671234567');
});

it('rejects an incomplete phone number', () => {
  expect(getFirstMessage(createPhoneSchema(), '067 123')).toBe(
    'Enter a phone number like 067 123 4567',
  );
});

it('normalizes an e-mail address', () => {
  expect(createEmailSchema().parse(' Olena@Example.com ')).toBe('olena@example.com');
});

it.each(['0', '100', '1.5', '1e1'])('rejects %s as an integer from 1 to 99', (text) => {
  expect(getFirstMessage(createIntegerSchema(1, 99), text)).toBe(
    'Enter a whole number from 1 to 99',
  );
});

it('outputs null for a blank optional field', () => {
  expect(makeOptional(createPhoneSchema()).parse('  ')).toBeNull();
});

it('uses the language that is current during validation', async () => {
  const schema = createRequiredTextSchema(10);

  await i18n.changeLanguage('uk');

  expect(getFirstMessage(schema, '   ')).toBe('Заповніть це поле');
});
