import { expect, it } from 'vitest';

import { insertMark } from '../support/attendanceFactories.js';
import { createApplication } from '../support/enrollmentFactories.js';
import {
  createMembership,
  createParticipant,
  createPass,
  createSession,
} from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { createRejoinedMembership, insertAbsenceNotice } from '../support/scheduleFactories.js';
import { requestAs } from '../support/testServer.js';

async function getSchedule(user, query = {}) {
  const response = await requestAs(user)
    .get('/me/schedule')
    .query({ startDate: '2027-03-08', endDate: '2027-03-14', ...query })
    .expect(200);
  return response.body;
}

async function createSiblingSession() {
  const { group, guardian } = await createMembership();
  const sibling = await createParticipant({ guardian, name: 'Marko Melnyk' });
  await createMembership({ group, participant: sibling });
  await createMembership({ group });
  await createSession(group);
  return { guardian, sibling };
}

it('lists a session once for each of the own children', async () => {
  const { guardian } = await createSiblingSession();

  expect((await getSchedule(guardian)).items).toMatchObject([
    { participantName: 'Marko Melnyk' },
    { participantName: 'Sofia Melnyk' },
  ]);
});

it('lists a session once for a child who rejoined with a backdated joinDate', async () => {
  const { group, guardian, participant } = await createRejoinedMembership();
  await createSession(group, { date: '2027-03-08' });

  expect((await getSchedule(guardian)).items).toMatchObject([
    { participantName: participant.name },
  ]);
});

it('filters by participant', async () => {
  const { guardian, sibling } = await createSiblingSession();

  expect(await getSchedule(guardian, { participantId: sibling.id })).toMatchObject({
    membershipCount: 1,
    items: [{ participantName: 'Marko Melnyk' }],
  });
});

it('lists lessons but no sessions before the join date', async () => {
  const membership = await createMembership({ joinDate: '2027-04-01' });
  await createSession(membership.group);
  await scheduleLesson(await sellPackage({ membership }));

  expect((await getSchedule(membership.guardian)).items).toMatchObject([
    { entryType: 'lesson', startsAt: '2027-03-12T14:00:00.000Z' },
  ]);
});

it('hides the sessions of a pause', async () => {
  const { id, club, group, guardian } = await createMembership();
  await Promise.all(['2027-03-09', '2027-03-12'].map((date) => createSession(group, { date })));
  await requestAs(club.owner).patch(`/memberships/${id}`).send({ status: 'paused' }).expect(200);

  expect((await getSchedule(guardian)).items).toMatchObject([{ date: '2027-03-09' }]);
});

it('returns the mark and the reported absence', async () => {
  const membership = await createMembership();
  await insertMark(
    await createSession(membership.group, { date: '2027-03-09' }),
    membership,
    'absent',
  );
  await createSession(membership.group);
  await insertAbsenceNotice(membership);

  expect((await getSchedule(membership.guardian)).items).toMatchObject([
    { mark: 'absent', isAbsenceReported: false },
    { mark: null, isAbsenceReported: true },
  ]);
});

it.each([
  [[1], true],
  [[], false],
  [[2], false],
  [[1, 4], false],
  [[1, null], false],
])('with passes of %j visits has hasOneVisitLeft=%s', async (visitCounts, expected) => {
  const membership = await createMembership();
  await createSession(membership.group);
  await Promise.all(visitCounts.map((visits) => createPass(membership, { visits })));

  expect((await getSchedule(membership.guardian)).items[0].hasOneVisitLeft).toBe(expected);
});

it('finds the next planned entry beyond the requested week', async () => {
  const { group, guardian } = await createMembership();
  await createSession(group, { time: '09:00' });
  await createSession(group, { status: 'cancelled' });
  await createSession(group, { date: '2027-03-22' });

  expect((await getSchedule(guardian)).nextEntry).toMatchObject({
    groupName: 'Dolphins',
    startsAt: '2027-03-22T15:00:00.000Z',
  });
});

it('counts the pending applications of a child without a membership', async () => {
  const { guardian } = await createApplication();

  expect(await getSchedule(guardian)).toEqual({
    items: [],
    nextEntry: null,
    membershipCount: 0,
    pendingApplicationCount: 1,
  });
});
