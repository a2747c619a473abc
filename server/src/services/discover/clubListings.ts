import type { AppContext } from '../../config/context.js';

// STUB
/** Rebuilds what Discover searches for these clubs. Call it in every transaction that changes a club, its photos, groups or slots. */
export async function refreshClubListings(
  _context: AppContext,
  _clubIds: string[],
): Promise<void> {}
