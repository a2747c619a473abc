import type { AppContext, UserContext } from '../../config/context.js';
import type { MembershipRow } from '../../models/memberships.js';

export interface ProratedCharge {
  amountMinor: number;
  remainingSessionCount: number;
  totalSessionCount: number;
}

// STUB
/** Returns the charge to offer for the month of `startDate`, or null when there is none to offer. `membership` is set on a resume. */
export async function calculateProratedCharge(
  _context: AppContext,
  _input: { groupId: string; startDate: string; membership?: MembershipRow },
): Promise<ProratedCharge | null> {
  return null;
}

/** Creates the membership's one monthly charge for the month of `startDate`. */
export async function addProratedCharge(
  _context: UserContext,
  _input: { membership: MembershipRow; startDate: string; amountMinor: number },
): Promise<void> {}
