import { describe, expect, it } from 'vitest';

import { participants } from '../../src/models/participants.js';
import {
  createApplication,
  createInvitation,
  SIGNATURE_INPUT,
} from '../support/enrollmentFactories.js';
import {
  addCoach,
  createCharge,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { NOW, requestAs } from '../support/testServer.js';

async function createInvitedStudent(values = {}) {
  const participant = await createParticipant({ guardian: null, name: 'Sonia M.', ...values });
  const membership = await createMembership({ participant });
  const { code } = await createInvitation(membership.club.owner, 'student', membership);
  return { membership, code };
}

function claimStudent(user, code, values = {}) {
  return requestAs(user)
    .post('/invitations/accept')
    .send({ code, claim: { ...SIGNATURE_INPUT, ...values } });
}

describe('claiming a coach-added student', () => {
  it('previews the student, the club and its rules', async () => {
    const { code } = await createInvitedStudent();

    const { body } = await requestAs(await createUser())
      .get('/invitations/preview')
      .query({ code });

    expect(body).toEqual({
      kind: 'student',
      inviterName: 'Olena Koval',
      club: {
        id: expect.any(String),
        name: 'Dnipro Swim School',
        rulesVersion: 1,
        rulesText: 'Arrive on time.',
      },
      participant: { name: 'Sonia M.', birthDate: '2016-05-20' },
    });
  });

  it('adds a new child with signed rules', async () => {
    const { code } = await createInvitedStudent();
    const parent = await createUser();

    await claimStudent(parent, code, { name: 'Sofia Melnyk' });

    expect((await requestAs(parent).get('/me/memberships')).body.items).toMatchObject([
      { participantName: 'Sofia Melnyk', rulesSignedAt: NOW },
    ]);
  });

  it('moves the balance to a child already in the profile and leaves no duplicate', async () => {
    const { membership, code } = await createInvitedStudent();
    await createCharge(membership);
    const child = await createParticipant();

    await claimStudent(child.guardian, code, { participantId: child.id });

    const { body } = await requestAs(child.guardian).get(`/memberships/${membership.id}/finance`);
    expect(body.balanceMinor).toBe(-50_000);
    expect(await listRows(participants)).toMatchObject([{ id: child.id }]);
  });

  it('returns 422 when the chosen child is already in the group', async () => {
    const { membership, code } = await createInvitedStudent();
    const { guardian, participantId } = await createMembership({ group: membership.group });

    expect((await claimStudent(guardian, code, { participantId })).body.code).toBe(
      'already_member',
    );
  });

  it('returns 403 for a child of another family', async () => {
    const { code } = await createInvitedStudent();
    const child = await createParticipant();

    expect((await claimStudent(await createUser(), code, { participantId: child.id })).status).toBe(
      403,
    );
  });

  it('asks for a birth date that the coach did not enter', async () => {
    const { code } = await createInvitedStudent({ birthDate: null });

    expect((await claimStudent(await createUser(), code)).body.fieldErrors).toEqual({
      birthDate: 'Fill in this field',
    });
  });

  it('returns 422 without a signature', async () => {
    const { code } = await createInvitedStudent();

    const response = await requestAs(await createUser())
      .post('/invitations/accept')
      .send({ code });

    expect(response.body.code).toBe('rules_not_accepted');
  });

  it('refuses a code that a newer one has replaced', async () => {
    const { membership, code } = await createInvitedStudent();

    await createInvitation(membership.club.owner, 'student', membership);

    expect((await claimStudent(await createUser(), code)).body.code).toBe('invitation_invalid');
  });

  it('refuses a code from a coach who has been removed', async () => {
    const { membership } = await createInvitedStudent();
    const coach = await addCoach(membership.club);
    const { code } = await createInvitation(coach, 'student', membership);

    await requestAs(membership.club.owner).delete(
      `/clubs/${membership.clubId}/coaches/${coach.id}`,
    );

    expect((await claimStudent(coach, code)).body.code).toBe('invitation_invalid');
  });

  it('cannot be offered for a student who has a guardian', async () => {
    const membership = await createMembership();

    const response = await requestAs(membership.club.owner)
      .post('/invitations')
      .send({ kind: 'student', targetId: membership.id });

    expect(response.body.code).toBe('student_has_account');
  });

  it('cannot be offered for a child that its family has removed', async () => {
    const { club, group, guardian, participant } = await createApplication({ status: 'accepted' });
    const membership = await createMembership({ group, participant, status: 'left' });
    await requestAs(guardian).delete(`/participants/${participant.id}`).expect(204);

    const response = await requestAs(club.owner)
      .post('/invitations')
      .send({ kind: 'student', targetId: membership.id });

    expect(response.body.code).toBe('student_removed');
  });
});
