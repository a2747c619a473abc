import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createCharge, createMembership } from '../support/factories.js';
import { getFinance, postAsCoach, postCharge, postPayment } from '../support/financeFactories.js';
import { requestAs } from '../support/testServer.js';

describe('POST /payments', () => {
  it('pays the chosen charge first and then the oldest', async () => {
    const membership = await createMembership();
    await createCharge(membership, { dueDate: '2027-02-07' });
    await createCharge(membership, { dueDate: '2027-01-07' });
    const chosenCharge = await createCharge(membership, { dueDate: '2027-03-07' });

    await postPayment(membership, { chargeId: chosenCharge.id, amountMinor: 70_000 }).expect(201);

    expect((await getFinance(membership)).charges).toMatchObject([
      { dueDate: '2027-01-07', paidMinor: 20_000 },
      { dueDate: '2027-02-07', paidMinor: 0 },
      { dueDate: '2027-03-07', paidMinor: 50_000 },
    ]);
  });

  it('leaves a debt of 700 when 500 is paid on an overdue 1,200', async () => {
    const membership = await createMembership();
    await createCharge(membership, { amountMinor: 120_000, dueDate: '2027-03-07' });

    await postPayment(membership, { amountMinor: 50_000 });

    expect(await getFinance(membership)).toMatchObject({
      debtMinor: 70_000,
      charges: [{ status: 'due', remainingMinor: 70_000, paidAt: null }],
    });
  });

  it('gives a paid charge the date and method of its last payment', async () => {
    const membership = await createMembership();
    await createCharge(membership);
    await postPayment(membership, { amountMinor: 20_000, paymentDate: '2027-03-02' });

    await postPayment(membership, {
      amountMinor: 30_000,
      paymentDate: '2027-03-05',
      method: 'transfer',
    });

    expect((await getFinance(membership)).charges).toMatchObject([
      { status: 'paid', paidAt: '2027-03-05T10:00:00.000Z', method: 'transfer' },
    ]);
  });

  it('keeps an advance payment as credit that pays the next charge', async () => {
    const membership = await createMembership();
    await postPayment(membership, { amountMinor: 80_000 });

    const response = await postCharge(membership, { amountMinor: 50_000 });

    expect(response.body.status).toBe('paid');
    expect((await getFinance(membership)).balanceMinor).toBe(30_000);
  });

  it('records a payment once when it is retried 20 times in parallel', async () => {
    const membership = await createMembership();
    const id = randomUUID();

    await Promise.all(
      Array.from({ length: 20 }, () => postPayment(membership, { id }).expect(201)),
    );

    expect((await getFinance(membership)).balanceMinor).toBe(50_000);
  });

  it('does not over-allocate a charge that parallel payments choose', async () => {
    const membership = await createMembership();
    const charge = await createCharge(membership);

    await Promise.all(
      Array.from({ length: 5 }, () => postPayment(membership, { chargeId: charge.id }).expect(201)),
    );

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: 200_000,
      charges: [{ paidMinor: 50_000 }],
    });
  });

  it('refuses one of two clubs that send the same id in parallel', async () => {
    const members = [await createMembership(), await createMembership()];
    const id = randomUUID();

    const responses = await Promise.all(members.map((member) => postPayment(member, { id })));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 422]);
  });

  it('returns 422 for another member’s charge', async () => {
    const membership = await createMembership();
    const otherCharge = await createCharge(await createMembership({ group: membership.group }));

    const response = await postPayment(membership, { chargeId: otherCharge.id });

    expect([response.status, response.body.code]).toEqual([422, 'charge_of_other_member']);
  });

  it('returns a field error for a date in the future', async () => {
    const response = await postPayment(await createMembership(), { paymentDate: '2027-03-11' });

    expect(response.body.fieldErrors).toEqual({
      paymentDate: 'The payment date cannot be in the future',
    });
  });

  it('sums a balance beyond the 32-bit range', async () => {
    const membership = await createMembership();

    await Promise.all(
      Array.from({ length: 3 }, () => postPayment(membership, { amountMinor: 999_999_999 })),
    );

    expect((await getFinance(membership)).balanceMinor).toBe(2_999_999_997);
  });
});

describe('POST /payments/:id/void', () => {
  it('reopens the charge that the payment paid', async () => {
    const membership = await createMembership();
    await createCharge(membership);
    const { body: payment } = await postPayment(membership);

    await postAsCoach(membership, `/payments/${payment.id}/void`);

    expect(await getFinance(membership)).toMatchObject({
      balanceMinor: -50_000,
      charges: [{ status: 'due', paidMinor: 0, method: null }],
    });
  });

  it('pays the reopened charge from other credit', async () => {
    const membership = await createMembership();
    await createCharge(membership);
    const { body: payment } = await postPayment(membership);
    await postPayment(membership, { amountMinor: 30_000 });

    await postAsCoach(membership, `/payments/${payment.id}/void`);

    expect((await getFinance(membership)).charges).toMatchObject([{ paidMinor: 30_000 }]);
  });

  it('keeps the payment in the history with who voided it', async () => {
    const membership = await createMembership();
    const { body: payment } = await postPayment(membership);

    await postAsCoach(membership, `/payments/${payment.id}/void`).expect(200);

    const response = await requestAs(membership.guardian).get(
      `/memberships/${membership.id}/payments`,
    );
    expect(response.body.items).toMatchObject([
      { amountMinor: 50_000, voidedAt: '2027-03-10T10:00:00.000Z', voidedByName: 'Olena Koval' },
    ]);
  });
});
