import { formatIban, removeIban } from '@/utils/iban';

const IBAN = 'UA213223130000026007233566001';

describe('formatIban', () => {
  it('groups the characters by four', () => {
    expect(formatIban(IBAN)).toBe('UA21 3223 1300 0002 6007 2335 6600 1');
  });
});

describe('removeIban', () => {
  it.each([
    [IBAN, ''],
    ['Olena Koval\nua21 3223 1300 0002 6007 2335 6600 1\nTax ID 123', 'Olena Koval\nTax ID 123'],
    [`Olena Koval, IBAN: ${IBAN}, tax ID 123`, 'Olena Koval, tax ID 123'],
  ])('keeps only the other details of %j', (text, expectedText) => {
    expect(removeIban(text, IBAN)).toBe(expectedText);
  });
});
