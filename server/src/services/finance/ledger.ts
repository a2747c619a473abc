import { randomUUID } from 'node:crypto';

import { and, eq, inArray, ne } from 'drizzle-orm';
import { chunk, keyBy } from 'es-toolkit';

import { allocatePayments, INSERT_BATCH_SIZE } from './allocation.js';
import type { AppContext } from '../../config/context.js';
import {
  type ChargeRow,
  charges,
  paymentAllocations,
  type PaymentRow,
  payments,
} from '../../models/finance.js';
import { getSingleRow } from '../../utils/queries.js';
import { requireOwnRecord } from '../clientIds.js';
import { publishEvents } from '../notifications/publishEvents.js';

// Callers run in a transaction that holds the locks of the memberships concerned.

export type NewCharge = Omit<typeof charges.$inferInsert, 'paidMinor' | 'status' | 'createdAt'>;
type NewPayment = Omit<typeof payments.$inferInsert, 'voidedAt' | 'voidedBy' | 'createdAt'> & {
  chargeId?: string;
};

async function addChargeBatch(context: AppContext, newCharges: NewCharge[]): Promise<ChargeRow[]> {
  const createdAt = context.clock.getNow();
  const insertedCharges = await context.database
    .insert(charges)
    .values(newCharges.map((charge) => ({ ...charge, createdAt })))
    .onConflictDoNothing()
    .returning();
  if (insertedCharges.length === 0) return [];

  const paidCharges = await allocatePayments(
    context,
    insertedCharges.map((charge) => charge.membershipId),
  );
  await publishEvents(
    context,
    insertedCharges.map((charge) => ({ type: 'charge_created', chargeId: charge.id })),
  );
  const paidChargesById = keyBy(paidCharges, (charge) => charge.id);
  return insertedCharges.map((charge) => paidChargesById[charge.id] ?? charge);
}

/** Inserts charges, pays them from credit and notifies guardians. Skips zero amounts and duplicates. */
export async function addCharges(
  context: AppContext,
  newCharges: NewCharge[],
): Promise<ChargeRow[]> {
  const billableCharges = newCharges.filter((charge) => charge.amountMinor > 0);
  const addedCharges: ChargeRow[] = [];
  for (const batch of chunk(billableCharges, INSERT_BATCH_SIZE)) {
    addedCharges.push(...(await addChargeBatch(context, batch)));
  }
  return addedCharges;
}

/** Cancels charges. What was paid on them becomes credit, which pays other charges. */
export async function cancelCharges(context: AppContext, chargeIds: string[]): Promise<void> {
  if (chargeIds.length === 0) return;
  const cancelledCharges = await context.database
    .update(charges)
    .set({ status: 'cancelled', paidMinor: 0 })
    .where(and(inArray(charges.id, chargeIds), ne(charges.status, 'cancelled')))
    .returning({ membershipId: charges.membershipId });
  const { rowCount } = await context.database
    .delete(paymentAllocations)
    .where(inArray(paymentAllocations.chargeId, chargeIds));
  if (rowCount === 0) return;
  await allocatePayments(
    context,
    cancelledCharges.map((charge) => charge.membershipId),
  );
}

/**
 * Inserts a payment, allocates it to `chargeId` and then to the oldest charges, and notifies
 * guardians. A repeated `id` returns the first payment.
 */
export async function addPayment(
  context: AppContext,
  { id = randomUUID(), chargeId, ...newPayment }: NewPayment,
): Promise<PaymentRow> {
  const { database, clock } = context;
  const { membershipId } = newPayment;
  const [payment] = await database
    .insert(payments)
    .values({ ...newPayment, id, createdAt: clock.getNow() })
    .onConflictDoNothing()
    .returning();
  if (!payment) {
    const storedPayments = await database.select().from(payments).where(eq(payments.id, id));
    return requireOwnRecord(getSingleRow(storedPayments), membershipId);
  }
  await allocatePayments(context, [membershipId], chargeId);
  await publishEvents(context, [{ type: 'payment_recorded', paymentId: id }]);
  return payment;
}
