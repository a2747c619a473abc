import { describe, expect, it } from 'vitest';

import { archiveGroup, MONDAY_SLOT, patchGroup, postGroup } from '../support/clubFactories.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { createClub, createGroup, createMembership } from '../support/factories.js';
import { requestAs } from '../support/testServer.js';

function restoreGroup(group) {
  return requestAs(group.club.owner).post(`/groups/${group.id}/restore`);
}

describe('POST /groups', () => {
  it('creates a group with its slots', async () => {
    const response = await postGroup(await createClub());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      groupType: 'group',
      remainingCapacity: 12,
      currency: 'UAH',
      slots: [MONDAY_SLOT],
    });
  });

  it.each([
    ['ageMax', { ageMin: 15 }],
    ['capacity', { capacity: null }],
    ['capacity', { capacity: 2 ** 31 }],
    ['priceMinor', { priceMinor: -1 }],
    ['slots.0.weekday', { slots: [{ ...MONDAY_SLOT, weekday: 8 }] }],
    ['slots.1.startTime', { slots: [MONDAY_SLOT, { ...MONDAY_SLOT, startTime: '17:59' }] }],
  ])('returns 422 with a field error for an invalid %s', async (field, body) => {
    const response = await postGroup(await createClub(), body);

    expect(response.status).toBe(422);
    expect(Object.keys(response.body.fieldErrors)).toEqual([field]);
  });

  it('creates an individual offer without capacity and slots', async () => {
    const response = await postGroup(await createClub(), { groupType: 'individual' });

    expect(response.body).toMatchObject({
      capacity: null,
      remainingCapacity: null,
      priceUnit: 'visit',
      slots: [],
    });
  });

  it('creates one individual offer from parallel requests', async () => {
    const club = await createClub();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postGroup(club, { groupType: 'individual' })),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 422, 422]);
  });
});

describe('PATCH /groups/:id', () => {
  it('keeps the slots when the body has none', async () => {
    const group = await createGroup({ slots: [MONDAY_SLOT] });

    expect((await patchGroup(group, {})).body.slots).toMatchObject([MONDAY_SLOT]);
  });

  it('returns 422 when ageMin exceeds the stored ageMax', async () => {
    const response = await patchGroup(await createGroup({ ageMax: 12 }), { ageMin: 13 });

    expect(response.body.code).toBe('group_age_range_reversed');
  });

  it('returns 422 for a capacity below the active member count', async () => {
    const { group } = await createMembership();
    await createMembership({ group });

    expect((await patchGroup(group, { capacity: 1 })).body.fieldErrors).toEqual({
      capacity: 'Students already in the group: 2',
    });
  });

  it('returns 422 for a new priceUnit while a member has a personal price', async () => {
    const { group } = await createMembership({ personalPriceMinor: 100_000 });

    const response = await patchGroup(group, { priceUnit: 'visit' });

    expect(response.body.code).toBe('group_has_personal_prices');
  });
});

describe('archiving', () => {
  it('archives a group whose members have left', async () => {
    const { group } = await createMembership({ status: 'left' });

    expect((await archiveGroup(group)).body.archived).toBe(true);
  });

  it.each(['active', 'paused'])('returns 422 while a member has status=%s', async (status) => {
    const { group } = await createMembership({ status });

    expect((await archiveGroup(group)).body.code).toBe('group_has_members');
  });

  it('returns 422 while an application is pending', async () => {
    const group = await createGroup();
    await createApplication({ group });

    expect((await archiveGroup(group)).body.code).toBe('group_has_applications');
  });

  it('restores an archived group', async () => {
    const group = await createGroup({ archivedAt: new Date() });

    expect((await restoreGroup(group)).body.archived).toBe(false);
  });

  it('returns 422 when restoring would add a second individual offer', async () => {
    const group = await createGroup({ groupType: 'individual', archivedAt: new Date() });
    await createGroup({ club: group.club, groupType: 'individual' });

    expect((await restoreGroup(group)).body.code).toBe('individual_offer_exists');
  });
});

describe('GET /clubs/:id/groups', () => {
  it('lists active and archived groups with their counts', async () => {
    const { group, club } = await createMembership();
    await createApplication({ group });
    await createGroup({ club, ageMin: 10, archivedAt: new Date() });

    const { body } = await requestAs(club.owner).get(`/clubs/${club.id}/groups`);

    expect(body.items).toMatchObject([
      { archived: false, activeMemberCount: 1, pendingApplicationCount: 1 },
      { archived: true, activeMemberCount: 0, pendingApplicationCount: 0 },
    ]);
  });
});
