import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { clubPhotos, clubs } from '../../src/models/clubs.js';
import { refreshClubListings } from '../../src/services/discover/clubListings.js';
import { createListedClub, fetchListings } from '../support/discoverFactories.js';
import { insertRow } from '../support/factories.js';
import { NOW, testServer } from '../support/testServer.js';

it('returns the age range of all groups, the lowest price and the distance', async () => {
  const club = await createListedClub({
    groups: [
      { ageMin: 6, ageMax: 10, priceMinor: 140_000 },
      { ageMin: 10, ageMax: 14, priceMinor: 180_000 },
    ],
  });

  expect(await fetchListings({ lat: 50.46, lng: 30.523 })).toEqual([
    {
      id: club.id,
      name: 'Dnipro Swim School',
      categories: ['sport'],
      activityAreas: ['swimming'],
      format: 'group',
      lat: 50.45,
      lng: 30.523,
      photoUrl: null,
      ageMin: 6,
      ageMax: 14,
      lowestPriceMinor: 140_000,
      priceUnit: 'month',
      currency: 'UAH',
      distanceMeters: 1112,
    },
  ]);
});

it('returns no distance without an origin', async () => {
  await createListedClub();

  expect(await fetchListings()).toMatchObject([{ distanceMeters: null }]);
});

it.each([
  ['is unpublished', { published: false }],
  ['has no group', { groups: [] }],
  ['has only an archived group', { groups: [{ archivedAt: new Date(NOW) }] }],
  ['has no location', { lat: null, lng: null }],
])('omits a club that %s', async (_condition, values) => {
  await createListedClub(values);

  expect(await fetchListings()).toEqual([]);
});

it('omits a club once it is unpublished', async () => {
  const club = await createListedClub();
  await testServer.context.database
    .update(clubs)
    .set({ published: false })
    .where(eq(clubs.id, club.id));

  await refreshClubListings(testServer.context, [club.id]);

  expect(await fetchListings()).toEqual([]);
});

it('returns the thumbnail of the first photo', async () => {
  const club = await createListedClub();
  await insertRow(clubPhotos, { clubId: club.id, sortIndex: 1 });
  const cover = await insertRow(clubPhotos, { clubId: club.id, sortIndex: 0 });

  await refreshClubListings(testServer.context, [club.id]);

  const [listing] = await fetchListings();
  expect(listing.photoUrl).toContain(`/uploads/${cover.id}-thumbnail.webp`);
});

it('lists a club once after parallel refreshes', async () => {
  const club = await createListedClub();

  await Promise.all(
    Array.from({ length: 8 }, () => refreshClubListings(testServer.context, [club.id])),
  );

  expect(await fetchListings()).toHaveLength(1);
});
