import { describe, expect, it } from 'vitest';

import { createMembership, createPass, createSession } from '../support/factories.js';
import {
  buildMark,
  createPerVisitMembership,
  getFinance,
  markSession,
  patchAsCoach,
  postAsCoach,
  putMarks,
} from '../support/financeFactories.js';

/** Marks a per-visit member present today, after creating one pass for each of `passValues`. */
async function createAttendedSession(...passValues) {
  const membership = await createPerVisitMembership();
  for (const values of passValues) await createPass(membership, values);
  const session = await createSession(membership.group);
  await markSession(membership, session);
  return { membership, session };
}

describe('a present mark', () => {
  it('takes one visit from a pass and creates no charge', async () => {
    const { membership } = await createAttendedSession({ visits: 4 });

    expect(await getFinance(membership)).toMatchObject({
      passes: [{ visitsLeft: 3 }],
      charges: [],
    });
  });

  it('makes the pass used at its last visit', async () => {
    const { membership } = await createAttendedSession({ visits: 1 });

    expect((await getFinance(membership)).passes).toMatchObject([
      { visitsLeft: 0, status: 'used' },
    ]);
  });

  it('is covered by an unlimited pass', async () => {
    const { membership } = await createAttendedSession({ visits: null });

    expect(await getFinance(membership)).toMatchObject({
      passes: [{ visitsLeft: null, status: 'active' }],
      charges: [],
    });
  });

  it('uses the pass with the earliest validTo', async () => {
    const { membership } = await createAttendedSession(
      { validTo: '2027-03-30' },
      { validTo: '2027-03-15' },
    );

    expect((await getFinance(membership)).passes).toMatchObject([
      { validTo: '2027-03-15', visitsLeft: 3 },
      { validTo: '2027-03-30', visitsLeft: 4 },
    ]);
  });

  it('uses a pass that was valid on the session’s date and has expired since', async () => {
    const membership = await createPerVisitMembership();
    await createPass(membership, { validTo: '2027-03-05' });

    await markSession(membership, await createSession(membership.group, { date: '2027-03-05' }));

    expect((await getFinance(membership)).passes).toMatchObject([
      { visitsLeft: 3, status: 'expired' },
    ]);
  });

  it('creates one charge due that day in a per-visit group without a valid pass', async () => {
    const { membership } = await createAttendedSession({ validFrom: '2027-03-11' });

    expect((await getFinance(membership)).charges).toMatchObject([
      { description: 'Class on 10 March', amountMinor: 20_000, dueDate: '2027-03-10' },
    ]);
  });

  it('charges the personal price', async () => {
    const membership = await createPerVisitMembership({ personalPriceMinor: 15_000 });

    await markSession(membership, await createSession(membership.group));

    expect((await getFinance(membership)).balanceMinor).toBe(-15_000);
  });

  it('creates no charge in a monthly group', async () => {
    const membership = await createMembership();

    await markSession(membership, await createSession(membership.group));

    expect((await getFinance(membership)).charges).toEqual([]);
  });

  it('does not bill a visit again after the coach cancelled its charge', async () => {
    const { membership, session } = await createAttendedSession();
    const [charge] = (await getFinance(membership)).charges;
    await postAsCoach(membership, `/charges/${charge.id}/cancel`);
    await markSession(membership, session, 'absent');

    await markSession(membership, session);

    expect((await getFinance(membership)).balanceMinor).toBe(0);
  });
});

describe('a batch of marks', () => {
  it.each([
    ['takes one visit', 4, { balanceMinor: 0, passes: [{ visitsLeft: 3 }] }],
    ['creates one charge', 0, { balanceMinor: -20_000 }],
  ])(
    '%s when it is replayed 20 times in parallel',
    async (_outcome, visitsLeft, expectedFinance) => {
      const membership = await createPerVisitMembership();
      await createPass(membership, { visitsLeft });
      const marks = [buildMark(membership, await createSession(membership.group))];

      await Promise.all(Array.from({ length: 20 }, () => putMarks(membership, marks)));

      expect(await getFinance(membership)).toMatchObject(expectedFinance);
    },
  );

  it('gives the last visit to the earlier session and charges the later one', async () => {
    const membership = await createPerVisitMembership();
    await createPass(membership, { visits: 1 });
    const laterSession = await createSession(membership.group, { date: '2027-03-08' });
    const earlierSession = await createSession(membership.group, { date: '2027-03-03' });

    await putMarks(membership, [
      buildMark(membership, laterSession),
      buildMark(membership, earlierSession),
    ]);

    expect((await getFinance(membership)).charges).toMatchObject([{ dueDate: '2027-03-08' }]);
  });

  it('spends the last visit once when two sessions are marked in parallel', async () => {
    const membership = await createPerVisitMembership();
    await createPass(membership, { visits: 1 });
    const sessions = [
      await createSession(membership.group, { date: '2027-03-08' }),
      await createSession(membership.group),
    ];

    await Promise.all(sessions.map((session) => markSession(membership, session)));

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: -20_000,
      passes: [{ visitsLeft: 0 }],
    });
  });
});

describe.each(['absent', 'excused'])('a correction from present to %s', (mark) => {
  it('returns the visit to the same pass and makes it active again', async () => {
    const { membership, session } = await createAttendedSession({ visits: 1 });
    await createPass(membership, { visitsLeft: 2, validTo: '2027-03-12' });

    await markSession(membership, session, mark);

    expect((await getFinance(membership)).passes).toMatchObject([
      { visitsLeft: 2 },
      { visitsLeft: 1, status: 'active' },
    ]);
  });

  it('cancels the visit charge', async () => {
    const { membership, session } = await createAttendedSession();

    await markSession(membership, session, mark);

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: 0,
      charges: [{ status: 'cancelled' }],
    });
  });
});

describe('a change of a marked session', () => {
  it.each([
    [['cancelled'], 4],
    [['cancelled', 'planned'], 3],
  ])('to the statuses %j leaves %d visits on the pass', async (statuses, expectedVisitsLeft) => {
    const { membership, session } = await createAttendedSession({ visits: 4 });

    for (const status of statuses)
      await patchAsCoach(membership, `/sessions/${session.id}`, { status });

    expect((await getFinance(membership)).passes).toMatchObject([
      { visitsLeft: expectedVisitsLeft },
    ]);
  });

  it.each([
    [['cancelled'], 0],
    [['cancelled', 'planned'], -20_000],
  ])(
    'to the statuses %j leaves a balance of %d without a pass',
    async (statuses, expectedBalanceMinor) => {
      const { membership, session } = await createAttendedSession();

      for (const status of statuses)
        await patchAsCoach(membership, `/sessions/${session.id}`, { status });

      expect((await getFinance(membership)).balanceMinor).toBe(expectedBalanceMinor);
    },
  );

  it('to another date moves the due date of the visit charge', async () => {
    const { membership, session } = await createAttendedSession();

    await patchAsCoach(membership, `/sessions/${session.id}`, { startsAt: '2027-03-09T15:00:00Z' });

    expect((await getFinance(membership)).charges).toMatchObject([
      { status: 'due', dueDate: '2027-03-09' },
    ]);
  });

  it('to a date outside the pass’s validity returns the visit and charges it', async () => {
    const { membership, session } = await createAttendedSession({ validFrom: '2027-03-10' });

    await patchAsCoach(membership, `/sessions/${session.id}`, { startsAt: '2027-03-09T15:00:00Z' });

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: -20_000,
      passes: [{ visitsLeft: 4 }],
    });
  });

  it('to a date within a pass’s validity replaces the unpaid charge with a visit', async () => {
    const { membership, session } = await createAttendedSession({ validTo: '2027-03-09' });

    await patchAsCoach(membership, `/sessions/${session.id}`, { startsAt: '2027-03-09T15:00:00Z' });

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: 0,
      passes: [{ visitsLeft: 3 }],
    });
  });
});
