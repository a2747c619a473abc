import { describe, expect, it } from 'vitest';

import { createMarkHistory, createNamedMembership } from '../support/attendanceFactories.js';
import {
  createCharge,
  createClub,
  createGroup,
  createMembership,
  createPass,
  createSession,
} from '../support/factories.js';
import { requestAs, testServer } from '../support/testServer.js';

async function fetchRosterItems(group) {
  const { body } = await requestAs(group.club.owner).get(`/groups/${group.id}/roster`).expect(200);
  return body.items;
}

async function fetchRosterStudent(membership) {
  return (await fetchRosterItems(membership.group))[0];
}

describe('GET /groups/:id/roster', () => {
  it('sorts students in Ukrainian alphabetical order', async () => {
    const group = await createGroup();
    for (const name of ['Яна', 'Іван', 'Ґалина', 'Євген', 'Дарина', 'Ганна']) {
      await createNamedMembership(name, { group });
    }

    const names = (await fetchRosterItems(group)).map((student) => student.participantName);

    expect(names).toEqual(['Ганна', 'Ґалина', 'Дарина', 'Євген', 'Іван', 'Яна']);
  });

  it('lists paused students and omits those who left', async () => {
    const group = await createGroup();
    await createMembership({ group, status: 'paused' });
    await createMembership({ group, status: 'left' });

    expect(await fetchRosterItems(group)).toMatchObject([{ status: 'paused' }]);
  });

  it('reports a student without a signature', async () => {
    expect((await fetchRosterStudent(await createMembership())).hasSignedRules).toBe(false);
  });

  it('sums the unpaid part of overdue charges as the debt', async () => {
    const membership = await createMembership();
    const dueDate = '2027-03-07';
    await createCharge(membership, { amountMinor: 120_000, paidMinor: 50_000, dueDate });
    await createCharge(membership, { amountMinor: 5_000, dueDate });
    await createCharge(membership, { status: 'cancelled', dueDate });
    await createCharge(membership, { dueDate: '2027-03-10' });

    expect((await fetchRosterStudent(membership)).debtMinor).toBe(75_000);
  });

  it.each([
    ['2027-03-07T21:59:59Z', 0],
    ['2027-03-07T22:00:00Z', 50_000],
  ])('at %s, a charge due on 7 March gives debtMinor=%i', async (now, expectedDebtMinor) => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-07' });
    testServer.context.clock.setNow(now);

    expect((await fetchRosterStudent(membership)).debtMinor).toBe(expectedDebtMinor);
  });

  it.each([
    ['2027-03-01', '2027-03-01'],
    ['2027-02-01', null],
  ])('a paid fee for %s gives paidMonth=%s', async (billingMonth, expectedMonth) => {
    const membership = await createMembership();
    await createCharge(membership, {
      chargeType: 'monthly',
      billingMonth,
      status: 'paid',
      paidMinor: 50_000,
    });

    expect((await fetchRosterStudent(membership)).paidMonth).toBe(expectedMonth);
  });
});

describe('warnings', () => {
  it.each([
    [
      { '2027-03-01': 'present', '2027-03-03': 'absent', '2027-03-08': 'absent' },
      ['consecutive_absences'],
    ],
    [{ '2027-03-08': 'absent' }, []],
    [{ '2027-03-01': 'absent', '2027-03-03': 'excused', '2027-03-08': 'absent' }, []],
    [{ '2027-03-08': 'present', '2027-03-01': 'absent', '2027-03-03': 'absent' }, []],
  ])('marks %j give %j', async (marksByDate, expectedWarnings) => {
    const membership = await createMembership();
    await createMarkHistory(membership, marksByDate);

    expect((await fetchRosterStudent(membership)).warnings).toEqual(expectedWarnings);
  });

  it('counts two absences around an unmarked session as consecutive', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, {
      '2027-03-01': 'present',
      '2027-03-03': 'absent',
      '2027-03-08': 'absent',
    });
    await createSession(membership.group, { date: '2027-03-05' });

    expect((await fetchRosterStudent(membership)).warnings).toEqual(['consecutive_absences']);
  });

  it('ignores an absence from a cancelled session', async () => {
    const membership = await createMembership();
    await createMarkHistory(membership, { '2027-03-03': 'absent' });
    await createMarkHistory(membership, { '2027-03-08': 'absent' }, { status: 'cancelled' });

    expect((await fetchRosterStudent(membership)).warnings).toEqual([]);
  });

  it.each([
    [[{ visitsLeft: 2, validTo: '2027-03-14' }], []],
    [[{ visitsLeft: 1 }], ['pass_visits_low']],
    [[{ validTo: '2027-03-13' }], ['pass_expiring']],
    [[{ visitsLeft: 1, validTo: '2027-03-10' }], ['pass_visits_low', 'pass_expiring']],
    [[{ visitsLeft: 1, validTo: '2027-03-11' }, { visits: 8 }], []],
    [[{ visitsLeft: 1 }, { visits: null }], []],
    [[], ['no_valid_pass']],
    [[{ visitsLeft: 0 }, { validTo: '2027-03-09' }], ['no_valid_pass']],
  ])('passes %j of a student billed by pass give %j', async (passValues, expectedWarnings) => {
    const membership = await createMembership({ billingMode: 'pass' });
    for (const values of passValues) await createPass(membership, values);

    expect((await fetchRosterStudent(membership)).warnings).toEqual(expectedWarnings);
  });

  it('gives a paused student no warning', async () => {
    const membership = await createMembership({ billingMode: 'pass', status: 'paused' });

    expect((await fetchRosterStudent(membership)).warnings).toEqual([]);
  });
});

describe('GET /clubs/:id/roster', () => {
  it("lists the club's group and individual students", async () => {
    const group = await createGroup();
    const { club } = group;
    await createNamedMembership('Anna Bondar', { group });
    await createNamedMembership('Taras Petrenko', { club, group: null });
    await createMembership();

    const { body } = await requestAs(club.owner).get(`/clubs/${club.id}/roster`);

    expect(body).toMatchObject({
      groups: [{ name: 'Dolphins', capacity: 20 }],
      items: [
        { participantName: 'Anna Bondar', groupId: group.id },
        { participantName: 'Taras Petrenko', groupId: null },
      ],
    });
  });

  it('returns an empty roster for a club without groups', async () => {
    const club = await createClub();

    const { body } = await requestAs(club.owner).get(`/clubs/${club.id}/roster`);

    expect(body).toEqual({
      clubName: 'Dnipro Swim School',
      currency: 'UAH',
      groups: [],
      items: [],
    });
  });
});
