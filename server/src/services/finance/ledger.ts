import type { AppContext } from '../../config/context.js';
import type { ChargeRow, charges, PaymentRow, payments } from '../../models/finance.js';

// Callers run in a transaction that holds the locks of the memberships concerned.

export type NewCharge = Omit<typeof charges.$inferInsert, 'paidMinor' | 'status' | 'createdAt'>;
export type NewPayment = Omit<
  typeof payments.$inferInsert,
  'voidedAt' | 'voidedBy' | 'createdAt'
> & { chargeId?: string };

// STUB
/** Inserts charges, pays them from credit and notifies guardians. Skips zero amounts and duplicates. */
export async function addCharges(
  _context: AppContext,
  _newCharges: NewCharge[],
): Promise<ChargeRow[]> {
  throw new Error('STUB');
}

/** Cancels charges. What was paid on them becomes credit, which pays other charges. */
export async function cancelCharges(_context: AppContext, _chargeIds: string[]): Promise<void> {}

/** Inserts a payment, allocates it to `chargeId` and then to the oldest charges, and notifies guardians. */
export async function addPayment(
  _context: AppContext,
  _newPayment: NewPayment,
): Promise<PaymentRow> {
  throw new Error('STUB');
}
