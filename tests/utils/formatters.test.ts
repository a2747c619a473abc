import { i18n } from '@/locales/i18n';
import { createFormatters } from '@/utils/formatters';

const english = createFormatters(i18n.getFixedT('en'), 'en');
const ukrainian = createFormatters(i18n.getFixedT('uk'), 'uk');

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-10T22:30:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

it.each([
  ['2027-01-11', '2027-01-17', '11–17 January'],
  ['2027-01-25', '2027-02-07', '25 January – 7 February'],
  ['2026-12-28', '2027-01-03', '28 December 2026 – 3 January'],
])('formats the range from %s to %s', (startDate, endDate, expected) => {
  expect(english.formatDateRange(startDate, endDate)).toBe(expected);
});

it('resolves today in the given zone', () => {
  expect(english.formatRelativeDay('2027-01-11', 'Europe/Kyiv')).toBe('Today');
});

it('formats a Ukrainian day with the month in the genitive', () => {
  expect(ukrainian.formatRelativeDay('2027-01-15', 'Europe/Kyiv')).toBe('П’ятниця, 15 січня');
});

it('names a zone whose offset differs from the device offset', () => {
  expect(english.formatTimeWithZone('2027-01-11T15:00:00Z', 'Pacific/Pago_Pago')).toBe(
    '04:00 (Pago Pago time)',
  );
});

it.each([
  [447, '450 м'],
  [998, '1 км'],
  [1240, '1,2 км'],
  [14_400, '14 км'],
])('formats %i meters as %s', (distanceMeters, expected) => {
  expect(ukrainian.formatDistance(distanceMeters)).toBe(expected);
});

it.each([
  [3, 4, '3–4 роки'],
  [6, 14, '6–14 років'],
  [21, 21, '21 рік'],
])('formats ages %i to %i as %s', (ageMin, ageMax, expected) => {
  expect(ukrainian.formatAgeRange(ageMin, ageMax)).toBe(expected);
});
