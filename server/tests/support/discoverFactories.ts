import { randomUUID } from 'node:crypto';

import { createClub, createGroup, createUser } from './factories.js';
import { requestAnonymously, testServer } from './testServer.js';
import { clubs } from '../../src/models/clubs.js';
import { groups } from '../../src/models/groups.js';
import { refreshClubListings } from '../../src/services/discover/clubListings.js';

/** Creates a club with one group for each item of `groups`, and refreshes its listing. */
export async function createListedClub({ groups: groupValues = [{}], ...values } = {}) {
  const club = await createClub(values);
  for (const group of groupValues) await createGroup({ club, ...group });
  await refreshClubListings(testServer.context, [club.id]);
  return club;
}

/** The batched form of `createListedClub`, without slots. `getValues` receives the club's index. */
export async function createListedClubs(clubCount, getValues) {
  const { database, clock } = testServer.context;
  const createdAt = clock.getNow();
  const owner = await createUser();
  const clubRows = Array.from({ length: clubCount }, (_item, index) => ({
    id: randomUUID(),
    ownerUserId: owner.id,
    name: `Club ${index}`,
    published: true,
    createdAt,
    updatedAt: createdAt,
    groups: [{}],
    ...getValues(index),
  }));
  const groupDefaults = {
    name: 'Group',
    ageMin: 6,
    ageMax: 12,
    priceMinor: 100_000,
    priceUnit: 'month',
    createdAt,
  };
  await database.insert(clubs).values(clubRows);
  await database
    .insert(groups)
    .values(
      clubRows.flatMap((club) =>
        club.groups.map((group) => ({ ...groupDefaults, clubId: club.id, ...group })),
      ),
    );
  await refreshClubListings(
    testServer.context,
    clubRows.map((club) => club.id),
  );
}

export async function fetchListings(query = {}) {
  const response = await requestAnonymously().get('/clubs').query(query).expect(200);
  return response.body.items;
}

export async function fetchListedNames(query = {}) {
  return (await fetchListings(query)).map((club) => club.name);
}
