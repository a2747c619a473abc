import { expect, it } from 'vitest';

import { paymentNotices } from '../../src/models/notices.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createSession,
  createUser,
  insertRow,
} from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { insertAbsenceNotice } from '../support/scheduleFactories.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

async function getOverview(user, query = {}) {
  const response = await requestAs(user).get('/me/dashboard').query(query).expect(200);
  return response.body.overview;
}

it('has no overview for a coach without a club', async () => {
  expect(await getOverview(await createUser())).toBeNull();
});

it('describes the chosen club', async () => {
  const { owner } = await createClub();
  testServer.context.clock.advanceSeconds(1);
  const { id } = await createClub({ owner });

  expect((await getOverview(owner, { clubId: id })).club.id).toBe(id);
});

it("falls back to the caller's club when the chosen one is not theirs", async () => {
  const club = await createClub();
  const otherClub = await createClub();

  expect((await getOverview(club.owner, { clubId: otherClub.id })).club.id).toBe(club.id);
});

it('totals the applications, students, debts and payment notices of that club only', async () => {
  const membership = await createMembership();
  const { club, clubId, group, participant } = membership;
  await createMembership({ club, participant });
  await createMembership({ club, status: 'left' });
  await createCharge(await createMembership(), { dueDate: '2027-03-01' });
  await createCharge(membership);
  const charge = await createCharge(membership, { dueDate: '2027-03-09', paidMinor: 20_000 });
  await createApplication({ group, participant });
  await insertRow(paymentNotices, {
    clubId,
    membershipId: membership.id,
    chargeId: charge.id,
    amountMinor: 100,
    paymentDate: TODAY,
    method: 'cash',
  });

  expect(await getOverview(club.owner)).toMatchObject({
    pendingApplicationCount: 1,
    pendingPaymentNoticeCount: 1,
    studentCount: 1,
    debtMinor: 30_000,
  });
});

it("lists today's sessions and lessons, then the next day with a planned entry", async () => {
  const membership = await createMembership();
  const { group } = membership;
  await createMembership({ group });
  await insertAbsenceNotice(membership);
  await Promise.all(
    [TODAY, '2027-03-15', '2027-03-16'].map((date) => createSession(group, { date })),
  );
  await createSession(group, { date: '2027-03-11', status: 'cancelled' });
  await scheduleLesson(await sellPackage({ membership }), { startsAt: '2027-03-10T12:00:00Z' });

  expect((await getOverview(group.club.owner)).entries).toMatchObject([
    {
      entryType: 'lesson',
      participantName: 'Sofia Melnyk',
      isAbsenceReported: true,
      lessonNumber: 1,
      lessonCount: 4,
    },
    { date: TODAY, counts: { studentCount: 2, reportedAbsenceCount: 1 } },
    { date: '2027-03-15', counts: { reportedAbsenceCount: 0 } },
  ]);
});

it('lists as unmarked only planned past sessions that had students', async () => {
  const { group, club } = await createMembership({ joinDate: '2027-03-05' });
  await createSession(group, { date: '2027-03-04' });
  await createSession(group, { date: '2027-03-07', status: 'held' });
  await createSession(group, { date: '2027-03-08', status: 'cancelled' });
  await createSession(group, { date: '2027-03-09' });

  expect((await getOverview(club.owner)).unmarkedEntries).toMatchObject([{ date: '2027-03-09' }]);
});

it("starts the next day at midnight in the club's zone", async () => {
  const { group, club } = await createMembership();
  await createSession(group);
  testServer.context.clock.setNow('2027-03-10T22:00:00Z');

  expect(await getOverview(club.owner)).toMatchObject({
    entries: [],
    unmarkedEntries: [{ date: TODAY }],
  });
});

it("lists a club's week with its groups", async () => {
  const group = await createGroup();
  await createSession(group, { status: 'cancelled' });
  await createSession(group, { date: '2027-03-15' });

  const response = await requestAs(group.club.owner)
    .get(`/clubs/${group.clubId}/schedule`)
    .query({ startDate: '2027-03-08', endDate: '2027-03-14' });

  expect(response.body).toMatchObject({
    groups: [{ name: 'Dolphins' }],
    items: [{ date: TODAY, status: 'cancelled' }],
  });
});
