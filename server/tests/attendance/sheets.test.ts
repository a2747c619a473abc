import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { membershipPeriods, memberships } from '../../src/models/memberships.js';
import {
  createNamedMembership,
  createSheet,
  fetchSheet,
  sendMark,
} from '../support/attendanceFactories.js';
import {
  createCharge,
  createGroup,
  createMembership,
  createPass,
  createSession,
  insertRow,
} from '../support/factories.js';
import { insertAbsenceNotice } from '../support/scheduleFactories.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

async function startPeriod(membership, startDate, values) {
  await testServer.context.database
    .update(membershipPeriods)
    .set({ endDate: startDate })
    .where(eq(membershipPeriods.membershipId, membership.id));
  const { id: membershipId, groupId, status } = membership;
  await insertRow(membershipPeriods, { membershipId, groupId, status, startDate, ...values });
}

async function endMembership(membership) {
  await startPeriod(membership, TODAY, { status: 'left' });
  await testServer.context.database
    .update(memberships)
    .set({ status: 'left' })
    .where(eq(memberships.id, membership.id));
}

describe('GET /sessions/:id/attendance', () => {
  it('returns each student with the debt, visits left and warnings', async () => {
    const sheet = await createSheet();
    await createCharge(sheet.membership, { amountMinor: 70_000, dueDate: '2027-03-07' });
    await createPass(sheet.membership, { visitsLeft: 1 });

    expect(await fetchSheet(sheet)).toMatchObject({
      session: { groupName: 'Dolphins', startsAt: '2027-03-10T15:00:00.000Z', currency: 'UAH' },
      items: [
        {
          participantName: 'Sofia Melnyk',
          debtMinor: 70_000,
          visitsLeft: 1,
          warnings: ['pass_visits_low'],
        },
      ],
    });
  });

  it.each(['paused', 'left'])("omits a student who is %s on the session's date", async (status) => {
    const sheet = await createSheet();
    await startPeriod(sheet.membership, TODAY, { status });

    expect((await fetchSheet(sheet)).items).toEqual([]);
  });

  it('keeps a transferred student on an earlier sheet', async () => {
    const sheet = await createSheet({ date: '2027-03-09' });
    const otherGroup = await createGroup({ club: sheet.group.club });
    await startPeriod(sheet.membership, TODAY, { groupId: otherGroup.id });

    expect((await fetchSheet(sheet)).items).toHaveLength(1);
  });

  it('keeps a marked student who leaves on the same day', async () => {
    const sheet = await createSheet();
    await sendMark(sheet, 'present');
    await startPeriod(sheet.membership, TODAY, { status: 'left' });

    expect((await fetchSheet(sheet)).items).toMatchObject([{ mark: 'present' }]);
  });

  it('lists a marked student once after leaving and rejoining on the same day', async () => {
    const sheet = await createSheet();
    const { group, participant } = sheet.membership;
    await sendMark(sheet, 'present');
    await endMembership(sheet.membership);
    await createMembership({ group, participant, joinDate: TODAY });

    expect((await fetchSheet(sheet)).items).toMatchObject([{ mark: 'present' }]);
  });

  it('lists only the earlier membership when a backdated one overlaps it', async () => {
    const sheet = await createSheet({ date: '2027-03-09' });
    const { id: membershipId, group, participant } = sheet.membership;
    await endMembership(sheet.membership);
    await createMembership({ group, participant, joinDate: '2027-03-01' });

    expect((await fetchSheet(sheet)).items).toMatchObject([{ membershipId }]);
  });

  it('returns an absence notice without a mark', async () => {
    const sheet = await createSheet();
    await insertAbsenceNotice(sheet.membership, { endDate: '2027-03-14', reason: 'Flu' });

    const [student] = (await fetchSheet(sheet)).items;

    expect([student.absenceReason, student.mark]).toEqual(['Flu', undefined]);
  });

  it('omits the absence notice for another session on the same date', async () => {
    const sheet = await createSheet();
    const otherSession = await createSession(sheet.group, { time: '19:00' });
    await insertAbsenceNotice(sheet.membership, { sessionId: otherSession.id });

    expect((await fetchSheet(sheet)).items[0].absenceReason).toBeUndefined();
  });
});

describe('GET /attendance/sheets', () => {
  it("covers 7 days back to 7 days ahead of the club's date", async () => {
    const { group, coach } = await createSheet({ date: '2027-03-02' });
    for (const date of ['2027-03-03', '2027-03-17', '2027-03-18'])
      await createSession(group, { date });
    testServer.context.clock.setNow('2027-03-09T22:00:00Z');

    const { body } = await requestAs(coach).get('/attendance/sheets');

    expect(body.items.map(({ session }) => session.date)).toEqual(['2027-03-03', '2027-03-17']);
  });

  it('lists each student once and refers to them by index', async () => {
    const sheet = await createSheet();
    await createSession(sheet.group, { date: '2027-03-12' });
    await createNamedMembership('Anna Bondar', { group: sheet.group });
    await sendMark(sheet, 'absent');

    const { body } = await requestAs(sheet.coach).get('/attendance/sheets');

    expect(body.students.map((student) => student.participantName)).toEqual([
      'Anna Bondar',
      'Sofia Melnyk',
    ]);
    expect(body.items.map(({ entries }) => entries)).toEqual([
      [{ studentIndex: 0 }, { studentIndex: 1, mark: 'absent' }],
      [{ studentIndex: 0 }, { studentIndex: 1 }],
    ]);
  });

  it('returns nothing to a user who coaches no club', async () => {
    const { membership } = await createSheet();

    const { body } = await requestAs(membership.guardian).get('/attendance/sheets');

    expect(body).toEqual({ items: [], students: [] });
  });
});
