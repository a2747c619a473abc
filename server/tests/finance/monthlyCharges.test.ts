import { describe, expect, it } from 'vitest';

import { connectDatabase } from '../../src/config/database.js';
import { monthlyChargeJob } from '../../src/workers/monthlyChargeJob.js';
import { createClub, createGroup, createMembership } from '../support/factories.js';
import {
  createMidMarchMembership,
  createPerVisitMembership,
  getFinance,
  patchAsCoach,
  postAsCoach,
  postPayment,
  runMonthlyJobAt,
  updateMembershipAt,
} from '../support/financeFactories.js';
import { NOW, testServer } from '../support/testServer.js';

const APRIL_1 = '2027-04-01T06:00:00Z';
const MAY_3 = '2027-05-03T06:00:00Z';

async function listBilledMonths(membership) {
  return (await getFinance(membership)).charges.map((charge) => charge.billingMonth);
}

describe('the monthly job', () => {
  it('creates a charge due on the 7th when it first runs on the 3rd', async () => {
    const membership = await createMidMarchMembership();

    await runMonthlyJobAt('2027-04-03T06:00:00Z');

    expect((await getFinance(membership)).charges).toMatchObject([
      { description: 'Fee for April 2027', amountMinor: 120_000, dueDate: '2027-04-07' },
    ]);
  });

  it('starts the month in each club’s time zone', async () => {
    const kyivMember = await createMidMarchMembership();
    const londonMember = await createMidMarchMembership({
      club: await createClub({ timeZone: 'Europe/London' }),
    });

    await runMonthlyJobAt('2027-03-31T21:00:00Z');

    expect(await listBilledMonths(kyivMember)).toEqual(['2027-04-01']);
    expect(await listBilledMonths(londonMember)).toEqual([]);
  });

  it('bills both months after an outage over two month starts', async () => {
    const membership = await createMidMarchMembership();
    await runMonthlyJobAt(NOW);

    await runMonthlyJobAt(MAY_3);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01', '2027-05-01']);
  });

  it('creates each charge once when two servers run it at the same time', async () => {
    const group = await createGroup();
    const members = await Promise.all(Array.from({ length: 5 }, () => createMembership({ group })));
    const { context } = testServer;
    const secondConnection = connectDatabase(context.environment.DATABASE_URL, context.logger);

    await Promise.all([
      monthlyChargeJob.run(context),
      monthlyChargeJob.run({ ...context, ...secondConnection }),
    ]).finally(() => secondConnection.pool.end());

    expect(await Promise.all(members.map(listBilledMonths))).toEqual(Array(5).fill(['2027-03-01']));
  });

  it('bills no month before the membership was entered', async () => {
    const membership = await createMembership({ joinDate: '2026-09-01' });

    await runMonthlyJobAt(NOW);

    expect(await listBilledMonths(membership)).toEqual(['2027-03-01']);
  });

  it.each([
    ['a member who joins on the 2nd', () => createMembership({ joinDate: '2027-03-02' })],
    ['a member who has left', () => createMembership({ status: 'left' })],
    ['a member billed by pass', () => createMembership({ billingMode: 'pass' })],
    ['a member with a personal price of zero', () => createMembership({ personalPriceMinor: 0 })],
    ['a member without a group', () => createMembership({ group: null })],
    ['a member of a per-visit group', () => createPerVisitMembership()],
  ])('does not bill %s', async (_description, createMember) => {
    const membership = await createMember();

    await runMonthlyJobAt(NOW);

    expect(await listBilledMonths(membership)).toEqual([]);
  });

  it('skips a paused month when it catches up', async () => {
    const membership = await createMidMarchMembership();
    await updateMembershipAt(NOW, membership, { status: 'paused' });
    await updateMembershipAt('2027-04-20T10:00:00Z', membership, { status: 'active' });

    await runMonthlyJobAt(MAY_3);

    expect(await listBilledMonths(membership)).toEqual(['2027-05-01']);
  });

  it('bills a member who was active on the 1st and left during an outage', async () => {
    const membership = await createMidMarchMembership();
    await updateMembershipAt('2027-04-20T10:00:00Z', membership, { status: 'left' });

    await runMonthlyJobAt(MAY_3);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it.each(['paused', 'left'])(
    'bills a %s member who resumes on the 1st after that day’s first run',
    async (status) => {
      const membership = await createMidMarchMembership({ status });
      await runMonthlyJobAt(APRIL_1);
      await updateMembershipAt(APRIL_1, membership, { status: 'active' });

      await runMonthlyJobAt(APRIL_1);

      expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
    },
  );

  it('bills a member who transfers to a monthly group on the 1st after that day’s first run', async () => {
    const membership = await createPerVisitMembership();
    const monthlyGroup = await createGroup({ club: membership.club });
    await runMonthlyJobAt(APRIL_1);
    await updateMembershipAt(APRIL_1, membership, { groupId: monthlyGroup.id });

    await runMonthlyJobAt(APRIL_1);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it('bills each month at the price of its group after a transfer during an outage', async () => {
    const membership = await createMidMarchMembership();
    const newGroup = await createGroup({ club: membership.club, priceMinor: 150_000 });
    await updateMembershipAt('2027-04-20T10:00:00Z', membership, { groupId: newGroup.id });

    await runMonthlyJobAt(MAY_3);

    expect((await getFinance(membership)).charges).toMatchObject([
      { billingMonth: '2027-04-01', amountMinor: 120_000 },
      { billingMonth: '2027-05-01', amountMinor: 150_000 },
    ]);
  });

  it('does not create a cancelled charge again', async () => {
    const membership = await createMembership();
    await runMonthlyJobAt(NOW);
    const [charge] = (await getFinance(membership)).charges;
    await postAsCoach(membership, `/charges/${charge.id}/cancel`);

    await runMonthlyJobAt(NOW);

    expect((await getFinance(membership)).charges).toMatchObject([{ status: 'cancelled' }]);
  });

  it('does not bill past months after a switch from passes to the monthly fee', async () => {
    const membership = await createMembership({ billingMode: 'pass' });
    await runMonthlyJobAt(NOW);
    await patchAsCoach(membership, `/memberships/${membership.id}/billing`, {
      billingMode: 'groupPrice',
    });

    await runMonthlyJobAt(APRIL_1);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it('applies a personal price to new charges only', async () => {
    const membership = await createMembership();
    await runMonthlyJobAt(NOW);
    await patchAsCoach(membership, `/memberships/${membership.id}/billing`, {
      personalPriceMinor: 90_000,
    });

    await runMonthlyJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([
      { amountMinor: 120_000 },
      { amountMinor: 90_000 },
    ]);
  });

  it('pays the new charge from credit', async () => {
    const membership = await createMidMarchMembership();
    await postPayment(membership, { amountMinor: 120_000 });

    await runMonthlyJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([{ status: 'paid' }]);
  });
});
