import { expect, it } from 'vitest';

import { sessionGenerationJob } from '../../src/workers/sessionGenerationJob.js';
import { createClub, createGroup, createSession } from '../support/factories.js';
import { readStudentCharges, scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { createScheduledGroup, readGroupSessions } from '../support/scheduleFactories.js';
import { requestAs, testServer } from '../support/testServer.js';

function postHoliday(club, values = {}) {
  return requestAs(club.owner)
    .post(`/clubs/${club.id}/holidays`)
    .send({ startDate: '2027-03-22', endDate: '2027-03-29', reason: 'Spring break', ...values });
}

async function readCancelledDates(group) {
  const sessionRows = await readGroupSessions(group);
  return sessionRows.filter(({ status }) => status === 'cancelled').map(({ date }) => date);
}

it('cancels the sessions of the range, both bounds included', async () => {
  const group = await createScheduledGroup();

  const response = await postHoliday(group.club);

  expect(response.body.cancelledCount).toBe(2);
  expect(await readCancelledDates(group)).toEqual(['2027-03-22', '2027-03-29']);
});

it('leaves the other groups when one is chosen', async () => {
  const group = await createScheduledGroup();
  const chosenGroup = await createScheduledGroup({ club: group.club });

  await postHoliday(group.club, { groupId: chosenGroup.id }).expect(201);

  expect(await readCancelledDates(group)).toEqual([]);
});

it('leaves a held session', async () => {
  const group = await createGroup();
  await createSession(group, { status: 'held' });

  await postHoliday(group.club, { startDate: '2027-03-10' }).expect(201);

  expect(await readCancelledDates(group)).toEqual([]);
});

it('applies beyond the 12 generated weeks', async () => {
  const group = await createScheduledGroup();
  await postHoliday(group.club, { startDate: '2027-07-01', endDate: '2027-07-14' });
  testServer.context.clock.setNow('2027-05-20');

  await sessionGenerationJob.run(testServer.context);

  expect(await readCancelledDates(group)).toEqual(['2027-07-05', '2027-07-12']);
});

it('covers a group that is created later', async () => {
  const club = await createClub();
  await postHoliday(club);

  const group = await createScheduledGroup({ club });

  expect(await readCancelledDates(group)).toEqual(['2027-03-22', '2027-03-29']);
});

it("returns 404 for another club's group", async () => {
  const { id } = await createGroup();

  expect((await postHoliday(await createClub(), { groupId: id })).status).toBe(404);
});

it.each([
  [true, 'cancelled'],
  [false, 'due'],
])(
  "with includesLessons=%s leaves a lesson's charge %s",
  async (includesLessons, expectedStatus) => {
    const lessonPackage = await sellPackage();
    await scheduleLesson(lessonPackage, { startsAt: '2027-03-23T14:00:00Z' });

    await postHoliday(lessonPackage.club, { includesLessons }).expect(201);

    expect(await readStudentCharges(lessonPackage)).toMatchObject([{ status: expectedStatus }]);
  },
);

it('on deletion restores all but separately cancelled sessions and those of another holiday', async () => {
  const group = await createScheduledGroup();
  const { club } = group;
  await requestAs(club.owner)
    .patch(`/sessions/${group.sessions[0].id}`)
    .send({ status: 'cancelled' });
  const { body: holiday } = await postHoliday(club, { startDate: '2027-03-15' });
  await postHoliday(club, { startDate: '2027-03-29' });

  await requestAs(club.owner).delete(`/holidays/${holiday.id}`).expect(204);

  expect(await readCancelledDates(group)).toEqual(['2027-03-15', '2027-03-29']);
});

it('lists only the holidays that have not ended', async () => {
  const club = await createClub();
  await postHoliday(club, { startDate: '2027-03-01', endDate: '2027-03-09' });
  await postHoliday(club);

  const response = await requestAs(club.owner).get(`/clubs/${club.id}/holidays`);

  expect(response.body.items).toMatchObject([
    { startDate: '2027-03-22', groupName: null, reason: 'Spring break' },
  ]);
});
