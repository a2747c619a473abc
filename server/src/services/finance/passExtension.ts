import { and, eq, gt, gte, isNull, lt, or, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { passes } from '../../models/passes.js';

/**
 * Extends the membership's passes by the days of a pause. `resumeDate` is the first active day. A
 * pass that started during the pause gains only the days since its start.
 */
export async function extendPassesAfterPause(
  { database }: AppContext,
  {
    membershipId,
    pauseDate,
    resumeDate,
  }: { membershipId: string; pauseDate: string; resumeDate: string },
): Promise<void> {
  if (resumeDate <= pauseDate) return;
  const pausedDayCount = sql`${resumeDate}::date - greatest(${passes.validFrom}, ${pauseDate}::date)`;
  await database
    .update(passes)
    .set({ validTo: sql`${passes.validTo} + (${pausedDayCount})` })
    .where(
      and(
        eq(passes.membershipId, membershipId),
        isNull(passes.cancelledAt),
        lt(passes.validFrom, resumeDate),
        gte(passes.validTo, pauseDate),
        or(isNull(passes.visitsLeft), gt(passes.visitsLeft, 0)),
      ),
    );
}
