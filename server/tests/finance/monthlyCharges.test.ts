import { describe, expect, it } from 'vitest';

import { connectDatabase } from '../../src/config/database.js';
import { monthlyChargeJob } from '../../src/workers/monthlyChargeJob.js';
import { createClub, createGroup, createMembership } from '../support/factories.js';
import {
  createPerVisitMembership,
  getFinance,
  patchAsCoach,
  postAsCoach,
  postPayment,
} from '../support/financeFactories.js';
import { NOW, requestAs, testServer } from '../support/testServer.js';

const APRIL_1 = '2027-04-01T06:00:00Z';
const MAY_3 = '2027-05-03T06:00:00Z';

function runJobAt(instant) {
  testServer.context.clock.setNow(instant);
  return monthlyChargeJob.run(testServer.context);
}

/** The member joins in mid-March, so April is the first month to bill. */
function createMidMarchMembership(values = {}) {
  return createMembership({ joinDate: '2027-03-05', ...values });
}

function updateMembershipAt(instant, membership, changes) {
  testServer.context.clock.setNow(instant);
  return patchAsCoach(membership, `/memberships/${membership.id}`, changes);
}

async function listBilledMonths(membership) {
  return (await getFinance(membership)).charges.map((charge) => charge.billingMonth);
}

describe('the monthly job', () => {
  it('creates a charge due on the 7th when it first runs on the 3rd', async () => {
    const membership = await createMidMarchMembership();

    await runJobAt('2027-04-03T06:00:00Z');

    expect((await getFinance(membership)).charges).toMatchObject([
      { description: 'Fee for April 2027', amountMinor: 120_000, dueDate: '2027-04-07' },
    ]);
  });

  it('starts the month in each club’s time zone', async () => {
    const kyivMember = await createMidMarchMembership();
    const londonMember = await createMidMarchMembership({
      club: await createClub({ timeZone: 'Europe/London' }),
    });

    await runJobAt('2027-03-31T21:00:00Z');

    expect(await listBilledMonths(kyivMember)).toEqual(['2027-04-01']);
    expect(await listBilledMonths(londonMember)).toEqual([]);
  });

  it('bills both months after an outage over two month starts', async () => {
    const membership = await createMidMarchMembership();
    await runJobAt(NOW);

    await runJobAt(MAY_3);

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

    await runJobAt(NOW);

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

    await runJobAt(NOW);

    expect(await listBilledMonths(membership)).toEqual([]);
  });

  it('skips a paused month when it catches up', async () => {
    const membership = await createMidMarchMembership();
    await updateMembershipAt(NOW, membership, { status: 'paused' });
    await updateMembershipAt('2027-04-20T10:00:00Z', membership, { status: 'active' });

    await runJobAt(MAY_3);

    expect(await listBilledMonths(membership)).toEqual(['2027-05-01']);
  });

  it('bills a member who was active on the 1st and left during an outage', async () => {
    const membership = await createMidMarchMembership();
    await updateMembershipAt('2027-04-20T10:00:00Z', membership, { status: 'left' });

    await runJobAt(MAY_3);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it('bills a member who resumes on the 1st after that day’s first run', async () => {
    const membership = await createMidMarchMembership({ status: 'paused' });
    await runJobAt(APRIL_1);
    await updateMembershipAt(APRIL_1, membership, { status: 'active' });

    await runJobAt(APRIL_1);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it('does not create a cancelled charge again', async () => {
    const membership = await createMembership();
    await runJobAt(NOW);
    const [charge] = (await getFinance(membership)).charges;
    await postAsCoach(membership, `/charges/${charge.id}/cancel`);

    await runJobAt(NOW);

    expect((await getFinance(membership)).charges).toMatchObject([{ status: 'cancelled' }]);
  });

  it('does not bill past months after a switch from passes to the monthly fee', async () => {
    const membership = await createMembership({ billingMode: 'pass' });
    await runJobAt(NOW);
    await patchAsCoach(membership, `/memberships/${membership.id}/billing`, {
      billingMode: 'groupPrice',
    });

    await runJobAt(APRIL_1);

    expect(await listBilledMonths(membership)).toEqual(['2027-04-01']);
  });

  it('applies a personal price to new charges only', async () => {
    const membership = await createMembership();
    await runJobAt(NOW);
    await patchAsCoach(membership, `/memberships/${membership.id}/billing`, {
      personalPriceMinor: 90_000,
    });

    await runJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([
      { amountMinor: 120_000 },
      { amountMinor: 90_000 },
    ]);
  });

  it('pays the new charge from credit', async () => {
    const membership = await createMidMarchMembership();
    await postPayment(membership, { amountMinor: 120_000 });

    await runJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([{ status: 'paid' }]);
  });
});

describe('the prorated first charge', () => {
  async function getOffer(startDate, groupValues = {}) {
    const slots = [1, 3].map((weekday) => ({ weekday, startTime: '17:00' }));
    const group = await createGroup({ slots, ...groupValues });
    const response = await requestAs(group.club.owner)
      .get(`/groups/${group.id}/first-charge`)
      .query({ startDate });
    return response.body.firstChargeOffer;
  }

  it('is 600 for 5 of 10 classes at 1,200', async () => {
    expect(await getOffer('2027-03-16')).toMatchObject({
      amountMinor: 60_000,
      remainingSessionCount: 5,
      totalSessionCount: 10,
    });
  });

  it('is not offered in a per-visit group', async () => {
    expect(await getOffer('2027-03-16', { priceUnit: 'visit' })).toBeNull();
  });

  it('is not offered from the 1st, which the monthly job bills', async () => {
    expect(await getOffer('2027-04-01')).toBeNull();
  });

  it('is that month’s one charge', async () => {
    const membership = await createMidMarchMembership({ status: 'paused' });
    await updateMembershipAt(APRIL_1, membership, { status: 'active', firstChargeMinor: 60_000 });

    await runJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([
      { billingMonth: '2027-04-01', amountMinor: 60_000, dueDate: '2027-04-07' },
    ]);
  });

  it('is not overdue when it is created after the 7th', async () => {
    const membership = await createMidMarchMembership({ status: 'paused' });

    await updateMembershipAt(NOW, membership, { status: 'active', firstChargeMinor: 60_000 });

    expect(await getFinance(membership)).toMatchObject({ balanceMinor: -60_000, debtMinor: 0 });
  });
});
