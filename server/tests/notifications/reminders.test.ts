import { describe, expect, it } from 'vitest';

import { publishEvents } from '../../src/services/notifications/publishEvents.js';
import { reminderJob } from '../../src/workers/reminderJob.js';
import {
  createCharge,
  createClub,
  createMembership,
  createParticipant,
  createPass,
} from '../support/factories.js';
import {
  createPendingPaymentNotice,
  deliverNotifications,
} from '../support/notificationFactories.js';
import { NOW, requestAs, testServer } from '../support/testServer.js';

/** Runs the job and the delivery at `instant`, and returns the types of all messages so far. */
async function runJobAt(instant) {
  testServer.context.clock.setNow(instant);
  await reminderJob.run(testServer.context);
  return (await deliverNotifications()).map((message) => message.type);
}

describe('reminder job', () => {
  it('reminds once before and once after the due date', async () => {
    await createCharge(await createMembership(), { dueDate: '2027-03-11' });

    for (const day of [9, 10, 10, 11, 12]) await runJobAt(new Date(Date.UTC(2027, 2, day, 10)));

    expect(await runJobAt('2027-03-13T10:00:00Z')).toEqual([
      'charge_due_tomorrow',
      'charge_overdue',
    ]);
  });

  it('queues one reminder from two concurrent runs', async () => {
    await createCharge(await createMembership(), { dueDate: '2027-03-07' });

    await Promise.all([reminderJob.run(testServer.context), reminderJob.run(testServer.context)]);

    expect(await deliverNotifications()).toHaveLength(1);
  });

  it("waits until 09:00 in the club's time zone", async () => {
    const club = await createClub({ timeZone: 'America/New_York' });
    await createCharge(await createMembership({ club }), { dueDate: '2027-03-11' });

    expect(await runJobAt('2027-03-10T13:59:00Z')).toEqual([]);
    expect(await runJobAt('2027-03-10T14:00:00Z')).toEqual(['charge_due_tomorrow']);
  });

  it('skips paid, cancelled and long overdue charges', async () => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-11', status: 'paid', paidMinor: 50_000 });
    await createCharge(membership, { dueDate: '2027-03-09', status: 'cancelled' });
    await createCharge(membership, { dueDate: '2027-02-07' });

    expect(await runJobAt(NOW)).toEqual([]);
  });

  it('skips a charge that awaits confirmation', async () => {
    await createPendingPaymentNotice();

    expect(await runJobAt('2027-03-11T10:00:00Z')).toEqual(['payment_reported']);
  });

  it('reminds once, three days before a pass expires', async () => {
    await createPass(await createMembership(), { validTo: '2027-03-14' });

    expect(await runJobAt(NOW)).toEqual([]);
    expect(await runJobAt('2027-03-11T10:00:00Z')).toEqual(['pass_expiring']);
    expect(await runJobAt('2027-03-12T10:00:00Z')).toEqual(['pass_expiring']);
  });

  it('skips a used pass and a renewed pass', async () => {
    await createPass(await createMembership(), { validTo: '2027-03-12', visitsLeft: 0 });
    const membership = await createMembership();
    await createPass(membership, { validTo: '2027-03-12' });
    await createPass(membership, { validFrom: '2027-03-13', validTo: '2027-04-11' });

    expect(await runJobAt(NOW)).toEqual([]);
  });

  it('defers a charge that a job creates at midnight until 09:00', async () => {
    const charge = await createCharge(await createMembership(), { dueDate: '2027-04-07' });
    testServer.context.clock.setNow('2027-03-31T21:00:00Z');

    await publishEvents(testServer.context, [{ type: 'charge_created', chargeId: charge.id }]);

    expect(await runJobAt('2027-04-01T05:59:00Z')).toEqual([]);
    expect(await runJobAt('2027-04-01T06:00:00Z')).toEqual(['charge_created']);
  });

  it('does not retry a reminder at night', async () => {
    await createCharge(await createMembership(), { dueDate: '2027-03-09' });
    testServer.context.pushService.failure = new Error('Unavailable');
    await runJobAt(NOW);
    testServer.context.pushService.failure = null;

    expect(await runJobAt('2027-03-10T21:00:00Z')).toEqual([]);
    expect(await runJobAt('2027-03-11T07:00:00Z')).toEqual(['charge_overdue']);
  });
});

describe('debt reminder', () => {
  async function createDebtor(values = {}) {
    const membership = await createMembership(values);
    await createCharge(membership, { dueDate: '2027-02-07', paidMinor: 20_000 });
    return membership;
  }

  function sendReminder(membership) {
    return requestAs(membership.club.owner).post(`/memberships/${membership.id}/debt-reminders`);
  }

  it("sends one reminder a day for all of a student's memberships", async () => {
    const debtor = await createDebtor();
    const secondDebtor = await createDebtor({ club: debtor.club, participant: debtor.participant });

    const responses = await Promise.all([sendReminder(debtor), sendReminder(secondDebtor)]);

    expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
    expect(await deliverNotifications()).toMatchObject([
      { body: expect.stringMatching(/^600\s₴ is overdue/) },
    ]);
  });

  it("allows the next reminder from the club's midnight and defers it", async () => {
    const debtor = await createDebtor();
    const listReminders = () => requestAs(debtor.club.owner).get('/debt-reminders');
    await sendReminder(debtor).expect(201, { isDeferred: false });
    await listReminders().expect(200, { items: [{ membershipId: debtor.id }] });
    await deliverNotifications();

    testServer.context.clock.setNow('2027-03-10T22:00:00Z');

    await listReminders().expect(200, { items: [] });
    await sendReminder(debtor).expect(201, { isDeferred: true });
    expect(await deliverNotifications()).toHaveLength(1);
  });

  it('counts a reminder deferred from the evening towards the day it is sent on', async () => {
    const debtor = await createDebtor();
    testServer.context.clock.setNow('2027-03-10T20:00:00Z');
    await sendReminder(debtor).expect(201, { isDeferred: true });

    testServer.context.clock.setNow('2027-03-11T08:00:00Z');

    expect((await sendReminder(debtor)).body.code).toBe('debt_reminder_already_sent');
  });

  it('returns 422 without a debt', async () => {
    const membership = await createMembership();
    await createCharge(membership);

    expect((await sendReminder(membership)).body.code).toBe('debt_reminder_no_debt');
  });

  it('returns 422 for a student without an account', async () => {
    const debtor = await createDebtor({ participant: await createParticipant({ guardian: null }) });

    expect((await sendReminder(debtor)).body.code).toBe('debt_reminder_no_recipient');
  });

  it('returns 422 when the family has disabled payment notifications', async () => {
    const debtor = await createDebtor();
    await requestAs(debtor.guardian)
      .patch('/me/notification-preferences')
      .send({ payments: false });

    expect((await sendReminder(debtor)).body.code).toBe('debt_reminder_disabled');
  });
});
