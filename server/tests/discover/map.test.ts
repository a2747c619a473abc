import { sumBy } from 'es-toolkit';
import { expect, it } from 'vitest';

import { removeClubListings } from '../../src/services/discover/clubListings.js';
import { createListedClub, createListedClubs } from '../support/discoverFactories.js';
import { requestAnonymously, requestAs, testServer } from '../support/testServer.js';

const KYIV_BOX = '30.2,50.2,30.9,50.6';

async function fetchMap(query = {}) {
  const response = await requestAnonymously()
    .get('/clubs/map')
    .query({ bbox: KYIV_BOX, ...query })
    .expect(200);
  return response.body;
}

function countClubs({ cells }) {
  return sumBy(cells, (cell) => cell.clubCount);
}

/** Every club has two groups, and the first 50 are in the arts. */
function createKyivClubs(clubCount) {
  return createListedClubs(clubCount, (index) => ({
    lat: 50.43 + (index % 25) / 1_000,
    lng: 30.5 + Math.floor(index / 25) / 1_000,
    categories: [index < 50 ? 'arts' : 'sport'],
    groups: [{}, {}],
  }));
}

it('returns one pin for each club in the box', async () => {
  const club = await createListedClub({ groups: [{}, {}] });
  await createListedClub({ lat: 49.84, lng: 24.03 });

  expect(await fetchMap()).toMatchObject({
    pins: [
      {
        id: club.id,
        name: 'Dnipro Swim School',
        activityAreas: ['swimming'],
        lat: 50.45,
        lng: 30.523,
      },
    ],
    cells: [],
  });
});

it('returns pins for 500 clubs', async () => {
  await createKyivClubs(500);

  expect((await fetchMap()).pins).toHaveLength(500);
});

it.each([
  [{}, 600],
  [{ bbox: '-180,-90,180,90' }, 600],
  [{ bbox: '30.49,50.42,30.53,50.46' }, 600],
  [{ categories: 'sport' }, 550],
])('returns cells that count every club once for %j', async (query, expectedCount) => {
  await createKyivClubs(600);

  const clubMap = await fetchMap(query);

  expect(clubMap.pins).toEqual([]);
  expect(countClubs(clubMap)).toBe(expectedCount);
});

it('returns pins when a filter leaves few clubs', async () => {
  await createKyivClubs(600);

  expect((await fetchMap({ categories: 'arts' })).pins).toHaveLength(50);
});

it('stops counting a club that moves out of the box', async () => {
  await createKyivClubs(600);
  const club = await createListedClub();

  await requestAs(club.owner)
    .patch(`/clubs/${club.id}`)
    .send({ address: 'Львів', lat: 49.84, lng: 24.03 })
    .expect(200);

  expect(countClubs(await fetchMap())).toBe(600);
});

it('stops counting a club whose listings are removed', async () => {
  await createKyivClubs(600);
  const club = await createListedClub();

  await removeClubListings(testServer.context, [club.id]);

  expect(countClubs(await fetchMap())).toBe(600);
});

it('returns 422 without a box', async () => {
  const response = await requestAnonymously().get('/clubs/map');

  expect(response.status).toBe(422);
});
