import type { AppContext } from '../../config/context.js';

// STUB
/** Extends the membership's passes by the days of a pause. `resumeDate` is the first active day. */
export async function extendPassesAfterPause(
  _context: AppContext,
  _pause: { membershipId: string; pauseDate: string; resumeDate: string },
): Promise<void> {}
