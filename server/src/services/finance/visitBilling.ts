import type { AppContext } from '../../config/context.js';

export interface VisitKey {
  sessionId: string;
  membershipId: string;
}

// STUB
/**
 * Makes passes and visit charges agree with the stored marks and session statuses of `visits`.
 * Idempotent. The caller holds the locks of the sessions and memberships.
 */
export async function reconcileVisits(_context: AppContext, _visits: VisitKey[]): Promise<void> {}
