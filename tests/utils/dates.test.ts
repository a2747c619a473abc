import {
  addDays,
  addMonths,
  clampDate,
  getAge,
  getDateInZone,
  getWeekStart,
  isValidDate,
  toInstant,
} from '@/utils/dates';

describe('date arithmetic', () => {
  it('adds days across a year boundary', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('clamps the day when adding months', () => {
    expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  });

  it('returns the preceding Monday as the week start of a Sunday', () => {
    expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
  });

  it.each([
    ['2027-03-03', 10],
    ['2027-03-04', 11],
  ])('counts completed years on %s', (onDate, expected) => {
    expect(getAge('2016-03-04', onDate)).toBe(expected);
  });

  it('clamps a date to the minimum', () => {
    expect(clampDate('2027-01-01', '2027-02-01')).toBe('2027-02-01');
  });

  it('rejects 29 February in a common year', () => {
    expect(isValidDate('2027-02-29')).toBe(false);
  });
});

describe('time zones', () => {
  it.each([
    ['2027-03-27', '2027-03-27T15:00:00.000Z'],
    ['2027-03-28', '2027-03-28T14:00:00.000Z'],
  ])('converts 17:00 in Kyiv with the UTC offset of %s', (date, expected) => {
    expect(toInstant(date, '17:00', 'Europe/Kyiv')).toBe(expected);
  });

  it('returns the next date after midnight in the zone', () => {
    expect(getDateInZone('2027-01-10T22:30:00Z', 'Europe/Kyiv')).toBe('2027-01-11');
  });
});
