import type { AppContext } from '../../config/context.js';

// STUB
/** Sets memberships to `left` and cancels their planned lessons, inside the caller's transaction. */
export async function endMemberships(
  _context: AppContext,
  _membershipIds: string[],
): Promise<void> {}
