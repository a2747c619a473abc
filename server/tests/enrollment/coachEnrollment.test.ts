import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { enteredContacts } from '../../src/models/enteredContacts.js';
import { charges } from '../../src/models/finance.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { createGroup, createMembership, createParticipant } from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { NOW, requestAs } from '../support/testServer.js';

function addStudent(group, values = {}) {
  return requestAs(group.club.owner)
    .post('/students')
    .send({ clubId: group.clubId, groupId: group.id, name: 'Іван Бойко', ...values });
}

function addMembership(group, participant) {
  return requestAs(group.club.owner)
    .post('/memberships')
    .send({ clubId: group.clubId, groupId: group.id, participantId: participant.id });
}

function renameStudent(membership) {
  return requestAs(membership.club.owner)
    .put(`/memberships/${membership.id}/participant`)
    .send({ name: 'Sofiia Melnyk' });
}

describe('POST /students', () => {
  it('adds a student by name alone, from today and with unsigned rules', async () => {
    const response = await addStudent(await createGroup());

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      participantName: 'Іван Бойко',
      status: 'active',
      joinDate: '2027-03-10',
      rulesSignedAt: null,
    });
  });

  it('adds a student to individual lessons', async () => {
    const { body } = await addStudent(await createGroup(), { groupId: null });

    expect(body).toMatchObject({ groupId: null, groupName: null });
  });

  it('normalizes the guardian’s contact', async () => {
    await addStudent(await createGroup(), {
      guardianPhone: '067 123 45 67',
      guardianEmail: ' Olha@Example.com',
    });

    expect(await listRows(enteredContacts)).toMatchObject([
      { guardianPhone: '+380671234567', guardianEmail: 'olha@example.com' },
    ]);
  });

  it('charges once when a request with the same id is repeated', async () => {
    const group = await createGroup();
    const values = { id: randomUUID(), firstChargeMinor: 60_000 };

    const responses = await Promise.all([addStudent(group, values), addStudent(group, values)]);

    expect(responses.map(({ body }) => body.id)).toEqual([values.id, values.id]);
    expect(await listRows(charges)).toHaveLength(1);
  });

  it('returns 422 when the group is at capacity', async () => {
    const group = await createGroup({ capacity: 1 });
    await createMembership({ group });

    expect((await addStudent(group)).body.code).toBe('group_full');
  });

  it('returns 422 for a name and birth date that the group already has', async () => {
    const group = await createGroup();
    await addStudent(group);

    expect((await addStudent(group, { name: 'іван бойко' })).body.code).toBe('student_name_taken');
  });

  it('adds a student with the same name and another birth date', async () => {
    const group = await createGroup();
    await addStudent(group, { birthDate: '2015-02-01' });

    expect((await addStudent(group, { birthDate: '2017-08-09' })).status).toBe(201);
  });

  it('returns 422 for a birth date in the future', async () => {
    const response = await addStudent(await createGroup(), { birthDate: '2027-03-11' });

    expect(response.body.fieldErrors).toHaveProperty('birthDate');
  });
});

describe('POST /memberships', () => {
  it('adds a student to a second group under the same signature', async () => {
    const { club, group, participant, signatureId } = await createApplication({
      status: 'accepted',
    });
    await createMembership({ group, participant, signatureId });

    const { body } = await addMembership(await createGroup({ club, name: 'Sharks' }), participant);

    expect(body).toMatchObject({ groupName: 'Sharks', rulesSignedAt: NOW });
  });

  it('returns 403 for a student of another club', async () => {
    const { participant } = await createMembership();

    expect((await addMembership(await createGroup(), participant)).status).toBe(403);
  });
});

describe('PUT /memberships/:id/participant', () => {
  it('corrects the name of a student without an account', async () => {
    const participant = await createParticipant({ guardian: null });

    const { body } = await renameStudent(await createMembership({ participant }));

    expect(body.participantName).toBe('Sofiia Melnyk');
  });

  it('returns 422 for a student who has a guardian', async () => {
    expect((await renameStudent(await createMembership())).body.code).toBe('student_has_account');
  });
});
