import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, groupBy, partition, uniq } from 'es-toolkit';

import { chargeUnpaidMinor } from './sqlFragments.js';
import type { AppContext } from '../../config/context.js';
import { type ChargeRow, charges, paymentAllocations, payments } from '../../models/finance.js';

type Allocation = typeof paymentAllocations.$inferInsert;

/** The unallocated part of a payment, or the unpaid part of a charge. */
interface OpenAmount {
  id: string;
  membershipId: string;
  remainingMinor: number;
}

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
export const INSERT_BATCH_SIZE = 1_000;

function listCredits({ database }: AppContext, membershipIds: string[]): Promise<OpenAmount[]> {
  const remainingMinor = sql`${payments.amountMinor} - coalesce(sum(${paymentAllocations.amountMinor}), 0)`;
  return database
    .select({
      id: payments.id,
      membershipId: payments.membershipId,
      remainingMinor: remainingMinor.mapWith(Number),
    })
    .from(payments)
    .leftJoin(paymentAllocations, eq(paymentAllocations.paymentId, payments.id))
    .where(and(inArray(payments.membershipId, membershipIds), isNull(payments.voidedAt)))
    .groupBy(payments.id)
    .having(gt(remainingMinor, 0))
    .orderBy(payments.paymentDate, payments.sequenceNumber);
}

function listUnpaidCharges(
  { database }: AppContext,
  membershipIds: string[],
): Promise<OpenAmount[]> {
  return database
    .select({
      id: charges.id,
      membershipId: charges.membershipId,
      remainingMinor: chargeUnpaidMinor,
    })
    .from(charges)
    .where(and(inArray(charges.membershipId, membershipIds), eq(charges.status, 'due')))
    .orderBy(charges.dueDate, charges.sequenceNumber);
}

/** Spends each credit on its membership's charges in the given order. Mutates `remainingMinor`. */
function matchCredits(credits: OpenAmount[], unpaidCharges: OpenAmount[]): Allocation[] {
  const chargesByMembership = groupBy(unpaidCharges, (charge) => charge.membershipId);
  const allocations: Allocation[] = [];
  for (const credit of credits) {
    for (const charge of chargesByMembership[credit.membershipId] ?? []) {
      const amountMinor = Math.min(credit.remainingMinor, charge.remainingMinor);
      if (amountMinor === 0) continue;
      credit.remainingMinor -= amountMinor;
      charge.remainingMinor -= amountMinor;
      allocations.push({ paymentId: credit.id, chargeId: charge.id, amountMinor });
    }
  }
  return allocations;
}

/** Recomputes `paidMinor` and `status` of non-cancelled charges from their allocations. */
export function updatePaidAmounts(
  { database }: AppContext,
  chargeIds: string[],
): Promise<ChargeRow[]> {
  const paidMinor = sql`(select coalesce(sum(${paymentAllocations.amountMinor}), 0)
    from ${paymentAllocations} where ${paymentAllocations.chargeId} = ${charges.id})`;
  return database
    .update(charges)
    .set({
      paidMinor,
      status: sql`(case when ${paidMinor} = ${charges.amountMinor} then 'paid' else 'due' end)::charge_status`,
    })
    .where(inArray(charges.id, chargeIds))
    .returning();
}

async function saveAllocations(
  context: AppContext,
  allocations: Allocation[],
): Promise<ChargeRow[]> {
  await context.database
    .insert(paymentAllocations)
    .values(allocations)
    .onConflictDoUpdate({
      target: [paymentAllocations.paymentId, paymentAllocations.chargeId],
      set: { amountMinor: sql`${paymentAllocations.amountMinor} + excluded.amount_minor` },
    });
  return updatePaidAmounts(
    context,
    allocations.map((allocation) => allocation.chargeId),
  );
}

/**
 * Allocates the memberships' credit to `firstChargeId`, then to unpaid charges by due date, so that
 * no membership holds both credit and an unpaid charge. Returns the charges that it changed.
 */
export async function allocatePayments(
  context: AppContext,
  membershipIds: string[],
  firstChargeId?: string,
): Promise<ChargeRow[]> {
  const credits = await listCredits(context, uniq(membershipIds));
  if (credits.length === 0) return [];
  const [firstCharges, otherCharges] = partition(
    await listUnpaidCharges(context, uniq(credits.map((credit) => credit.membershipId))),
    (charge) => charge.id === firstChargeId,
  );
  const allocations = matchCredits(credits, [...firstCharges, ...otherCharges]);
  const changedCharges: ChargeRow[] = [];
  for (const batch of chunk(allocations, INSERT_BATCH_SIZE)) {
    changedCharges.push(...(await saveAllocations(context, batch)));
  }
  return changedCharges;
}
