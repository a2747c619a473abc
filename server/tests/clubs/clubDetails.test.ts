import { describe, expect, it } from 'vitest';

import {
  addCoach,
  createClub,
  createGroup,
  createMembership,
  createPassType,
  createUser,
} from '../support/factories.js';
import { requestAnonymously, requestAs } from '../support/testServer.js';

function getClub(club, user = undefined) {
  return (user ? requestAs(user) : requestAnonymously()).get(`/clubs/${club.id}`);
}

describe('GET /clubs/:id', () => {
  it('returns groups with ordered slots and current pass types', async () => {
    const group = await createGroup({
      slots: [
        { weekday: 3, startTime: '18:00' },
        { weekday: 1, startTime: '17:00' },
      ],
    });
    await createPassType(group);
    await createPassType(group, { archivedAt: new Date() });

    const { body } = await getClub(group.club);

    expect(body.groups).toMatchObject([
      {
        name: 'Dolphins',
        slots: [{ weekday: 1, startTime: '17:00', durationMin: 60 }, { weekday: 3 }],
        passTypes: [{ name: '4-visit pass', visits: 4, validDays: 30, priceMinor: 70_000 }],
      },
    ]);
  });

  it('omits archived groups', async () => {
    const { club } = await createGroup({ archivedAt: new Date() });

    expect((await getClub(club)).body.groups).toEqual([]);
  });

  it('subtracts only active memberships from the capacity', async () => {
    const group = await createGroup({ capacity: 5 });
    for (const status of ['active', 'paused', 'left']) await createMembership({ group, status });

    expect((await getClub(group.club)).body.groups[0].remainingCapacity).toBe(4);
  });

  it('lists the owner before the other coaches', async () => {
    const club = await createClub();
    const coach = await addCoach(club);

    expect((await getClub(club)).body.coaches).toEqual([
      { userId: club.owner.id, displayName: 'Olena Koval', photoUrl: null, role: 'owner' },
      { userId: coach.id, displayName: 'Andrii Bondar', photoUrl: null, role: 'coach' },
    ]);
  });

  it.each([
    ['active', 'UA213223130000026007233566001'],
    ['paused', 'UA213223130000026007233566001'],
    ['left', undefined],
  ])('returns to a guardian with status=%s paymentDetails=%s', async (status, expected) => {
    const { club, guardian } = await createMembership({ status });

    expect((await getClub(club, guardian)).body.paymentDetails).toBe(expected);
  });

  it('omits paymentDetails for a member of another club', async () => {
    const { guardian } = await createMembership();

    expect((await getClub(await createClub(), guardian)).body).not.toHaveProperty('paymentDetails');
  });

  it('omits paymentDetails for an anonymous caller', async () => {
    expect((await getClub(await createClub())).body).not.toHaveProperty('paymentDetails');
  });

  it('returns 404 for an unpublished club to an unrelated user', async () => {
    const club = await createClub({ published: false });

    expect((await getClub(club, await createUser())).status).toBe(404);
  });

  it('returns an unpublished club to its member', async () => {
    const club = await createClub({ published: false });
    const { guardian } = await createMembership({ club });

    expect((await getClub(club, guardian)).status).toBe(200);
  });
});

describe('GET /me/clubs', () => {
  it('lists the clubs of the caller by name, with role and counts', async () => {
    const { club } = await createMembership();
    const coach = await addCoach(club);
    await createClub({ owner: coach, name: 'Aqua' });
    await createClub({ name: 'Unrelated' });

    const { body } = await requestAs(coach).get('/me/clubs');

    expect(body.items).toMatchObject([
      { name: 'Aqua', coachRole: 'owner', groupCount: 0, completion: { requiredSteps: ['group'] } },
      { name: 'Dnipro Swim School', coachRole: 'coach', groupCount: 1, activeMemberCount: 1 },
    ]);
  });
});
