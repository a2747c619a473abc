import { describe, expect, it } from 'vitest';

import { attendance } from '../../src/models/attendance.js';
import { passes } from '../../src/models/passes.js';
import {
  createMarkInput,
  createSheet,
  fetchSavedMark,
  sendMark,
} from '../support/attendanceFactories.js';
import { addCoach, createMembership, createPass, createSession } from '../support/factories.js';
import { listRows } from '../support/tables.js';
import { requestAs, testServer } from '../support/testServer.js';

const FUTURE_INSTANT = '2027-03-10T11:00:00Z';

describe('conflicting marks', () => {
  it('replaces a mark with a later one', async () => {
    const sheet = await createSheet();
    await sendMark(sheet, 'present', '2027-03-10T09:00:00Z');

    await sendMark(sheet, 'absent', '2027-03-10T09:05:00Z');

    expect(await fetchSavedMark(sheet)).toBe('absent');
  });

  it('keeps the later mark when marks arrive out of order', async () => {
    const sheet = await createSheet();
    await sendMark(sheet, 'absent', '2027-03-10T09:05:00Z');

    const result = await sendMark(sheet, 'present', '2027-03-10T09:00:00Z');

    expect(result).toMatchObject({
      status: 'superseded',
      message: 'A newer mark is already saved for this student',
    });
    expect(await fetchSavedMark(sheet)).toBe('absent');
  });

  it('gives no message for a superseded mark that equals the saved one', async () => {
    const sheet = await createSheet();
    await sendMark(sheet, 'present', '2027-03-10T09:05:00Z');

    const result = await sendMark(sheet, 'present', '2027-03-10T09:00:00Z');

    expect([result.status, result.message]).toEqual(['superseded', undefined]);
  });

  it('keeps the latest of several marks for one student in a batch', async () => {
    const sheet = await createSheet();
    const marks = [
      createMarkInput(sheet, 'present', '2027-03-10T09:01:00Z'),
      createMarkInput(sheet, 'excused', '2027-03-10T09:03:00Z'),
      createMarkInput(sheet, 'absent', '2027-03-10T09:02:00Z'),
    ];

    await requestAs(sheet.coach).put('/attendance').send({ marks }).expect(200);

    expect(await fetchSavedMark(sheet)).toBe('excused');
  });

  it('counts a future markedAt as its arrival time', async () => {
    const sheet = await createSheet();
    await sendMark(sheet, 'present', FUTURE_INSTANT);
    testServer.context.clock.setNow('2027-03-10T10:05:00Z');

    await sendMark(sheet, 'absent', '2027-03-10T10:01:00Z');

    expect(await fetchSavedMark(sheet)).toBe('absent');
  });

  it('completes parallel batches that list the same rows in opposite orders', async () => {
    const { group, coach, ...sheet } = await createSheet();
    const sessions = [sheet.session, await createSession(group, { time: '19:00' })];
    const memberships = [sheet.membership, await createMembership({ group })];
    const marks = sessions.flatMap((session) =>
      memberships.map((membership) => createMarkInput({ session, membership }, 'present')),
    );

    const responses = await Promise.all(
      [marks, marks.toReversed()].map((batch) =>
        requestAs(coach).put('/attendance').send({ marks: batch }),
      ),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  });
});

describe('replayed marks', () => {
  it.each(['2027-03-10T09:00:00Z', FUTURE_INSTANT])(
    'changes nothing when markedAt=%s is replayed after a lost response',
    async (markedAt) => {
      const sheet = await createSheet();
      await sendMark(sheet, 'present', markedAt);
      const expectedRows = await listRows(attendance);
      testServer.context.clock.advanceSeconds(60);

      const result = await sendMark(sheet, 'present', markedAt);

      expect(result.status).toBe('applied');
      expect(await listRows(attendance)).toEqual(expectedRows);
    },
  );

  it.each(['2027-03-10T10:10:00Z', '2027-03-10T12:00:00Z'])(
    "keeps another coach's correction when a fast clock's mark is replayed at %s",
    async (replayInstant) => {
      const { clock } = testServer.context;
      const sheet = await createSheet();
      const secondCoach = await addCoach(sheet.group.club);
      await sendMark(sheet, 'present', FUTURE_INSTANT);
      clock.setNow('2027-03-10T10:05:00Z');
      await sendMark({ ...sheet, coach: secondCoach }, 'absent', '2027-03-10T10:05:00Z');
      clock.setNow(replayInstant);

      const result = await sendMark(sheet, 'present', FUTURE_INSTANT);

      expect(result.status).toBe('superseded');
      expect(await fetchSavedMark(sheet)).toBe('absent');
    },
  );

  it('takes one visit when a batch is sent 20 times in parallel', async () => {
    const sheet = await createSheet();
    await createPass(sheet.membership, { visits: 4 });

    await Promise.all(Array.from({ length: 20 }, () => sendMark(sheet, 'present')));

    expect(await listRows(passes)).toMatchObject([{ visitsLeft: 3 }]);
  });
});
