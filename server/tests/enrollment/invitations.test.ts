import { describe, expect, it } from 'vitest';

import { invitations } from '../../src/models/invitations.js';
import { createInvitation } from '../support/enrollmentFactories.js';
import {
  addCoach,
  addGuardian,
  createClub,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { requestAs, testServer } from '../support/testServer.js';

async function createCoachInvitation() {
  const club = await createClub();
  return { ...(await createInvitation(club.owner, 'coach', club)), club };
}

async function acceptInvitation(code, user = undefined) {
  return requestAs(user ?? (await createUser()))
    .post('/invitations/accept')
    .send({ code });
}

function transferClub(club, newOwner) {
  return requestAs(club.owner).put(`/clubs/${club.id}/owner`).send({ userId: newOwner.id });
}

describe('an invitation code', () => {
  it('has three segments of four characters', async () => {
    const { code } = await createCoachInvitation();

    expect(code).toMatch(/^\w{4}-\w{4}-\w{4}$/);
  });

  it('is stored only as a hash', async () => {
    const { code } = await createCoachInvitation();

    expect(JSON.stringify(await listRows(invitations))).not.toMatch(
      new RegExp(code.replaceAll('-', '-?')),
    );
  });

  it('ignores letter case, spaces and dashes', async () => {
    const { code } = await createCoachInvitation();

    const response = await acceptInvitation(
      ` ${code.toLowerCase().replace('-', ' ').replace('-', '—')}`,
    );

    expect(response.status).toBe(204);
  });

  it('admits one of five parallel users', async () => {
    const { code } = await createCoachInvitation();

    const responses = await Promise.all(Array.from({ length: 5 }, () => acceptInvitation(code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 422, 422, 422, 422]);
  });

  it('expires after 14 days', async () => {
    const { code } = await createCoachInvitation();
    testServer.context.clock.setNow('2027-03-24T10:00:00Z');

    expect((await acceptInvitation(code)).body.code).toBe('invitation_invalid');
  });

  it('stops working when it is revoked', async () => {
    const { id, code, club } = await createCoachInvitation();

    await requestAs(club.owner).delete(`/invitations/${id}`);

    expect((await acceptInvitation(code)).body.code).toBe('invitation_invalid');
  });

  it('returns 429 after 30 attempts, even when it is valid', async () => {
    const { code } = await createCoachInvitation();
    const user = await createUser();
    await Promise.all(
      Array.from({ length: 30 }, () => requestAs(user).get('/invitations/preview?code=MISTYPED')),
    );

    expect((await acceptInvitation(code, user)).status).toBe(429);
  });

  it('stays usable after a refused attempt', async () => {
    const { code, club } = await createCoachInvitation();

    expect((await acceptInvitation(code, club.owner)).body.code).toBe('already_coach');
    expect((await acceptInvitation(code)).status).toBe(204);
  });
});

describe('coaches', () => {
  it('gain access and the coach role from an invitation', async () => {
    const { code, club } = await createCoachInvitation();
    const user = await createUser({ roles: ['parent'] });

    await acceptInvitation(code, user);

    const { body } = await requestAs(user).get(`/clubs/${club.id}/coaches`);
    expect(body.items).toMatchObject([{ role: 'owner' }, { userId: user.id, role: 'coach' }]);
    expect((await requestAs(user).get('/me')).body.roles).toEqual(['parent', 'coach']);
  });

  it('are refused after removal while their token is valid', async () => {
    const club = await createClub();
    const coach = await addCoach(club);
    const coachClient = requestAs(coach);

    await requestAs(club.owner).delete(`/clubs/${club.id}/coaches/${coach.id}`);

    expect((await coachClient.get(`/clubs/${club.id}/applications`)).status).toBe(403);
  });

  it('can leave a club that they do not own', async () => {
    const club = await createClub();
    const coach = await addCoach(club);

    expect((await requestAs(coach).delete(`/clubs/${club.id}/coaches/${coach.id}`)).status).toBe(
      204,
    );
  });

  it('cannot leave a club that they own', async () => {
    const { id, owner } = await createClub();

    expect((await requestAs(owner).delete(`/clubs/${id}/coaches/${owner.id}`)).body.code).toBe(
      'club_owner_required',
    );
  });
});

describe('transferring a club', () => {
  it('swaps the roles of the owner and the coach', async () => {
    const club = await createClub();
    const coach = await addCoach(club);

    const { body } = await transferClub(club, coach);

    expect(body.items).toMatchObject([
      { userId: coach.id, role: 'owner' },
      { userId: club.owner.id, role: 'coach' },
    ]);
  });

  it('succeeds once for two parallel requests', async () => {
    const club = await createClub();
    const coaches = [await addCoach(club), await addCoach(club)];

    const responses = await Promise.all(coaches.map((coach) => transferClub(club, coach)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
  });

  it('invalidates the previous owner’s coach invitations', async () => {
    const { code, club } = await createCoachInvitation();

    await transferClub(club, await addCoach(club));

    expect((await acceptInvitation(code)).body.code).toBe('invitation_invalid');
  });

  it('returns 422 for a user who is not a coach of the club', async () => {
    expect((await transferClub(await createClub(), await createUser())).body.code).toBe(
      'new_owner_not_coach',
    );
  });
});

describe('guardians', () => {
  it('see the child’s memberships after accepting an invitation', async () => {
    const { id, guardian, participant } = await createMembership();
    const { code } = await createInvitation(guardian, 'guardian', participant);
    const user = await createUser();

    await acceptInvitation(code, user);

    expect((await requestAs(user).get('/me/memberships')).body.items).toMatchObject([{ id }]);
  });

  it('are refused after removal while their token is valid', async () => {
    const { id, guardian, participant } = await createMembership();
    const secondGuardian = await addGuardian(participant);
    const secondGuardianClient = requestAs(secondGuardian);

    await requestAs(guardian).delete(
      `/participants/${participant.id}/guardians/${secondGuardian.id}`,
    );

    expect((await secondGuardianClient.get(`/memberships/${id}`)).status).toBe(403);
  });

  it('always include the primary guardian', async () => {
    const { id, guardian } = await createParticipant();

    const response = await requestAs(guardian).delete(
      `/participants/${id}/guardians/${guardian.id}`,
    );

    expect(response.body.code).toBe('primary_guardian_required');
  });

  it('are invited by the primary guardian only', async () => {
    const participant = await createParticipant();

    const response = await requestAs(await addGuardian(participant))
      .post('/invitations')
      .send({ kind: 'guardian', targetId: participant.id });

    expect(response.status).toBe(403);
  });
});
