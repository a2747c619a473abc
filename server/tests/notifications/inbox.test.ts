import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { clubCoaches, clubs } from '../../src/models/clubs.js';
import { notifications } from '../../src/models/notifications.js';
import { guardians } from '../../src/models/participants.js';
import { users } from '../../src/models/users.js';
import { reminderJob } from '../../src/workers/reminderJob.js';
import { createApplication } from '../support/enrollmentFactories.js';
import { addCoach, createCharge, createMembership, createUser } from '../support/factories.js';
import {
  createPendingPaymentNotice,
  publishAs,
  readInbox,
  reportPayment,
} from '../support/notificationFactories.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

async function createInbox(entryCount = 1) {
  const membership = await createMembership();
  for (let index = 1; index <= entryCount; index += 1) {
    const charge = await createCharge(membership, { description: `Fee ${index}` });
    await publishAs(membership.club.owner, { type: 'charge_created', chargeId: charge.id });
  }
  return { ...membership, entries: await readInbox(membership.guardian) };
}

async function createAbsenceEntry() {
  const { id, guardian, club } = await createMembership();
  await requestAs(guardian)
    .post('/absence-notices')
    .send({ membershipId: id, startDate: TODAY, endDate: TODAY, reason: 'Chickenpox' })
    .expect(201);
  expect(await readInbox(club.owner)).toHaveLength(1);
  return { guardian, coach: club.owner };
}

async function createApplicationEntry() {
  const application = await createApplication();
  const assistant = await addCoach(application.club);
  await publishAs(application.guardian, {
    type: 'application_received',
    applicationId: application.id,
  });
  expect(await readInbox(assistant)).toMatchObject([{ isRead: false }]);
  return { ...application, assistant };
}

async function deleteClub(club) {
  await publishAs(club.owner, { type: 'club_deleted', clubId: club.id });
  await testServer.context.database.delete(clubs);
}

async function getUnreadCount(user) {
  return (await requestAs(user).get('/notifications/unread-count').expect(200)).body.unreadCount;
}

it('pages the inbox, newest first', async () => {
  const { guardian } = await createInbox(31);

  const firstPage = await requestAs(guardian).get('/notifications');
  const secondPage = await requestAs(guardian)
    .get('/notifications')
    .query({ cursor: firstPage.body.nextCursor });

  expect(firstPage.body.items[0].body).toMatch(/Fee 31$/);
  expect(secondPage.body).toMatchObject({
    items: [{ body: expect.stringMatching(/Fee 1$/) }],
    nextCursor: null,
  });
});

it("renders an entry in the reader's language", async () => {
  const { guardian, entries } = await createInbox();

  expect(entries).toMatchObject([{ title: 'New charge' }]);
  expect(await readInbox(guardian, 'uk')).toMatchObject([{ title: 'Нове нарахування' }]);
});

it('marks one entry as read', async () => {
  const { guardian, entries } = await createInbox(3);

  await requestAs(guardian).post(`/notifications/${entries[0].id}/read`).expect(204);

  expect(await getUnreadCount(guardian)).toBe(2);
});

it('marks all entries as read', async () => {
  const { guardian } = await createInbox(3);

  await requestAs(guardian).post('/notifications/read').expect(204);

  expect(await getUnreadCount(guardian)).toBe(0);
});

it.each([{ status: 'accepted' }, { status: 'rejected', rejectReason: 'Full' }])(
  'reports an entry as read after another coach sets its application to $status',
  async (decision) => {
    const { id, club, assistant } = await createApplicationEntry();

    await requestAs(club.owner).patch(`/applications/${id}`).send(decision).expect(200);

    expect(await readInbox(assistant)).toMatchObject([{ isRead: true }]);
    expect(await getUnreadCount(assistant)).toBe(0);
  },
);

it.each(['confirmed', 'declined'])(
  'reports an entry as read after its payment notice is %s',
  async (status) => {
    const { id, coach } = await createPendingPaymentNotice();

    await requestAs(coach).patch(`/payment-notices/${id}`).send({ status }).expect(200);

    expect(await readInbox(coach)).toMatchObject([{ isRead: true }]);
    expect(await getUnreadCount(coach)).toBe(0);
  },
);

it('reports only the new entry as unread after a payment notice is replaced', async () => {
  const { id, coach, guardian, charge } = await createPendingPaymentNotice();
  await requestAs(guardian).delete(`/payment-notices/${id}`).expect(204);
  testServer.context.clock.setNow('2027-03-10T12:00:00Z');

  await reportPayment(guardian, charge).expect(201);

  expect(await readInbox(coach)).toMatchObject([{ isRead: false }, { isRead: true }]);
  expect(await getUnreadCount(coach)).toBe(1);
});

it("returns 404 for marking another user's entry", async () => {
  const { entries } = await createInbox();

  const response = await requestAs(await createUser()).post(`/notifications/${entries[0].id}/read`);

  expect(response.status).toBe(404);
});

it('hides entries from a removed guardian', async () => {
  const { guardian } = await createInbox();

  await testServer.context.database.delete(guardians);

  expect(await readInbox(guardian)).toEqual([]);
  expect(await getUnreadCount(guardian)).toBe(0);
});

it('hides entries from a removed coach', async () => {
  const { coach } = await createAbsenceEntry();

  await testServer.context.database.delete(clubCoaches);

  expect(await readInbox(coach)).toEqual([]);
});

it("stores no name and no user's text", async () => {
  await createAbsenceEntry();

  const rows = await testServer.context.database.select().from(notifications);

  expect(JSON.stringify(rows)).not.toMatch(/Melnyk|Chickenpox|Dnipro|Dolphins/);
});

it('keeps only the closure entry after the club is deleted', async () => {
  const { club, guardian } = await createInbox();

  await deleteClub(club);

  expect(await readInbox(guardian)).toMatchObject([
    { title: 'Club closed', subtitle: 'Sofia Melnyk · Dnipro Swim School' },
  ]);
});

it("erases a deleted club's name with its owner's account", async () => {
  const { club, guardian } = await createMembership();
  await deleteClub(club);

  await testServer.context.database.delete(users).where(eq(users.id, club.owner.id));

  expect(await readInbox(guardian)).toMatchObject([
    { title: 'Club closed', subtitle: 'Sofia Melnyk' },
  ]);
});

it('deletes entries after 180 days', async () => {
  const { guardian } = await createInbox();
  testServer.context.clock.setNow('2027-09-07T10:00:00Z');

  await reminderJob.run(testServer.context);

  expect(await readInbox(guardian)).toEqual([]);
});
