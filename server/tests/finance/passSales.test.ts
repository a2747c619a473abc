import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  createCharge,
  createMembership,
  createPass,
  createPassType,
  createSession,
} from '../support/factories.js';
import {
  createPerVisitMembership,
  getFinance,
  markSession,
  patchAsCoach,
  postAsCoach,
  postPass,
  postPayment,
} from '../support/financeFactories.js';
import { requestAs, testServer } from '../support/testServer.js';

async function attendSessions(membership, dates) {
  for (const date of dates)
    await markSession(membership, await createSession(membership.group, { date }));
}

async function sellPassFromMarch1(membership, { passTypeValues = {}, ...values } = {}) {
  const passType = await createPassType(membership.group, passTypeValues);
  const response = await postPass(membership, passType, {
    validFrom: '2027-03-01',
    ...values,
  }).expect(201);
  return response.body;
}

describe('POST /passes', () => {
  it('returns a pass valid through validFrom + validDays − 1, with its charge', async () => {
    const pass = await sellPassFromMarch1(await createPerVisitMembership());

    expect(pass).toMatchObject({
      validTo: '2027-03-30',
      visitsLeft: 4,
      status: 'active',
      charge: {
        description: '4-visit pass',
        amountMinor: 70_000,
        dueDate: '2027-03-10',
        status: 'due',
      },
    });
  });

  it('creates one pass and one charge when an id is repeated in parallel', async () => {
    const membership = await createPerVisitMembership();
    const passType = await createPassType(membership.group);
    const id = randomUUID();

    await Promise.all(
      Array.from({ length: 8 }, () => postPass(membership, passType, { id }).expect(201)),
    );

    expect(await getFinance(membership)).toMatchObject({ balanceMinor: -70_000, passes: [{ id }] });
  });

  it('returns 422 for the id of another club’s pass', async () => {
    const otherPass = await createPass(await createMembership());
    const membership = await createMembership();

    const response = await postPass(membership, await createPassType(membership.group), {
      id: otherPass.id,
    });

    expect([response.status, response.body.code]).toEqual([422, 'record_id_in_use']);
  });

  it('returns 422 for another club’s pass type', async () => {
    const otherPassType = await createPassType((await createMembership()).group);

    const response = await postPass(await createMembership(), otherPassType);

    expect([response.status, response.body.code]).toEqual([422, 'pass_type_not_offered']);
  });

  it('returns 422 for a member who has left', async () => {
    const membership = await createMembership({ status: 'left' });

    const response = await postPass(membership, await createPassType(membership.group));

    expect([response.status, response.body.code]).toEqual([422, 'pass_member_left']);
  });

  it('stores the billing mode that the coach chose', async () => {
    const membership = await createMembership();

    await sellPassFromMarch1(membership, { billingMode: 'pass' });

    expect((await getFinance(membership)).billingMode).toBe('pass');
  });
});

describe('a pass bought after class', () => {
  it('covers the unpaid visits within its validity and cancels their charges', async () => {
    const membership = await createPerVisitMembership();
    await attendSessions(membership, ['2027-02-26', '2027-03-03', '2027-03-08']);

    const pass = await sellPassFromMarch1(membership);

    expect(pass.visitsLeft).toBe(2);
    expect((await getFinance(membership)).balanceMinor).toBe(-90_000);
  });

  it('does not cover a visit that a payment settled', async () => {
    const membership = await createPerVisitMembership();
    await attendSessions(membership, ['2027-03-03']);
    await postPayment(membership, { amountMinor: 20_000 });

    expect((await sellPassFromMarch1(membership)).visitsLeft).toBe(4);
  });

  it('covers no more visits than it holds, earliest first', async () => {
    const membership = await createPerVisitMembership();
    await attendSessions(membership, ['2027-03-08', '2027-03-03']);

    const pass = await sellPassFromMarch1(membership, { passTypeValues: { visits: 1 } });

    expect(pass).toMatchObject({
      status: 'used',
      usedVisits: [{ startsAt: '2027-03-03T15:00:00.000Z', groupName: 'Dolphins' }],
    });
  });

  it.each([
    ['groupPrice', 4],
    ['pass', 3],
  ])(
    'in a monthly group with billingMode=%s has %d visits left',
    async (billingMode, expectedVisitsLeft) => {
      const membership = await createMembership({ billingMode });
      await attendSessions(membership, ['2027-03-03']);

      expect((await sellPassFromMarch1(membership)).visitsLeft).toBe(expectedVisitsLeft);
    },
  );

  it('does not cover the visits of a month whose fee is paid', async () => {
    const membership = await createMembership();
    await createCharge(membership, { chargeType: 'monthly', billingMonth: '2027-03-01' });
    await postPayment(membership);
    await attendSessions(membership, ['2027-03-03']);

    expect((await sellPassFromMarch1(membership, { billingMode: 'pass' })).visitsLeft).toBe(4);
  });

  it('is previewed with the visits and charges that it would replace', async () => {
    const membership = await createPerVisitMembership();
    const passType = await createPassType(membership.group);
    await attendSessions(membership, ['2027-03-03', '2027-03-08']);

    const response = await requestAs(membership.club.owner)
      .get('/passes/preview')
      .query({ membershipId: membership.id, passTypeId: passType.id, validFrom: '2027-03-01' });

    expect(response.body).toEqual({
      validTo: '2027-03-30',
      visitsLeft: 2,
      coveredDates: ['2027-03-03', '2027-03-08'],
      cancelledChargesMinor: 40_000,
      monthlyChargeMinor: 0,
    });
  });
});

describe('POST /passes/:id/cancel', () => {
  it('cancels the pass’s charge and bills its visits one by one', async () => {
    const membership = await createPerVisitMembership();
    await attendSessions(membership, ['2027-03-03']);
    const pass = await sellPassFromMarch1(membership);

    await postAsCoach(membership, `/passes/${pass.id}/cancel`).expect(200);

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: -20_000,
      passes: [{ status: 'cancelled', visitsLeft: 4 }],
    });
  });
});

describe('the validity of a pass', () => {
  it.each([
    ['2027-03-10T21:59:59Z', 'active'],
    ['2027-03-10T22:00:00Z', 'expired'],
  ])('that ends on 10 March is, at %s, %s', async (now, expectedStatus) => {
    const membership = await createMembership();
    await createPass(membership, { validTo: '2027-03-10' });
    testServer.context.clock.setNow(now);

    const response = await requestAs(membership.guardian).get(
      `/memberships/${membership.id}/passes`,
    );

    expect(response.body.items).toMatchObject([{ status: expectedStatus }]);
  });

  it.each([
    ['2027-03-01', '2027-03-12', '2027-03-22'],
    ['2027-03-16', '2027-03-25', '2027-03-29'],
    ['2027-02-01', '2027-03-09', '2027-03-09'],
    ['2027-04-01', '2027-04-30', '2027-04-30'],
  ])(
    'from %s to %s ends on %s after a pause from 10 to 20 March',
    async (validFrom, validTo, expectedValidTo) => {
      const membership = await createMembership();
      await createPass(membership, { validFrom, validTo });
      await patchAsCoach(membership, `/memberships/${membership.id}`, { status: 'paused' });
      testServer.context.clock.setNow('2027-03-20T10:00:00Z');

      await patchAsCoach(membership, `/memberships/${membership.id}`, { status: 'active' });

      expect((await getFinance(membership)).passes).toMatchObject([{ validTo: expectedValidTo }]);
    },
  );
});
