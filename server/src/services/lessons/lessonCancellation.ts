import type { AppContext } from '../../config/context.js';

// STUB
/** Cancels the memberships' planned lessons and their charges. The caller holds the memberships' locks. */
export async function cancelPlannedLessons(
  _context: AppContext,
  _membershipIds: string[],
): Promise<void> {}
