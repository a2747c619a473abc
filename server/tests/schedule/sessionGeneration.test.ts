import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { groups, scheduleSlots } from '../../src/models/groups.js';
import { sessions } from '../../src/models/sessions.js';
import { syncGroupSessions } from '../../src/services/schedule/sessionGeneration.js';
import { sessionGenerationJob } from '../../src/workers/sessionGenerationJob.js';
import { insertMark } from '../support/attendanceFactories.js';
import {
  createClub,
  createGroup,
  createMembership,
  createSession,
  insertRow,
} from '../support/factories.js';
import { createScheduledGroup, readGroupSessions } from '../support/scheduleFactories.js';
import { NOW, requestAs, testServer } from '../support/testServer.js';

function listStarts(sessionRows, count) {
  return sessionRows.slice(0, count).map((session) => session.startsAt.toISOString());
}

async function syncSessions(group) {
  await syncGroupSessions(testServer.context, [group.id]);
  return readGroupSessions(group);
}

async function updateSlot(group, values) {
  await testServer.context.database
    .update(scheduleSlots)
    .set(values)
    .where(eq(scheduleSlots.groupId, group.id));
  return syncSessions(group);
}

async function deleteSlot(group) {
  await testServer.context.database
    .delete(scheduleSlots)
    .where(eq(scheduleSlots.groupId, group.id));
  return syncSessions(group);
}

function patchFirstSession(group, body) {
  return requestAs(group.club.owner)
    .patch(`/sessions/${group.sessions[0].id}`)
    .send(body)
    .expect(200);
}

describe('syncGroupSessions', () => {
  it('generates 12 weeks of sessions', async () => {
    const group = await createScheduledGroup();

    expect(group.sessions).toHaveLength(12);
    expect(group.sessions.at(-1).date).toBe('2027-05-31');
  });

  it.each([
    ['2027-03-20', ['2027-03-22T15:00:00.000Z', '2027-03-29T14:00:00.000Z']],
    ['2027-10-23', ['2027-10-25T14:00:00.000Z', '2027-11-01T15:00:00.000Z']],
  ])(
    'keeps the wall-clock time over the daylight-saving change after %s',
    async (now, expectedStarts) => {
      testServer.context.clock.setNow(now);

      const group = await createScheduledGroup();

      expect(listStarts(group.sessions, 2)).toEqual(expectedStarts);
    },
  );

  it("uses the club's zone for the date and the time", async () => {
    const club = await createClub({ timeZone: 'Pacific/Auckland' });

    const group = await createScheduledGroup({ club, slots: [{ weekday: 1, startTime: '09:00' }] });

    expect(group.sessions[0]).toMatchObject({
      date: '2027-03-15',
      startsAt: new Date('2027-03-14T20:00Z'),
    });
  });

  it('updates future sessions in place and leaves past ones when the time changes', async () => {
    const group = await createScheduledGroup();
    testServer.context.clock.setNow('2027-03-16');

    const sessionRows = await updateSlot(group, { startTime: '18:30', durationMin: 45 });

    expect(sessionRows.slice(0, 2)).toMatchObject([
      { id: group.sessions[0].id, startsAt: new Date('2027-03-15T15:00Z'), durationMin: 60 },
      { id: group.sessions[1].id, startsAt: new Date('2027-03-22T16:30Z'), durationMin: 45 },
    ]);
  });

  it("does not move today's session into the past", async () => {
    const group = await createScheduledGroup({ slots: [{ weekday: 3, startTime: '17:00' }] });

    const sessionRows = await updateSlot(group, { startTime: '09:00' });

    expect(listStarts(sessionRows, 2)).toEqual([
      '2027-03-10T15:00:00.000Z',
      '2027-03-17T07:00:00.000Z',
    ]);
  });

  it('replaces future sessions when the weekday changes', async () => {
    const group = await createScheduledGroup();
    testServer.context.clock.setNow('2027-03-16');

    const sessionRows = await updateSlot(group, { weekday: 5 });

    expect(sessionRows.slice(0, 3).map(({ date }) => date)).toEqual([
      '2027-03-15',
      '2027-03-19',
      '2027-03-26',
    ]);
  });

  it('keeps a cancelled session cancelled when the time changes', async () => {
    const group = await createScheduledGroup();
    await patchFirstSession(group, { status: 'cancelled' });

    const sessionRows = await updateSlot(group, { startTime: '18:00' });

    expect(sessionRows.filter(({ date }) => date === '2027-03-15')).toMatchObject([
      { status: 'cancelled' },
    ]);
  });

  it('keeps a moved session moved when the time changes', async () => {
    const group = await createScheduledGroup();
    await patchFirstSession(group, { startsAt: '2027-03-16T10:00:00Z' });

    const sessionRows = await updateSlot(group, { startTime: '18:00' });

    expect(listStarts(sessionRows, 2)).toEqual([
      '2027-03-16T10:00:00.000Z',
      '2027-03-22T16:00:00.000Z',
    ]);
  });

  it('does not duplicate a moved session when its slot is deleted and added again', async () => {
    const group = await createScheduledGroup();
    await patchFirstSession(group, { startsAt: '2027-03-16T10:00:00Z' });
    await deleteSlot(group);
    await insertRow(scheduleSlots, {
      groupId: group.id,
      weekday: 1,
      startTime: '17:00',
      durationMin: 60,
    });

    const sessionRows = await syncSessions(group);

    expect(listStarts(sessionRows, 2)).toEqual([
      '2027-03-16T10:00:00.000Z',
      '2027-03-22T15:00:00.000Z',
    ]);
  });

  it('keeps past and extra sessions when the slot is deleted', async () => {
    const group = await createScheduledGroup();
    await createSession(group, { date: '2027-03-20' });
    testServer.context.clock.setNow('2027-03-16');

    const sessionRows = await deleteSlot(group);

    expect(sessionRows.map(({ date }) => date)).toEqual(['2027-03-15', '2027-03-20']);
  });

  it('cancels a future session that has a mark instead of deleting it', async () => {
    const group = await createScheduledGroup();
    await insertMark(group.sessions[1], await createMembership({ group }), 'excused');

    expect(await deleteSlot(group)).toMatchObject([{ date: '2027-03-22', status: 'cancelled' }]);
  });

  it('removes only the future sessions of an archived group', async () => {
    const group = await createScheduledGroup();
    await createSession(group, { date: '2027-03-09' });
    await createSession(group, { date: '2027-03-20' });
    await testServer.context.database.update(groups).set({ archivedAt: new Date(NOW) });

    expect(await syncSessions(group)).toMatchObject([{ date: '2027-03-09' }]);
  });
});

describe('sessionGenerationJob', () => {
  it('adds each missing week once when two instances run after an outage', async () => {
    const group = await createScheduledGroup();
    testServer.context.clock.setNow('2027-03-31');

    await Promise.all([
      sessionGenerationJob.run(testServer.context),
      sessionGenerationJob.run(testServer.context),
    ]);

    const addedSessions = (await readGroupSessions(group)).slice(12);
    expect(addedSessions.map(({ date }) => date)).toEqual([
      '2027-06-07',
      '2027-06-14',
      '2027-06-21',
    ]);
  });

  it('covers more groups than one batch holds', async () => {
    const { database } = testServer.context;
    const template = await createGroup();
    const groupRows = await database
      .insert(groups)
      .values(Array.from({ length: 501 }, () => ({ ...template, id: undefined })))
      .returning();
    await database.insert(scheduleSlots).values(
      groupRows.map(({ id }) => ({
        groupId: id,
        weekday: 1,
        startTime: '17:00',
        durationMin: 60,
      })),
    );

    await sessionGenerationJob.run(testServer.context);

    expect(await database.$count(sessions)).toBe(6_012);
  });
});
