import { describe, expect, it } from 'vitest';

import {
  archiveGroup,
  MONDAY_SLOT,
  patchClub,
  patchGroup,
  postGroup,
} from '../support/clubFactories.js';
import { fetchListings } from '../support/discoverFactories.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { createClub, createGroup, createMembership } from '../support/factories.js';
import { readInbox } from '../support/notificationFactories.js';
import { createPlaces } from '../support/placeFactories.js';
import { createScheduledGroup, readGroupSessions } from '../support/scheduleFactories.js';

describe('sessions', () => {
  it('generates sessions for a new group', async () => {
    const { body: group } = await postGroup(await createClub());

    expect(await readGroupSessions(group)).toHaveLength(12);
  });

  it.each([
    ['with its id', (slot) => slot.id],
    ['without an id', () => undefined],
  ])('updates sessions in place for a slot sent %s', async (_description, getSlotId) => {
    const group = await createScheduledGroup();

    await patchGroup(group, {
      slots: [{ ...MONDAY_SLOT, id: getSlotId(group.slots[0]), startTime: '18:00' }],
    });

    expect((await readGroupSessions(group))[0]).toMatchObject({
      id: group.sessions[0].id,
      startsAt: new Date('2027-03-15T16:00:00Z'),
    });
  });

  it('returns 422 for the slot id of another group', async () => {
    const { slots } = await createGroup({ slots: [MONDAY_SLOT] });

    const response = await patchGroup(await createGroup(), { slots });

    expect(response.body.code).toBe('slot_outdated');
  });

  it('removes the future sessions of an archived group', async () => {
    const group = await createScheduledGroup();

    await archiveGroup(group);

    expect(await readGroupSessions(group)).toEqual([]);
  });

  it('keeps the wall-clock time when a new address changes the time zone', async () => {
    const point = { lat: 52.23, lng: 21.01 };
    await createPlaces([
      { ...point, placeType: 'city', name: 'Варшава', timeZone: 'Europe/Warsaw' },
    ]);
    const group = await createScheduledGroup();

    await patchClub(group.club, point);

    expect((await readGroupSessions(group))[0].startsAt).toEqual(new Date('2027-03-15T16:00:00Z'));
  });
});

describe('notifications', () => {
  it.each([
    ['18:00', [{ type: 'group_schedule_changed' }]],
    ['17:00', []],
  ])('notifies members only of a changed slot (startTime=%s)', async (startTime, expected) => {
    const group = await createScheduledGroup();
    const { guardian } = await createMembership({ group });

    await patchGroup(group, { slots: [{ ...MONDAY_SLOT, startTime }] });

    expect(await readInbox(guardian)).toMatchObject(expected);
  });

  it('reports a vacancy when the capacity of a full group increases', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });
    await createApplication({ group });

    await patchGroup(group, { capacity: 2 });

    expect(await readInbox(group.club.owner)).toMatchObject([{ type: 'vacancy_opened' }]);
  });
});

describe('Discover', () => {
  it('lists a tutor who publishes only an individual offer', async () => {
    const club = await createClub({ published: false });
    await postGroup(club, { groupType: 'individual', priceMinor: 50_000 });

    await patchClub(club, { published: true });

    expect(await fetchListings()).toMatchObject([{ id: club.id, lowestPriceMinor: 50_000 }]);
  });

  it('omits a club after its last group is archived', async () => {
    const club = await createClub();
    const { body: group } = await postGroup(club);

    await archiveGroup({ ...group, club });

    expect(await fetchListings()).toEqual([]);
  });
});
