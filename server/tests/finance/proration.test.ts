import { describe, expect, it } from 'vitest';

import { createGroup, createMembership } from '../support/factories.js';
import {
  createMidMarchMembership,
  createPerVisitMembership,
  getFinance,
  postAsCoach,
  runMonthlyJobAt,
  updateMembershipAt,
} from '../support/financeFactories.js';
import { NOW, requestAs, testServer } from '../support/testServer.js';

const MARCH_16 = '2027-03-16T10:00:00Z';
const APRIL_1 = '2027-04-01T06:00:00Z';
const SLOTS = [1, 3].map((weekday) => ({ weekday, startTime: '17:00' }));

describe('the prorated first charge', () => {
  async function getOffer(startDate, groupValues = {}) {
    const group = await createGroup({ slots: SLOTS, ...groupValues });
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

    await runMonthlyJobAt(APRIL_1);

    expect((await getFinance(membership)).charges).toMatchObject([
      { billingMonth: '2027-04-01', amountMinor: 60_000, dueDate: '2027-04-07' },
    ]);
  });

  it('is due in six days when it is created after the 7th', async () => {
    const membership = await createMidMarchMembership({ status: 'paused' });

    await updateMembershipAt(NOW, membership, { status: 'active', firstChargeMinor: 60_000 });

    expect((await getFinance(membership)).charges).toMatchObject([{ dueDate: '2027-03-16' }]);
  });
});

describe('a resume in a month whose charge was cancelled', () => {
  async function createPausedMembership() {
    const membership = await createMembership({ group: await createGroup({ slots: SLOTS }) });
    await runMonthlyJobAt(NOW);
    await updateMembershipAt(NOW, membership, { status: 'paused' });
    const [charge] = (await getFinance(membership)).charges;
    await postAsCoach(membership, `/charges/${charge.id}/cancel`);
    return membership;
  }

  it('is offered a prorated charge', async () => {
    const membership = await createPausedMembership();
    testServer.context.clock.setNow(MARCH_16);

    const response = await requestAs(membership.club.owner).get(`/memberships/${membership.id}`);

    expect(response.body.firstChargeOffer).toMatchObject({ amountMinor: 60_000 });
  });

  it('creates the requested charge', async () => {
    const membership = await createPausedMembership();

    await updateMembershipAt(MARCH_16, membership, { status: 'active', firstChargeMinor: 60_000 });

    expect((await getFinance(membership)).balanceMinor).toBe(-60_000);
  });
});

describe('a mid-month transfer to a monthly group', () => {
  function requestOffer(membership, group) {
    return requestAs(group.club.owner)
      .get(`/groups/${group.id}/first-charge`)
      .query({ startDate: '2027-03-16', membershipId: membership.id });
  }

  it('is offered a charge at the new group’s price instead of the personal price', async () => {
    const membership = await createPerVisitMembership({ personalPriceMinor: 10_000 });
    const group = await createGroup({ club: membership.club, slots: SLOTS });

    const response = await requestOffer(membership, group);

    expect(response.body.firstChargeOffer).toMatchObject({ amountMinor: 60_000 });
  });

  it('is offered no charge when the month is already billed', async () => {
    const membership = await createMembership();
    const group = await createGroup({ club: membership.club, slots: SLOTS });
    await runMonthlyJobAt(NOW);

    const response = await requestOffer(membership, group);

    expect(response.body.firstChargeOffer).toBeNull();
  });

  it('returns 403 for the offer of another club’s membership', async () => {
    const response = await requestOffer(await createMembership(), await createGroup());

    expect(response.status).toBe(403);
  });

  it('creates the requested charge once when it is retried', async () => {
    const membership = await createPerVisitMembership();
    const group = await createGroup({ club: membership.club });
    const changes = { groupId: group.id, firstChargeMinor: 60_000 };

    await updateMembershipAt(MARCH_16, membership, changes);
    await updateMembershipAt(MARCH_16, membership, changes);

    expect((await getFinance(membership)).charges).toMatchObject([
      { billingMonth: '2027-03-01', amountMinor: 60_000, dueDate: '2027-03-22' },
    ]);
  });
});
