import { describe, expect, it } from 'vitest';

import { createListedClub, fetchListedNames, fetchListings } from '../support/discoverFactories.js';
import { requestAnonymously } from '../support/testServer.js';

const GROUPS = [
  { ageMin: 6, ageMax: 9, priceMinor: 80_000, slots: [{ weekday: 1, startTime: '17:00' }] },
  { ageMin: 10, ageMax: 14, priceMinor: 150_000, slots: [{ weekday: 6, startTime: '10:00' }] },
  { ageMin: 10, ageMax: 14, priceMinor: 20_000, priceUnit: 'visit' },
];

describe('group filters', () => {
  it.each([
    [8, 0],
    [9, 0],
    [10, 1],
    [14, 1],
    [15, 0],
  ])('with age=%i finds %i clubs for ages 10 to 14', async (age, expectedCount) => {
    await createListedClub({ groups: [{ ageMin: 10, ageMax: 14 }] });

    expect(await fetchListings({ age })).toHaveLength(expectedCount);
  });

  it.each([
    { age: 7, weekdays: 6 },
    { age: 12, maxPriceMinor: 100_000, priceUnit: 'month' },
  ])('omits a club whose groups each satisfy only a part of %j', async (query) => {
    await createListedClub({ groups: GROUPS });

    expect(await fetchListings(query)).toEqual([]);
  });

  it.each([
    [{}, 80_000, 'month'],
    [{ age: 12 }, 150_000, 'month'],
    [{ weekdays: [5, 6] }, 150_000, 'month'],
    [{ weekdays: '1,6' }, 80_000, 'month'],
    [{ priceUnit: 'visit' }, 20_000, 'visit'],
    [
      { minPriceMinor: 150_000, maxPriceMinor: 150_000, priceUnit: 'month', sort: 'price' },
      150_000,
      'month',
    ],
  ])('returns the cheapest group that matches %j', async (query, lowestPriceMinor, priceUnit) => {
    await createListedClub({ groups: GROUPS });

    expect(await fetchListings(query)).toMatchObject([{ lowestPriceMinor, priceUnit }]);
  });

  it('does not compare a per-visit price with a monthly range', async () => {
    await createListedClub({ groups: GROUPS });

    expect(await fetchListings({ maxPriceMinor: 50_000, priceUnit: 'month' })).toEqual([]);
  });

  it('lists a tutor whose only group is the offer of individual lessons', async () => {
    await createListedClub({
      groups: [{ groupType: 'individual', capacity: null, priceUnit: 'visit' }],
    });

    expect(await fetchListings({ age: 8 })).toHaveLength(1);
  });
});

describe('club filters', () => {
  it.each([
    ['group', ['group', 'mixed']],
    ['individual', ['individual', 'mixed']],
    ['online', ['online']],
  ])('with format=%s finds %j', async (format, expectedNames) => {
    for (const name of ['group', 'individual', 'online', 'mixed'])
      await createListedClub({ name, format: name });

    expect((await fetchListedNames({ format })).sort()).toEqual(expectedNames);
  });

  it.each([
    [{ categories: 'education' }, ['Гамбіт']],
    [{ categories: ['education', 'other'] }, ['Гамбіт', 'Сузір’я']],
    [{ activityAreas: ['chess', 'judo'] }, ['Гамбіт']],
    [{ activityAreas: 'орігамі' }, ['Сузір’я']],
    [{ categories: 'sport', activityAreas: 'chess' }, []],
    [{ q: 'ГАМБ' }, ['Гамбіт']],
    [{ q: 'gambit' }, ['Гамбіт']],
    [{ q: 'шахи' }, ['Гамбіт']],
    [{ q: 'chess' }, ['Гамбіт']],
    [{ q: 'плавання дніпро' }, ['Dnipro Swim School']],
    [{ q: "сузір'я" }, ['Сузір’я']],
    [{ q: 'оріг' }, ['Сузір’я']],
    [{ q: 'шахи плавання' }, []],
    [{ q: "(chess) & !':*\\" }, ['Гамбіт']],
  ])('with %j finds %j', async (query, expectedNames) => {
    await createListedClub();
    await createListedClub({ name: 'Гамбіт', categories: ['education'], activityAreas: ['chess'] });
    await createListedClub({ name: 'Сузір’я', categories: ['other'], activityAreas: ['Орігамі'] });

    expect((await fetchListedNames(query)).sort()).toEqual(expectedNames);
  });

  it('omits clubs outside the box', async () => {
    await createListedClub({ name: 'Kyiv' });
    await createListedClub({ name: 'Lviv', lat: 49.84, lng: 24.03 });

    expect(await fetchListedNames({ bbox: '23.9,49.7,24.2,49.9' })).toEqual(['Lviv']);
  });

  it('finds a club by a box that is its exact position', async () => {
    await createListedClub();

    expect(await fetchListings({ bbox: '30.523,50.45,30.523,50.45' })).toHaveLength(1);
  });
});

it.each([
  'maxPriceMinor=100',
  'minPriceMinor=0',
  'minPriceMinor=2&maxPriceMinor=1&priceUnit=month',
  'lat=50',
  'lat=91&lng=30',
  'bbox=1,2,3',
  'bbox=,,,',
  'bbox=31,50,30,51',
  'age=99999999999',
  'weekdays=8',
  'categories=unknown',
  'cursor=ordered_NaN_1',
  'q=%00',
])('returns 422 for %s', async (queryString) => {
  const response = await requestAnonymously().get(`/clubs?${queryString}`);

  expect(response.status).toBe(422);
});
