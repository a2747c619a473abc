import { describe, expect, it } from 'vitest';

import { charges, payments } from '../../src/models/finance.js';
import { createCharge, createMembership } from '../support/factories.js';
import {
  createPendingPaymentNotice,
  readInbox,
  reportPayment,
} from '../support/notificationFactories.js';
import { listRows } from '../support/tables.js';
import { requestAs, testServer, TODAY } from '../support/testServer.js';

const PAID_CHARGE = { status: 'paid', paidMinor: 50_000 } as const;

function decideNotice(notice, decision) {
  return requestAs(notice.coach).patch(`/payment-notices/${notice.id}`).send(decision);
}

describe('reporting a payment', () => {
  it('notifies the coach and leaves the balance unchanged', async () => {
    const { coach, charge } = await createPendingPaymentNotice();

    const response = await requestAs(coach).get(`/clubs/${charge.clubId}/payment-notices`);

    expect(response.body.items).toMatchObject([
      { participantName: 'Sofia Melnyk', chargeDescription: 'Tournament fee', excessMinor: 0 },
    ]);
    expect(await readInbox(coach)).toMatchObject([
      { title: 'Payment to confirm', target: { subjectId: charge.id } },
    ]);
    expect(await listRows(charges)).toMatchObject([{ status: 'due', paidMinor: 0 }]);
  });

  it('returns the first notice for a repeated id', async () => {
    const { id, guardian, charge } = await createPendingPaymentNotice();

    expect((await reportPayment(guardian, charge, { id })).body.id).toBe(id);
  });

  it('returns 422 for a second pending notice', async () => {
    const { guardian, charge } = await createPendingPaymentNotice();

    expect((await reportPayment(guardian, charge)).body.code).toBe('payment_notice_pending');
  });

  it.each([
    [{}, { amountMinor: 50_001 }, 'payment_notice_amount_exceeded'],
    [{}, { paymentDate: '2027-03-11' }, 'payment_notice_future_date'],
    [{ status: 'cancelled' }, {}, 'payment_notice_charge_closed'],
  ])(
    'rejects the charge %o and the payment %o with %s',
    async (chargeValues, paymentValues, expectedCode) => {
      const membership = await createMembership();
      const charge = await createCharge(membership, chargeValues);

      const response = await reportPayment(membership.guardian, charge, paymentValues).expect(422);

      expect(response.body.code).toBe(expectedCode);
    },
  );

  it('allows a new notice after a withdrawal', async () => {
    const { id, guardian, charge } = await createPendingPaymentNotice();

    await requestAs(guardian).delete(`/payment-notices/${id}`).expect(204);

    expect((await reportPayment(guardian, charge)).status).toBe(201);
  });
});

describe('deciding a notice', () => {
  it('records one payment for two concurrent confirmations', async () => {
    const notice = await createPendingPaymentNotice();

    await Promise.all([
      decideNotice(notice, { status: 'confirmed' }).expect(200),
      decideNotice(notice, { status: 'confirmed' }).expect(200),
    ]);

    expect(await listRows(payments)).toMatchObject([
      { amountMinor: 50_000, method: 'transfer', paymentDate: TODAY, recordedBy: notice.coach.id },
    ]);
    expect(await listRows(charges)).toMatchObject([{ status: 'paid' }]);
    expect(await readInbox(notice.guardian)).toMatchObject([{ title: 'Payment recorded' }]);
  });

  it.each([PAID_CHARGE, { status: 'cancelled' } as const, { paidMinor: 20_000 }])(
    'requires allowsExcess after the charge changes to %o',
    async (chargeValues) => {
      const notice = await createPendingPaymentNotice();
      await testServer.context.database.update(charges).set(chargeValues);

      const response = await decideNotice(notice, { status: 'confirmed' });

      expect(response.body.code).toBe('payment_notice_excess');
      expect(await listRows(payments)).toEqual([]);
    },
  );

  it('records the payment for a cancelled charge as credit with allowsExcess', async () => {
    const notice = await createPendingPaymentNotice();
    await testServer.context.database.update(charges).set({ status: 'cancelled' });

    await decideNotice(notice, { status: 'confirmed', allowsExcess: true }).expect(200);

    expect(await listRows(payments)).toMatchObject([{ amountMinor: 50_000 }]);
    expect(await listRows(charges)).toMatchObject([{ status: 'cancelled', paidMinor: 0 }]);
  });

  it('notifies the family of a declined notice and sets canReport', async () => {
    const notice = await createPendingPaymentNotice();

    await decideNotice(notice, { status: 'declined' }).expect(200);

    const response = await requestAs(notice.guardian).get(
      `/charges/${notice.chargeId}/payment-notice`,
    );
    expect(response.body).toMatchObject({ canReport: true, notice: { status: 'declined' } });
    expect(await readInbox(notice.guardian)).toMatchObject([{ title: 'Payment not confirmed' }]);
  });

  it('declines the notice of a paid charge without a notification', async () => {
    const notice = await createPendingPaymentNotice();
    await testServer.context.database.update(charges).set(PAID_CHARGE);

    await decideNotice(notice, { status: 'declined' }).expect(200);

    expect(await readInbox(notice.guardian)).toEqual([]);
  });

  it.each([
    ['declining', (notice) => decideNotice(notice, { status: 'declined' })],
    ['withdrawing', ({ id, guardian }) => requestAs(guardian).delete(`/payment-notices/${id}`)],
  ])('returns 422 for %s a confirmed notice', async (_action, sendRequest) => {
    const notice = await createPendingPaymentNotice();
    await decideNotice(notice, { status: 'confirmed' }).expect(200);

    const response = await sendRequest(notice).expect(422);

    expect(response.body.code).toBe('payment_notice_decided');
  });
});
