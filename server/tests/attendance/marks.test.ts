import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createMarkInput,
  createSheet,
  fetchSavedMark,
  fetchSheet,
  sendMark,
} from '../support/attendanceFactories.js';
import { createClub, createMembership } from '../support/factories.js';
import { requestAs, testServer } from '../support/testServer.js';

describe('PUT /attendance', () => {
  it('saves a mark', async () => {
    const sheet = await createSheet();

    const result = await sendMark(sheet, 'present');

    expect(result).toEqual({
      sessionId: sheet.session.id,
      membershipId: sheet.membership.id,
      status: 'applied',
    });
    expect(await fetchSavedMark(sheet)).toBe('present');
  });

  it.each(['2027-03-10', '2027-02-01'])('sets the session of %s to held', async (date) => {
    const sheet = await createSheet({ date });

    await sendMark(sheet, 'excused');

    expect((await fetchSheet(sheet)).session.status).toBe('held');
  });

  it.each(['present', 'absent'])("rejects %s before the session's date", async (mark) => {
    const sheet = await createSheet({ date: '2027-03-11' });

    expect(await sendMark(sheet, mark)).toMatchObject({
      status: 'rejected',
      message: 'Before the day of the class, a student can only be excused',
    });
  });

  it("saves excused before the session's date and keeps the session planned", async () => {
    const sheet = await createSheet({ date: '2027-03-11' });

    await sendMark(sheet, 'excused');

    expect(await fetchSheet(sheet)).toMatchObject({
      session: { status: 'planned' },
      items: [{ mark: 'excused' }],
    });
  });

  it("keeps the session planned when an earlier excuse arrives on the session's date", async () => {
    const sheet = await createSheet();

    await sendMark(sheet, 'excused', '2027-03-09T18:00:00Z');

    expect((await fetchSheet(sheet)).session.status).toBe('planned');
  });

  it.each([
    ['Europe/Kyiv', '2027-03-28', '2027-03-27T21:59:59Z', 'rejected'],
    ['Europe/Kyiv', '2027-03-28', '2027-03-27T22:00:00Z', 'applied'],
    ['Europe/Kyiv', '2027-03-29', '2027-03-28T21:00:00Z', 'applied'],
    ['Europe/Kyiv', '2027-10-31', '2027-10-30T21:00:00Z', 'applied'],
    ['Europe/Kyiv', '2027-11-01', '2027-10-31T21:59:59Z', 'rejected'],
    ['America/Toronto', '2027-03-11', '2027-03-11T04:59:59Z', 'rejected'],
  ])('in %s, a mark for %s at %s is %s', async (timeZone, date, now, expectedStatus) => {
    const sheet = await createSheet({ date }, { club: await createClub({ timeZone }) });
    testServer.context.clock.setNow(now);

    expect((await sendMark(sheet, 'present', now)).status).toBe(expectedStatus);
  });

  it('rejects a mark for a cancelled session', async () => {
    const sheet = await createSheet({ status: 'cancelled' });

    expect(await sendMark(sheet, 'present')).toMatchObject({
      status: 'rejected',
      message: 'This class was cancelled',
    });
  });

  it('rejects a mark for a deleted session', async () => {
    const sheet = { ...(await createSheet()), session: { id: randomUUID() } };

    expect(await sendMark(sheet, 'present')).toMatchObject({
      status: 'rejected',
      message: 'This class is no longer in the schedule',
    });
  });

  it("rejects a mark for a student who joins after the session's date", async () => {
    const sheet = await createSheet({}, { joinDate: '2027-03-11' });

    expect(await sendMark(sheet, 'present')).toMatchObject({
      status: 'rejected',
      message: 'This student was not in the group on that day',
    });
  });

  it("rejects a mark for another club's student", async () => {
    const sheet = { ...(await createSheet()), membership: await createMembership() };

    expect((await sendMark(sheet, 'present')).status).toBe('rejected');
  });

  it("rejects a mark for another club's session and saves the rest of the batch", async () => {
    const ownSheet = await createSheet();
    const foreignSheet = await createSheet();
    const marks = [foreignSheet, ownSheet].map((sheet) => createMarkInput(sheet, 'present'));

    const { body } = await requestAs(ownSheet.coach).put('/attendance').send({ marks });

    expect(body.results).toMatchObject([
      { status: 'rejected', message: 'You are not a coach of this club' },
      { status: 'applied' },
    ]);
    expect(await fetchSavedMark(foreignSheet)).toBeUndefined();
  });

  it('returns 403 when the user coaches no session of the batch', async () => {
    const sheet = await createSheet();
    const marks = [createMarkInput(sheet, 'present')];

    const response = await requestAs(sheet.membership.guardian).put('/attendance').send({ marks });

    expect(response.status).toBe(403);
  });

  it.each([0, 1_001])('returns 422 for a batch of %i marks', async (markCount) => {
    const sheet = await createSheet();
    const marks = Array(markCount).fill(createMarkInput(sheet, 'present'));

    const response = await requestAs(sheet.coach).put('/attendance').send({ marks });

    expect(response.status).toBe(422);
  });
});
