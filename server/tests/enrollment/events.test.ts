import { describe, expect, it } from 'vitest';

import {
  createApplication,
  createInvitation,
  patchMembership,
  SIGNATURE_INPUT,
} from '../support/enrollmentFactories.js';
import {
  createGroup,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { deliverNotifications } from '../support/notificationFactories.js';
import { requestAs, TODAY } from '../support/testServer.js';

async function listRecipientIds(eventType) {
  const messages = await deliverNotifications();
  return messages.filter(({ type }) => type === eventType).map(({ userId }) => userId);
}

async function createFullGroupWithWaitlist() {
  const group = await createGroup({ capacity: 1 });
  const membership = await createMembership({ group });
  return { club: group.club, membership, application: await createApplication({ group }) };
}

describe('application events', () => {
  it('notifies the coach of a new application', async () => {
    const group = await createGroup();
    const { id: participantId, guardian } = await createParticipant();

    await requestAs(guardian)
      .post('/applications')
      .send({ ...SIGNATURE_INPUT, groupId: group.id, participantId, desiredStart: TODAY });

    expect(await listRecipientIds('application_received')).toEqual([group.club.owner.id]);
  });

  it.each([
    ['application_accepted', { status: 'accepted' }],
    ['application_rejected', { status: 'rejected', rejectReason: 'Too young' }],
  ])('sends %s to the guardian', async (eventType, body) => {
    const { id, club, guardian } = await createApplication();

    await requestAs(club.owner).patch(`/applications/${id}`).send(body);

    expect(await listRecipientIds(eventType)).toEqual([guardian.id]);
  });

  it('sends nothing when the acceptance is refused', async () => {
    const { club, application } = await createFullGroupWithWaitlist();

    await requestAs(club.owner)
      .patch(`/applications/${application.id}`)
      .send({ status: 'accepted' })
      .expect(422);

    expect(await deliverNotifications()).toEqual([]);
  });
});

describe('membership events', () => {
  it.each(['paused', 'left'])('reports a vacancy when the status becomes %s', async (status) => {
    const { club, membership } = await createFullGroupWithWaitlist();

    await patchMembership(membership, { status }).expect(200);

    expect(await listRecipientIds('vacancy_opened')).toEqual([club.owner.id]);
  });

  it('reports a vacancy after a transfer', async () => {
    const { club, membership } = await createFullGroupWithWaitlist();

    await patchMembership(membership, { groupId: (await createGroup({ club })).id }).expect(200);

    expect(await listRecipientIds('vacancy_opened')).toEqual([club.owner.id]);
  });

  it('reports no vacancy in a group without a waitlist', async () => {
    await patchMembership(await createMembership(), { status: 'paused' }).expect(200);

    expect(await deliverNotifications()).toEqual([]);
  });

  it('notifies the coach when a guardian ends a membership', async () => {
    const membership = await createMembership();

    await patchMembership(membership, { status: 'left' }, membership.guardian).expect(200);

    expect(await listRecipientIds('member_left')).toEqual([membership.club.owner.id]);
  });

  it('notifies the coach when a guardian claims a student', async () => {
    const participant = await createParticipant({ guardian: null });
    const membership = await createMembership({ participant });
    const { code } = await createInvitation(membership.club.owner, 'student', membership);

    await requestAs(await createUser())
      .post('/invitations/accept')
      .send({ code, claim: SIGNATURE_INPUT });

    expect(await listRecipientIds('student_claimed')).toEqual([membership.club.owner.id]);
  });
});
