import { describe, expect, it } from 'vitest';

import { invitations } from '../../src/models/invitations.js';
import { participants } from '../../src/models/participants.js';
import { createGuardianInvitation } from '../support/accountFactories.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  addGuardian,
  createCharge,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { collectStatuses, requestAs, testServer } from '../support/testServer.js';

function addParticipant(user, values = {}) {
  return requestAs(user)
    .post('/participants')
    .send({ name: 'Sofia', birthDate: '2016-05-20', ...values });
}

function removeParticipant(participant, user = participant.guardian) {
  return requestAs(user).delete(`/participants/${participant.id}`);
}

describe('creation and editing', () => {
  it.each([
    ['2016-03-10', 11],
    ['2016-03-11', 10],
  ])('returns for birthDate=%s age=%i', async (birthDate, expectedAge) => {
    const response = await addParticipant(await createUser(), { birthDate }).expect(201);

    expect(response.body.age).toBe(expectedAge);
  });

  it.each(['2027-03-11', '2016-02-30'])('returns 422 for birthDate=%s', async (birthDate) => {
    const response = await addParticipant(await createUser(), { birthDate }).expect(422);

    expect(Object.keys(response.body.fieldErrors)).toEqual(['birthDate']);
  });

  it('creates one own participant from parallel requests', async () => {
    const user = await createUser();

    expect(await collectStatuses(3, () => addParticipant(user, { isSelf: true }))).toEqual([
      201, 422, 422,
    ]);
  });

  it.each([
    [{ name: 'Sofiia' }, { name: 'Sofiia', birthDate: '2016-05-20' }],
    [{ birthDate: '2015-01-02' }, { name: 'Sofia Melnyk', birthDate: '2015-01-02' }],
    [{}, { name: 'Sofia Melnyk', birthDate: '2016-05-20' }],
  ])('updates only the fields of %j', async (values, expected) => {
    const { id, guardian } = await createParticipant();

    const response = await requestAs(guardian).patch(`/participants/${id}`).send(values);

    expect(response.body).toMatchObject(expected);
  });
});

describe('list', () => {
  it('has the caller first, then only their children from the eldest', async () => {
    const guardian = await createUser();
    await createParticipant({ guardian, name: 'Marko', birthDate: '2019-09-02' });
    await createParticipant({ guardian, name: 'Sofia', birthDate: '2016-05-20' });
    await createParticipant({ guardian, name: 'Iryna', birthDate: null, isSelf: true });
    await createParticipant({ name: 'Danylo' });

    const { body } = await requestAs(guardian).get('/participants');

    expect(body.items.map(({ name }) => name)).toEqual(['Iryna', 'Sofia', 'Marko']);
  });

  it('has isSelf=false for the guardian of a student with an own account', async () => {
    const parent = await addGuardian(await createParticipant({ isSelf: true }));

    const { body } = await requestAs(parent).get('/participants');

    expect(body.items).toMatchObject([{ isSelf: false }]);
  });
});

describe('removal', () => {
  it('deletes a child without club records', async () => {
    await removeParticipant(await createParticipant()).expect(204);

    expect(await listRows(participants)).toEqual([]);
  });

  it('transfers an enrolled child to the other guardian', async () => {
    const { participant, guardian } = await createMembership();
    const otherGuardian = await addGuardian(participant);

    await removeParticipant(participant).expect(204);

    expect((await requestAs(guardian).get('/participants')).body.items).toEqual([]);
    expect((await requestAs(otherGuardian).get('/participants')).body.items).toMatchObject([
      { ownerUserId: otherGuardian.id },
    ]);
  });

  it('revokes the invitations that the unlinked guardian created', async () => {
    const participant = await createParticipant();
    await addGuardian(participant);
    await createGuardianInvitation(participant);

    await removeParticipant(participant);

    expect(await testServer.context.database.$count(invitations)).toBe(0);
  });

  it('keeps one guardian of an enrolled child when both remove it in parallel', async () => {
    const { participant, guardian } = await createMembership();
    const guardians = [guardian, await addGuardian(participant)];

    expect(
      await collectStatuses(2, (index) => removeParticipant(participant, guardians[index])),
    ).toEqual([204, 422]);
  });

  it('erases a former member and keeps an anonymous record for the club', async () => {
    const { participant, guardian } = await createMembership({ status: 'left' });

    await removeParticipant(participant).expect(204);

    expect((await requestAs(guardian).get('/participants')).body.items).toEqual([]);
    expect(await listRows(participants)).toMatchObject([
      { name: '', birthDate: null, ownerUserId: null },
    ]);
  });

  it.each(['active', 'paused'])('returns 422 with a membership that is %s', async (status) => {
    const { participant } = await createMembership({ status });

    expect((await removeParticipant(participant).expect(422)).body.code).toBe(
      'participant_enrolled',
    );
  });

  it('returns 422 with an unpaid charge', async () => {
    const membership = await createMembership({ status: 'left' });
    await createCharge(membership);

    expect((await removeParticipant(membership.participant).expect(422)).body.code).toBe(
      'participant_charges_unpaid',
    );
  });

  it('returns 422 with a pending application', async () => {
    const { participant } = await createApplication();

    expect((await removeParticipant(participant).expect(422)).body.code).toBe(
      'participant_application_pending',
    );
  });

  it('returns 422 for the own participant', async () => {
    const participant = await createParticipant({ isSelf: true });

    expect((await removeParticipant(participant).expect(422)).body.code).toBe(
      'self_participant_not_removable',
    );
  });
});
