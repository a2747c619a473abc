import { describe, expect, it, vi } from 'vitest';

import { runInTransaction } from '../../src/config/context.js';
import { charges } from '../../src/models/finance.js';
import { progressNotes } from '../../src/models/progressNotes.js';
import { publishEvents } from '../../src/services/notifications/publishEvents.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  addGuardian,
  createCharge,
  createGroup,
  createMembership,
  createParticipant,
  createPass,
  createSession,
  createUser,
  insertRow,
} from '../support/factories.js';
import { patchLesson, scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { deliverNotifications, publishAs } from '../support/notificationFactories.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

function cancelSession(coach, session) {
  return requestAs(coach)
    .patch(`/sessions/${session.id}`)
    .send({ status: 'cancelled', cancelReason: 'Pool closed' })
    .expect(200);
}

describe('schedule events', () => {
  it('sends a cancellation to both guardians by push and e-mail', async () => {
    const { club, group, guardian, participant } = await createMembership();
    const secondGuardian = await addGuardian(participant, await createUser({ language: 'uk' }));

    await cancelSession(club.owner, await createSession(group));

    const messages = await deliverNotifications();
    expect(messages).toHaveLength(2);
    expect(messages.find((message) => message.userId === guardian.id)).toMatchObject({
      title: 'Class cancelled',
      subtitle: 'Dolphins · Dnipro Swim School',
      body: 'Wed 10 March, 17:00.\nPool closed',
    });
    const { sentMessages } = testServer.context.mailer;
    expect(sentMessages).toHaveLength(2);
    expect(sentMessages.find((mail) => mail.to === secondGuardian.email)).toMatchObject({
      subject: 'Заняття скасовано: Dolphins · Dnipro Swim School',
      text: expect.stringContaining('Ср 10 березня, 17:00.\nPool closed'),
    });
  });

  it('sends one message to the guardian of two members of the group', async () => {
    const { club, group, guardian } = await createMembership();
    await createMembership({ group, participant: await createParticipant({ guardian }) });

    await cancelSession(club.owner, await createSession(group));

    expect(await deliverNotifications()).toHaveLength(1);
  });

  it('skips the actor, paused members and other groups', async () => {
    const group = await createGroup();
    const { club } = group;
    await createMembership({
      group,
      participant: await createParticipant({ guardian: club.owner }),
    });
    await createMembership({ group, status: 'paused' });
    await createMembership({ club });

    await cancelSession(club.owner, await createSession(group));

    expect(await deliverNotifications()).toEqual([]);
  });

  it('sends no e-mail to an unverified address', async () => {
    const guardian = await createUser({ emailVerifiedAt: null });
    const { club, group } = await createMembership({
      participant: await createParticipant({ guardian }),
    });

    await cancelSession(club.owner, await createSession(group));

    expect(await deliverNotifications()).toHaveLength(1);
    expect(testServer.context.mailer.sentMessages).toEqual([]);
  });

  it.each([
    [{ schedule: false }, 0, 1],
    [{ urgentEmail: false }, 1, 0],
    [{}, 1, 1],
  ])('applies the preferences %o', async (preferences, pushCount, emailCount) => {
    const { club, group, guardian } = await createMembership();
    await requestAs(guardian).patch('/me/notification-preferences').send(preferences).expect(200);

    await cancelSession(club.owner, await createSession(group));

    expect(await deliverNotifications()).toHaveLength(pushCount);
    expect(testServer.context.mailer.sentMessages).toHaveLength(emailCount);
  });

  it('reports the new and the original time of a moved session', async () => {
    const { club, group } = await createMembership();
    const session = await createSession(group);

    await requestAs(club.owner)
      .patch(`/sessions/${session.id}`)
      .send({ startsAt: '2027-03-11T16:30:00Z' })
      .expect(200);

    expect(await deliverNotifications()).toMatchObject([
      { body: 'New time: Thu 11 March, 18:30.\nOriginally Wed 10 March, 17:00.' },
    ]);
  });

  it('sends one message for a holiday range', async () => {
    const { club, group } = await createMembership();
    await createSession(group, { date: '2027-03-22' });
    await createSession(group, { date: '2027-03-24' });

    await requestAs(club.owner)
      .post(`/clubs/${club.id}/holidays`)
      .send({ startDate: '2027-03-22', endDate: '2027-03-28' })
      .expect(201);

    expect(await deliverNotifications()).toMatchObject([
      { body: 'No classes: 22 March – 28 March.' },
    ]);
    expect(testServer.context.mailer.sentMessages).toHaveLength(1);
  });

  it('quotes the reason of a holiday that cancels only lessons', async () => {
    const lessonPackage = await sellPackage();
    await scheduleLesson(lessonPackage);

    await requestAs(lessonPackage.coach)
      .post(`/clubs/${lessonPackage.club.id}/holidays`)
      .send({ startDate: TODAY, endDate: '2027-03-14', reason: 'Vacation', includesLessons: true })
      .expect(201);

    expect((await deliverNotifications()).at(-1).body).toBe(
      'No classes: 10 March – 14 March.\nVacation',
    );
  });

  it('names the student of a cancelled lesson', async () => {
    const lesson = await scheduleLesson(await sellPackage());

    await patchLesson(lesson, { status: 'cancelled', cancelReason: 'Vacation' }).expect(200);

    expect((await deliverNotifications()).at(-1)).toMatchObject({
      subtitle: 'Sofia Melnyk · Dnipro Swim School',
      body: 'Fri 12 March, 16:00.\nVacation',
    });
  });
});

describe('enrollment events', () => {
  it('quotes the reason of a rejection', async () => {
    const group = await createGroup();
    const { id, guardian } = await createApplication({
      group,
      status: 'rejected',
      rejectReason: 'Too young',
    });

    await publishAs(group.club.owner, { type: 'application_rejected', applicationId: id });

    expect(await deliverNotifications()).toMatchObject([
      { userId: guardian.id, body: 'The club cannot accept this application.\nToo young' },
    ]);
  });

  it.each([
    ['left', 'pending', ['Applications on the waitlist: 1.']],
    ['active', 'pending', []],
    ['left', 'withdrawn', []],
  ])(
    'reports a vacancy for a %s member and a %s application as %j',
    async (memberStatus, applicationStatus, expectedBodies) => {
      const group = await createGroup({ capacity: 1 });
      await createMembership({ group, status: memberStatus });
      await createApplication({ group, status: applicationStatus });

      await publishAs(group.club.owner, { type: 'vacancy_opened', groupId: group.id });

      expect((await deliverNotifications()).map((message) => message.body)).toEqual(expectedBodies);
    },
  );
});

describe('member events', () => {
  it('describes a monthly charge', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership, {
      chargeType: 'monthly',
      description: null,
      billingMonth: '2027-03-01',
      amountMinor: 120_050,
    });

    await publishAs(membership.club.owner, { type: 'charge_created', chargeId: charge.id });

    const [message] = await deliverNotifications();
    expect(message.body).toMatch(/^1\s200,50\s₴, due 10 March\.\n.*March 2027/);
  });

  it('reports the visits left on a pass', async () => {
    const membership = await createMembership();
    const pass = await createPass(membership, { visitsLeft: 1 });

    await publishAs(membership.club.owner, { type: 'pass_visits_low', passId: pass.id });

    expect(await deliverNotifications()).toMatchObject([{ body: 'Visits left: 1.\n4-visit pass' }]);
  });

  it('quotes a progress note without interpolating it', async () => {
    const { id: membershipId, clubId, club } = await createMembership();
    const note = await insertRow(progressNotes, {
      clubId,
      membershipId,
      text: 'Swam {{count}} $t(laps)',
    });

    await publishAs(club.owner, { type: 'progress_note_added', progressNoteId: note.id });

    expect(await deliverNotifications()).toMatchObject([{ body: 'Swam {{count}} $t(laps)' }]);
  });

  it('reports a pass as running out once', async () => {
    const membership = await createMembership();
    const pass = await createPass(membership, { visitsLeft: 1 });

    await publishAs(membership.club.owner, { type: 'pass_visits_low', passId: pass.id });
    await publishAs(membership.club.owner, { type: 'pass_visits_low', passId: pass.id });

    expect(await deliverNotifications()).toHaveLength(1);
  });
});

describe('publishEvents', () => {
  it('queues nothing when the transaction rolls back', async () => {
    const charge = await createCharge(await createMembership());

    const transaction = runInTransaction(testServer.context, async (context) => {
      await publishEvents(context, [{ type: 'charge_created', chargeId: charge.id }]);
      throw new Error('Rollback');
    });

    await expect(transaction).rejects.toThrow('Rollback');
    expect(await deliverNotifications()).toEqual([]);
  });

  it.each([
    [0, 0],
    [1, 5],
    [1_000, 5],
  ])('publishes %i events in %i queries', async (eventCount, expectedQueryCount) => {
    const { database, pool } = testServer.context;
    const { id, sequenceNumber, ...chargeValues } = await createCharge(await createMembership());
    const rows = await database
      .insert(charges)
      .values(Array(eventCount + 1).fill(chargeValues))
      .returning();
    const querySpy = vi.spyOn(pool, 'query').mockClear();

    await publishEvents(
      testServer.context,
      rows.slice(1).map((charge) => ({ type: 'charge_created', chargeId: charge.id })),
    );

    expect(querySpy).toHaveBeenCalledTimes(expectedQueryCount);
    querySpy.mockRestore();
  });
});
