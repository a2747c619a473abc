import { describe, expect, it } from 'vitest';

import { applications } from '../../src/models/applications.js';
import { enteredContacts } from '../../src/models/enteredContacts.js';
import { individualLessons } from '../../src/models/lessons.js';
import { memberships } from '../../src/models/memberships.js';
import { participants } from '../../src/models/participants.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  addCoach,
  addGuardian,
  createClub,
  createMembership,
  createParticipant,
  createUser,
} from '../support/factories.js';
import { deliverNotifications, readInbox } from '../support/notificationFactories.js';
import {
  createFamilyWithHistory,
  findStoredValues,
  PERSONAL_VALUES,
} from '../support/privacyFactories.js';
import { listRows } from '../support/tables.js';
import { listUploadedFiles, requestAs, testServer } from '../support/testServer.js';

function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}

async function listStatuses(table) {
  return (await listRows(table)).map(({ status }) => status).sort();
}

describe('DELETE /me', () => {
  it('leaves no personal value in any table or in the upload directory', async () => {
    const { parent } = await createFamilyWithHistory();
    const values = { ...PERSONAL_VALUES, userId: parent.id };
    expect(Object.keys(await findStoredValues(values)).sort()).toEqual(Object.keys(values).sort());
    expect(await listUploadedFiles()).not.toEqual([]);

    await deleteAccount(parent);

    expect(await findStoredValues(values)).toEqual({});
    expect(await listUploadedFiles()).toEqual([]);
  });

  it("anonymizes the coach's notifications and drops the queued mail", async () => {
    const { parent, club } = await createFamilyWithHistory();
    testServer.context.mailer.sentMessages.length = 0;

    await deleteAccount(parent);

    const inbox = await readInbox(club.owner);
    await deliverNotifications();
    expect(inbox[0]).toMatchObject({
      type: 'member_left',
      subtitle: 'Deleted student · Dnipro Swim School',
    });
    const inboxJson = JSON.stringify(inbox);
    expect(Object.values(PERSONAL_VALUES).filter((value) => inboxJson.includes(value))).toEqual([]);
    expect(testServer.context.mailer.sentMessages).toEqual([]);
  });

  it('ends memberships, withdraws applications and cancels planned lessons', async () => {
    await deleteAccount((await createFamilyWithHistory()).parent);

    expect(await listStatuses(memberships)).toEqual(['left']);
    expect(await listStatuses(applications)).toEqual(['rejected', 'withdrawn']);
    expect(await listStatuses(individualLessons)).toEqual(['cancelled', 'cancelled']);
  });

  it("keeps the club's finance totals of a family with unpaid charges", async () => {
    const { parent, club } = await createFamilyWithHistory();
    const getFinance = () => requestAs(club.owner).get(`/clubs/${club.id}/finance`).expect(200);
    const { text } = await getFinance();

    await deleteAccount(parent);

    expect((await getFinance()).text).toBe(
      text.replaceAll(PERSONAL_VALUES.childName, 'Deleted student'),
    );
  });

  it('revokes the access token', async () => {
    const user = await createUser();

    await deleteAccount(user);

    expect((await requestAs(user).get('/me')).status).toBe(401);
  });

  it('returns 422 and erases nothing while the user owns a club', async () => {
    const { owner } = await createClub();
    await createParticipant({ guardian: owner });

    const response = await requestAs(owner).delete('/me').expect(422);

    expect(response.body.code).toBe('account_owns_club');
    expect(await listRows(participants)).toMatchObject([{ name: 'Sofia Melnyk' }]);
  });

  it("erases a former owner from a transferred club's records", async () => {
    const { club } = await createFamilyWithHistory();
    const { id, displayName, email } = club.owner;
    const phone = '+380631234567';
    const newOwner = await addCoach(club);
    await requestAs(club.owner).patch('/me').send({ phone }).expect(200);
    await requestAs(club.owner)
      .patch(`/clubs/${club.id}`)
      .send({ contactPhone: phone })
      .expect(200);
    await requestAs(club.owner).put(`/clubs/${club.id}/owner`).send({ userId: newOwner.id });

    await deleteAccount(club.owner);

    expect(await findStoredValues({ id, displayName, email, phone })).toEqual({});
    expect(await listStatuses(memberships)).toEqual(['active']);
  });

  it("leaves a child with the other guardian, without the user's own texts", async () => {
    const { parent, membership } = await createFamilyWithHistory();
    const otherGuardian = await addGuardian({ id: membership.participantId });

    await deleteAccount(parent);

    expect(await listRows(participants)).toMatchObject([{ ownerUserId: otherGuardian.id }]);
    expect(await listStatuses(memberships)).toEqual(['active']);
    expect(Object.keys(await findStoredValues(PERSONAL_VALUES)).sort()).toEqual([
      'chargeDescription',
      'childBirthDate',
      'childName',
      'lessonCancelReason',
      'progressNote',
      'rejectReason',
      'studentHash',
    ]);
  });

  it('erases a child whose two guardians delete their accounts in parallel', async () => {
    const { participant, guardian } = await createMembership();
    const otherGuardian = await addGuardian(participant);

    await Promise.all([deleteAccount(guardian), deleteAccount(otherGuardian)]);

    expect(await listRows(participants)).toMatchObject([{ name: '', birthDate: null }]);
  });

  it("erases the user's own participant although it has another guardian", async () => {
    const participant = await createParticipant({ isSelf: true });
    await addGuardian(participant);

    await deleteAccount(participant.guardian);

    expect(await listRows(participants)).toEqual([]);
  });

  it('leaves nothing of a child that was removed from the profile earlier', async () => {
    const values = { note: 'Allergic to chlorine', rejectReason: 'Too young' };
    const { guardian, participant } = await createApplication({ ...values, status: 'rejected' });
    await requestAs(guardian).delete(`/participants/${participant.id}`).expect(204);

    await deleteAccount(guardian);

    const { name, birthDate } = participant;
    expect(await findStoredValues({ ...values, name, birthDate })).toEqual({});
  });

  it.each([
    { emailVerifiedAt: new Date(0), expectedCount: 0 },
    { emailVerifiedAt: null, expectedCount: 1 },
  ])(
    "leaves $expectedCount entered contacts that have the user's e-mail with emailVerifiedAt=$emailVerifiedAt",
    async ({ emailVerifiedAt, expectedCount }) => {
      const user = await createUser({ emailVerifiedAt });
      await createMembership({
        participant: await createParticipant({ guardian: null }),
        enteredContact: { guardianEmail: user.email },
      });

      await deleteAccount(user);

      expect(await listRows(enteredContacts)).toHaveLength(expectedCount);
    },
  );
});

describe('an erased student', () => {
  it.each([
    ['en', 'Deleted student'],
    ['uk', 'Видалений учень'],
  ])('is named in the language %s', async (language, participantName) => {
    const { id, guardian, club } = await createMembership();
    await deleteAccount(guardian);

    const response = await requestAs(club.owner)
      .get(`/memberships/${id}`)
      .set('Accept-Language', language);

    expect(response.body).toMatchObject({
      participantName,
      canResume: false,
      unclaimedStudent: null,
    });
  });

  it('cannot be invited, edited, resumed or enrolled', async () => {
    const { id, clubId, groupId, participantId, guardian, club } = await createMembership();
    await deleteAccount(guardian);
    const coach = requestAs(club.owner);

    const responses = [
      await coach.post('/invitations').send({ kind: 'student', targetId: id }),
      await coach.put(`/memberships/${id}/participant`).send({ name: 'Sofia' }),
      await coach.patch(`/memberships/${id}`).send({ status: 'active' }),
      await coach.post('/memberships').send({ clubId, groupId, participantId }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('student_removed'));
  });

  it("does not affect a user's text that resembles its serialized name", async () => {
    const displayName = '"participantName":""';

    const response = await requestAs(await createUser({ displayName })).get('/me');

    expect(response.body.displayName).toBe(displayName);
  });
});

describe('GET /me/deletion-preview', () => {
  it('lists the owned clubs and the outcome for each child', async () => {
    const club = await createClub();
    const guardian = club.owner;
    await addCoach(club);
    await addCoach(await createClub(), guardian);
    await createMembership({ participant: await createParticipant({ guardian, name: 'Anna' }) });
    await addGuardian(await createParticipant({ guardian, name: 'Bohdan' }));

    const response = await requestAs(guardian).get('/me/deletion-preview');

    expect(response.body).toMatchObject({
      ownedClubs: [{ id: club.id, otherCoachCount: 1 }],
      participants: [
        { name: 'Anna', isErased: true, currentMembershipCount: 1 },
        { name: 'Bohdan', isErased: false, currentMembershipCount: 0 },
      ],
    });
  });
});

describe('the schema', () => {
  it('indexes every foreign key, so that a deletion scans no table', async () => {
    const { rows } = await testServer.context.pool.query(
      `select conname from pg_constraint where contype = 'f' and not exists (
        select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
          and coalesce(pg_get_expr(indpred, indrelid) like '%IS NOT NULL)', true))`,
    );

    expect(rows).toEqual([]);
  });
});
