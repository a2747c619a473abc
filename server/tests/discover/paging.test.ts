import { expect, it } from 'vitest';

import {
  createListedClub,
  createListedClubs,
  fetchListedNames,
} from '../support/discoverFactories.js';
import { requestAnonymously } from '../support/testServer.js';

const ORIGIN = { lat: 50.4, lng: 30.5 };
const SORT_FIELDS = [
  ['distance', 'distanceMeters'],
  ['price', 'lowestPriceMinor'],
];

async function fetchAllPages(query) {
  const items = [];
  let cursor;
  do {
    const { body } = await requestAnonymously()
      .get('/clubs')
      .query({ ...ORIGIN, ...query, cursor })
      .expect(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}

function countDistinctIds(items) {
  return new Set(items.map((club) => club.id)).size;
}

it('sorts by distance in meters rather than in degrees', async () => {
  await createListedClub({ name: '1.1 km north', lat: 50.41, lng: 30.5 });
  await createListedClub({ name: '0.9 km east', lat: 50.4, lng: 30.513 });

  expect(await fetchListedNames(ORIGIN)).toEqual(['0.9 km east', '1.1 km north']);
});

it('sorts monthly prices before per-visit ones', async () => {
  await createListedClub({
    name: '200 a visit',
    groups: [{ priceMinor: 20_000, priceUnit: 'visit' }],
  });
  await createListedClub({ name: '1500 a month', groups: [{ priceMinor: 150_000 }] });
  await createListedClub({ name: 'Free', groups: [{ priceMinor: 0 }] });

  expect(await fetchListedNames({ sort: 'price' })).toEqual([
    'Free',
    '1500 a month',
    '200 a visit',
  ]);
});

it.each(SORT_FIELDS)(
  'pages 1,000 clubs, 800 at one point, once each with sort=%s',
  async (sort, field) => {
    await createListedClubs(1_000, (index) => ({
      lat: index < 800 ? 50.45 : 50.4 + (index - 800) / 2_000,
      lng: 30.5,
      groups: [0, 1, 1].map((step) => ({ priceMinor: 100_000 + ((index % 3) + step) * 10_000 })),
    }));

    const items = await fetchAllPages({ sort });

    const sortValues = items.map((club) => club[field]);
    expect(items).toHaveLength(1_000);
    expect(countDistinctIds(items)).toBe(1_000);
    expect(sortValues).toEqual(sortValues.toSorted((first, second) => first - second));
  },
);

it.each(['distance', 'price'])(
  'pages matches on both sides of 2,700 other groups with sort=%s',
  async (sort) => {
    await createListedClubs(1_000, (index) => ({
      lat: 50.4 + index / 10_000,
      lng: 30.5,
      groups: [0, 1, 2].map((step) => ({
        priceMinor: index * 100 + step,
        ageMax: step > 0 && (index < 50 || index >= 950) ? 16 : 12,
      })),
    }));

    const items = await fetchAllPages({ sort, age: 15 });

    expect(items).toHaveLength(100);
    expect(countDistinctIds(items)).toBe(100);
  },
);
