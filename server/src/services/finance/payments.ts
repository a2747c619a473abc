import { and, eq, isNull } from 'drizzle-orm';

import { allocatePayments, updatePaidAmounts } from './allocation.js';
import { addPayment } from './ledger.js';
import { getPayment } from './paymentQueries.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { charges, paymentAllocations, payments } from '../../models/finance.js';
import type { CreatePaymentInput, Payment } from '../../schemas/payments.js';
import { RuleError } from '../../utils/errors.js';
import { getClubSettings } from '../clubSettings.js';
import { lockMembership } from '../locks.js';

async function assertChargeOfMembership(
  { database }: AppContext,
  membershipId: string,
  chargeId: string,
): Promise<void> {
  const chargeCount = await database.$count(
    charges,
    and(eq(charges.id, chargeId), eq(charges.membershipId, membershipId)),
  );
  if (chargeCount === 0) {
    throw new RuleError(
      'charge_of_other_member',
      `chargeId=${chargeId} does not belong to membershipId=${membershipId}`,
      { field: 'chargeId' },
    );
  }
}

export function recordPayment(
  userContext: UserContext,
  request: CreatePaymentInput,
): Promise<Payment> {
  const { membershipId, chargeId, paymentDate } = request;
  return runInTransaction(userContext, async (context) => {
    const { clubId } = await lockMembership(context, membershipId);
    if (chargeId) await assertChargeOfMembership(context, membershipId, chargeId);
    const { today } = await getClubSettings(context, clubId);
    if (paymentDate > today) {
      throw new RuleError(
        'payment_date_in_future',
        `paymentDate=${paymentDate} is after today=${today}`,
        { field: 'paymentDate' },
      );
    }
    const payment = await addPayment(context, { ...request, clubId, recordedBy: context.userId });
    return getPayment(context, payment.id);
  });
}

/** Reopens the charges that the payment paid. Credit from other payments then pays them. */
export function voidPayment(userContext: UserContext, paymentId: string): Promise<Payment> {
  return runInTransaction(userContext, async (context) => {
    const { database, clock, userId } = context;
    const { membershipId } = await getPayment(context, paymentId);
    await lockMembership(context, membershipId);
    await database
      .update(payments)
      .set({ voidedAt: clock.getNow(), voidedBy: userId })
      .where(and(eq(payments.id, paymentId), isNull(payments.voidedAt)));
    const deletedAllocations = await database
      .delete(paymentAllocations)
      .where(eq(paymentAllocations.paymentId, paymentId))
      .returning();
    await updatePaidAmounts(
      context,
      deletedAllocations.map((allocation) => allocation.chargeId),
    );
    await allocatePayments(context, [membershipId]);
    return getPayment(context, paymentId);
  });
}
