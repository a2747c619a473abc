import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import {
  getChargeBalance,
  getPaymentNotice,
  type PaymentNoticeDetails,
  selectPaymentNotices,
} from './paymentNoticeQueries.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { paymentNotices } from '../../models/notices.js';
import type {
  CreatePaymentNoticeInput,
  DecidePaymentNoticeInput,
  PaymentNotice,
} from '../../schemas/paymentNotices.js';
import { RuleError } from '../../utils/errors.js';
import { createIdInUseError } from '../clientIds.js';
import { getClubSettings } from '../clubSettings.js';
import { addPayment } from '../finance/ledger.js';
import { lockMembership } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

async function assertPaymentReportable(
  context: UserContext,
  { chargeId, amountMinor, paymentDate }: CreatePaymentNoticeInput,
): Promise<void> {
  const { clubId, unpaidMinor } = await getChargeBalance(context, chargeId);
  if (unpaidMinor === 0) {
    throw new RuleError('payment_notice_charge_closed', `chargeId=${chargeId} has unpaidMinor=0`);
  }
  if (amountMinor > unpaidMinor) {
    throw new RuleError(
      'payment_notice_amount_exceeded',
      `amountMinor=${amountMinor} exceeds unpaidMinor=${unpaidMinor}`,
      { field: 'amountMinor' },
    );
  }
  const { today } = await getClubSettings(context, clubId);
  if (paymentDate > today) {
    throw new RuleError(
      'payment_notice_future_date',
      `paymentDate=${paymentDate} is after today=${today}`,
      { field: 'paymentDate' },
    );
  }
}

/** Returns the notice as read under its membership's lock. */
async function lockPaymentNotice(
  context: UserContext,
  noticeId: string,
): Promise<PaymentNoticeDetails> {
  const { membershipId } = await getPaymentNotice(context, noticeId);
  await lockMembership(context, membershipId);
  return getPaymentNotice(context, noticeId);
}

function assertNoticePending({ id, status }: PaymentNotice): void {
  if (status !== 'pending')
    throw new RuleError('payment_notice_decided', `noticeId=${id} has status=${status}`);
}

export function createPaymentNotice(
  userContext: UserContext,
  { id = randomUUID(), ...input }: CreatePaymentNoticeInput,
): Promise<PaymentNotice> {
  return runInTransaction(userContext, async (context) => {
    const { clubId, membershipId } = await getChargeBalance(context, input.chargeId);
    await lockMembership(context, membershipId);
    const notices = await selectPaymentNotices(
      context,
      eq(paymentNotices.chargeId, input.chargeId),
    );
    const repeatedNotice = notices.find((notice) => notice.id === id);
    if (repeatedNotice) return repeatedNotice;
    if (notices.some((notice) => notice.status === 'pending')) {
      throw new RuleError(
        'payment_notice_pending',
        `chargeId=${input.chargeId} has a pending notice`,
      );
    }
    await assertPaymentReportable(context, input);

    const [notice] = await context.database
      .insert(paymentNotices)
      .values({
        ...input,
        id,
        clubId,
        membershipId,
        reportedBy: context.userId,
        createdAt: context.clock.getNow(),
      })
      .onConflictDoNothing()
      .returning({ id: paymentNotices.id });
    if (!notice) throw createIdInUseError(id);
    await publishEvents(context, [{ type: 'payment_reported', paymentNoticeId: notice.id }]);
    return getPaymentNotice(context, notice.id);
  });
}

/** Repeating a decision changes nothing, so a notice records at most one payment. */
export function decidePaymentNotice(
  userContext: UserContext,
  noticeId: string,
  { status, allowsExcess }: DecidePaymentNoticeInput,
): Promise<PaymentNotice> {
  return runInTransaction(userContext, async (context) => {
    const notice = await lockPaymentNotice(context, noticeId);
    if (notice.status === status) return notice;
    assertNoticePending(notice);

    if (status === 'confirmed') {
      // An excess usually means that a coach has already recorded the same payment manually.
      if (notice.excessMinor > 0 && !allowsExcess) {
        throw new RuleError(
          'payment_notice_excess',
          `noticeId=${noticeId} has excessMinor=${notice.excessMinor} and allowsExcess is not set`,
        );
      }
      await addPayment(context, {
        ...pick(notice, [
          'clubId',
          'membershipId',
          'chargeId',
          'amountMinor',
          'paymentDate',
          'method',
        ]),
        recordedBy: context.userId,
      });
    } else if (notice.excessMinor < notice.amountMinor) {
      // The family is told only while the charge still has an unpaid amount.
      await publishEvents(context, [{ type: 'payment_declined', paymentNoticeId: noticeId }]);
    }
    await context.database
      .update(paymentNotices)
      .set({ status })
      .where(eq(paymentNotices.id, noticeId));
    return { ...notice, status };
  });
}

export function withdrawPaymentNotice(userContext: UserContext, noticeId: string): Promise<void> {
  return runInTransaction(userContext, async (context) => {
    assertNoticePending(await lockPaymentNotice(context, noticeId));
    await context.database.delete(paymentNotices).where(eq(paymentNotices.id, noticeId));
  });
}
