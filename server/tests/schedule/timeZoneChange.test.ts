import { describe, expect, it } from 'vitest';

import { patchClub } from '../support/clubFactories.js';
import { createGroup, createSession } from '../support/factories.js';
import { scheduleLesson, sellPackage } from '../support/lessonFactories.js';
import { createPlaces } from '../support/placeFactories.js';
import { createScheduledGroup, readGroupSessions } from '../support/scheduleFactories.js';
import { requestAs } from '../support/testServer.js';

async function moveClubToTokyo(club) {
  const point = { lat: 35.68, lng: 139.69 };
  await createPlaces([{ ...point, placeType: 'city', name: 'Токіо', timeZone: 'Asia/Tokyo' }]);
  expect((await patchClub(club, point)).status).toBe(200);
}

describe('a time zone change from Europe/Kyiv to Asia/Tokyo', () => {
  it('keeps the date and wall-clock time of an extra session', async () => {
    const group = await createGroup({ slots: [] });
    await createSession(group, { date: '2027-03-12', time: '19:00' });

    await moveClubToTokyo(group.club);

    expect(await readGroupSessions(group)).toMatchObject([
      { date: '2027-03-12', startsAt: new Date('2027-03-12T10:00:00Z') },
    ]);
  });

  it('keeps the date and both wall-clock times of a moved session', async () => {
    const group = await createScheduledGroup();
    await requestAs(group.club.owner)
      .patch(`/sessions/${group.sessions[0].id}`)
      .send({ startsAt: '2027-03-16T17:00:00Z' });

    await moveClubToTokyo(group.club);

    expect((await readGroupSessions(group))[0]).toMatchObject({
      date: '2027-03-16',
      startsAt: new Date('2027-03-16T10:00:00Z'),
      originalStartsAt: new Date('2027-03-15T08:00:00Z'),
    });
  });

  it('keeps the date and wall-clock time of a lesson', async () => {
    const lessonPackage = await sellPackage();
    const lesson = await scheduleLesson(lessonPackage, { startsAt: '2027-03-12T17:00:00Z' });

    await moveClubToTokyo(lessonPackage.club);

    const response = await requestAs(lesson.coach).get(`/lessons/${lesson.id}`);
    expect(response.body).toMatchObject({
      date: '2027-03-12',
      startsAt: '2027-03-12T10:00:00.000Z',
    });
  });

  it('does not change a past session', async () => {
    const group = await createGroup({ slots: [] });
    await createSession(group, { date: '2027-03-01', time: '19:00' });

    await moveClubToTokyo(group.club);

    expect(await readGroupSessions(group)).toMatchObject([
      { date: '2027-03-01', startsAt: new Date('2027-03-01T17:00:00Z') },
    ]);
  });
});
