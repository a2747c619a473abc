import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import type { AppContext } from '../../config/context.js';
import { paymentAllocations, type PaymentRow, payments } from '../../models/finance.js';
import { users } from '../../models/users.js';
import type { ChargeDetails } from '../../schemas/charges.js';
import type { Payment } from '../../schemas/payments.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, type Page, PAGE_SIZE } from '../../utils/pagination.js';

const voidingUsers = alias(users, 'voiding_users');
const PAYMENT_COLUMNS = { ...getTableColumns(payments), recordedByName: users.displayName };

function listPayments(
  { database }: AppContext,
  condition: SQL | undefined,
): Promise<(Payment & PaymentRow)[]> {
  return database
    .select({ ...PAYMENT_COLUMNS, voidedByName: voidingUsers.displayName })
    .from(payments)
    .leftJoin(users, eq(users.id, payments.recordedBy))
    .leftJoin(voidingUsers, eq(voidingUsers.id, payments.voidedBy))
    .where(condition)
    .orderBy(desc(payments.sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

export async function getPayment(context: AppContext, paymentId: string): Promise<Payment> {
  const [payment] = await listPayments(context, eq(payments.id, paymentId));
  if (!payment) throw new NotFoundError('payment', paymentId);
  return payment;
}

/** Lists a membership's payments, voided ones included, newest first. */
export async function listPaymentHistory(
  context: AppContext,
  membershipId: string,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<Page<Payment>> {
  const condition = and(
    eq(payments.membershipId, membershipId),
    lt(payments.sequenceNumber, cursor),
  );
  return createSequencePage(await listPayments(context, condition));
}

export async function listChargePayments(
  { database }: AppContext,
  chargeId: string,
): Promise<ChargeDetails['payments']> {
  const rows = await database
    .select({ ...PAYMENT_COLUMNS, allocatedMinor: paymentAllocations.amountMinor })
    .from(paymentAllocations)
    .innerJoin(payments, eq(payments.id, paymentAllocations.paymentId))
    .leftJoin(users, eq(users.id, payments.recordedBy))
    .where(eq(paymentAllocations.chargeId, chargeId))
    .orderBy(payments.paymentDate, payments.sequenceNumber);
  // A voided payment has no allocations.
  return rows.map((row) => ({ ...row, voidedByName: null }));
}
