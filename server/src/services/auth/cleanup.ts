import { eq, lte, notExists } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { logins, oneTimeCodes, refreshTokens } from '../../models/auth.js';
import { rateLimits } from '../../models/rateLimits.js';
import { deleteInBatches } from '../../utils/batchDelete.js';

/** Deletes expired codes, refresh tokens and rate-limit counters, and logins without a token. */
export async function deleteExpiredAuthRows({ database, clock }: AppContext): Promise<void> {
  const now = clock.getNow();
  const tokensOfLogin = database
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.loginId, logins.id));

  await deleteInBatches(database, oneTimeCodes, lte(oneTimeCodes.expiresAt, now));
  await deleteInBatches(database, refreshTokens, lte(refreshTokens.expiresAt, now));
  await deleteInBatches(database, logins, notExists(tokensOfLogin));
  await deleteInBatches(database, rateLimits, lte(rateLimits.expire, now.getTime()));
}
