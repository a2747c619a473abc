import { describe, expect, it } from 'vitest';

import { paymentNotices } from '../../src/models/notices.js';
import {
  createCharge,
  createClub,
  createMembership,
  createParticipant,
  createPass,
  createUser,
  insertRow,
} from '../support/factories.js';
import { getFinance, postAsCoach, postPayment } from '../support/financeFactories.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

const IBAN = 'UA213223130000026007233566001';

async function getClubResource({ club }, resourceName) {
  const response = await requestAs(club.owner).get(`/clubs/${club.id}/${resourceName}`).expect(200);
  return response.body;
}

describe('GET /memberships/:id/finance', () => {
  it('returns the same figures to the coach and the guardian', async () => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-06' });
    await createPass(membership);
    await postPayment(membership, { amountMinor: 20_000 });

    const guardianFinance = await getFinance(membership, membership.guardian);

    expect(guardianFinance).toMatchObject({
      balanceMinor: -30_000,
      debtMinor: 30_000,
      charges: [{ overdueDayCount: 4 }],
    });
    expect(await getFinance(membership)).toEqual({
      ...guardianFinance,
      isCoach: true,
      isGuardian: false,
    });
  });

  it.each([
    ['2027-03-07T21:59:59Z', 0],
    ['2027-03-07T22:00:00Z', 50_000],
  ])('at %s counts a debt of %d for a charge due on 7 March', async (now, expectedDebtMinor) => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-07' });
    testServer.context.clock.setNow(now);

    expect((await getFinance(membership)).debtMinor).toBe(expectedDebtMinor);
  });

  it.each([
    ['ФОП Коваль\nUA21 3223 1300 0002 6007 2335 6600 1\n3012345678', IBAN],
    ['iban:ua213223130000026007233566001, mono', IBAN],
    ['UA223223130000026007233566001', undefined],
    ['Картка 4149 4993 1234 5678', undefined],
  ])('finds in the details %j the IBAN %s', async (paymentDetails, expectedIban) => {
    const membership = await createMembership({ club: await createClub({ paymentDetails }) });

    expect((await getFinance(membership)).bankTransfer?.iban).toBe(expectedIban);
  });

  it.each([
    ['due', IBAN],
    ['cancelled', null],
  ])(
    'gives a former member with a %s charge the payment details %s',
    async (status, expectedDetails) => {
      const membership = await createMembership({ status: 'left' });
      await createCharge(membership, { status });

      expect((await getFinance(membership, membership.guardian)).paymentDetails).toBe(
        expectedDetails,
      );
    },
  );

  it.each([
    ['pending', true],
    ['declined', false],
  ])(
    'with a %s payment notice has isAwaitingConfirmation=%s',
    async (status, isAwaitingConfirmation) => {
      const membership = await createMembership();
      const { id: chargeId, clubId, membershipId, amountMinor } = await createCharge(membership);
      await insertRow(paymentNotices, {
        chargeId,
        clubId,
        membershipId,
        amountMinor,
        paymentDate: TODAY,
        method: 'transfer',
        status,
      });

      expect(await getFinance(membership)).toMatchObject({
        balanceMinor: -50_000,
        charges: [{ isAwaitingConfirmation }],
      });
    },
  );

  it('names generated charges and imported passes in the reader’s language', async () => {
    const membership = await createMembership();
    await createCharge(membership, {
      description: null,
      chargeType: 'monthly',
      billingMonth: '2027-03-01',
    });
    await createCharge(membership, { description: null, chargeType: 'visit' });
    await createCharge(membership, { description: null, chargeType: 'openingDebt' });
    await createPass(membership, { name: null });

    const response = await requestAs(membership.guardian)
      .get(`/memberships/${membership.id}/finance`)
      .set('Accept-Language', 'uk');

    expect(response.body).toMatchObject({
      charges: [
        { description: 'Плата за березень 2027' },
        { description: 'Заняття 10 березня' },
        { description: 'Початковий борг' },
      ],
      passes: [{ name: 'Абонемент' }],
    });
  });
});

describe('GET /me/finance', () => {
  it('totals the family’s own memberships per currency', async () => {
    const participant = await createParticipant();
    const swimMembership = await createMembership({ participant });
    const euroClub = await createClub({ name: 'Online chess', currency: 'EUR' });
    await createCharge(swimMembership, { dueDate: '2027-03-01' });
    await createCharge(await createMembership({ participant }), { amountMinor: 30_000 });
    await createCharge(await createMembership({ participant, club: euroClub }), {
      amountMinor: 4_000,
    });
    await createCharge(await createMembership({ group: swimMembership.group }));

    const response = await requestAs(participant.guardian).get('/me/finance');

    expect(response.body.totals).toEqual([
      { currency: 'UAH', unpaidMinor: 80_000, debtMinor: 50_000 },
      { currency: 'EUR', unpaidMinor: 4_000, debtMinor: 0 },
    ]);
  });

  it('does not offset one club’s charge with credit at another', async () => {
    const membership = await createMembership();
    await createCharge(membership);
    await postPayment(await createMembership({ participant: membership.participant }));

    const response = await requestAs(membership.guardian).get('/me/finance');

    expect(response.body.totals).toMatchObject([{ unpaidMinor: 50_000 }]);
  });

  it('returns empty lists to a user without memberships', async () => {
    const response = await requestAs(await createUser()).get('/me/finance');

    expect(response.body).toEqual({ totals: [], memberships: [] });
  });
});

describe('GET /clubs/:id/finance', () => {
  it('sums the non-voided payments by method and by month', async () => {
    const membership = await createMembership();
    await postPayment(membership, { amountMinor: 10_000 });
    await postPayment(membership, {
      amountMinor: 20_000,
      method: 'transfer',
      paymentDate: '2027-03-01',
    });
    await postPayment(membership, { amountMinor: 40_000, paymentDate: '2026-10-01' });
    await postPayment(membership, { paymentDate: '2026-09-30' });
    const { body: mistakenPayment } = await postPayment(membership);
    await postAsCoach(membership, `/payments/${mistakenPayment.id}/void`);

    const finance = await getClubResource(membership, 'finance');

    expect(finance.receivedByMethod).toEqual([
      { method: 'cash', amountMinor: 10_000 },
      { method: 'transfer', amountMinor: 20_000 },
      { method: 'other', amountMinor: 0 },
    ]);
    expect(finance.months.map((month) => month.receivedMinor)).toEqual([
      40_000, 0, 0, 0, 0, 30_000,
    ]);
  });

  it('separates due from overdue amounts', async () => {
    const membership = await createMembership();
    await createCharge(membership, { amountMinor: 10_000 });
    await createCharge(membership, { dueDate: '2027-03-09' });
    await createCharge(membership, { dueDate: '2027-03-08' });

    expect(await getClubResource(membership, 'finance')).toMatchObject({
      dueMinor: 10_000,
      debtMinor: 100_000,
      debtorCount: 1,
    });
  });
});

describe('GET /clubs/:id/debts', () => {
  it('lists current and former debtors with a phone, longest overdue first', async () => {
    const guardian = await createUser({ phone: '+380671234567' });
    const membership = await createMembership({
      participant: await createParticipant({ guardian }),
    });
    const { group } = membership;
    const unclaimedParticipant = await createParticipant({ guardian: null });
    await createCharge(membership, { dueDate: '2027-03-07' });
    await createCharge(membership, { dueDate: TODAY });
    await createCharge(await createMembership({ group }), { dueDate: TODAY });
    await createCharge(
      await createMembership({
        group,
        participant: unclaimedParticipant,
        enteredContact: { guardianPhone: '+380501112233' },
        status: 'left',
      }),
      { amountMinor: 10_000, dueDate: '2027-02-28' },
    );

    expect((await getClubResource(membership, 'debts')).items).toMatchObject([
      { debtMinor: 10_000, overdueDayCount: 10, phone: '+380501112233', hasGuardian: false },
      { debtMinor: 50_000, overdueDayCount: 3, phone: '+380671234567', hasGuardian: true },
    ]);
  });
});

describe('GET /clubs/:id/balances', () => {
  it('omits former members whose balance is zero', async () => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-03-07' });
    await createCharge(membership);
    await createMembership({ group: membership.group, status: 'left' });

    expect((await getClubResource(membership, 'balances')).items).toMatchObject([
      { membershipId: membership.id, balanceMinor: -100_000, debtMinor: 50_000 },
    ]);
  });
});
