import { eq, lte, notExists, type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { AppContext } from '../../config/context.js';
import { logins, oneTimeCodes, refreshTokens } from '../../models/auth.js';
import { rateLimits } from '../../models/rateLimits.js';

const BATCH_SIZE = 5_000;

async function deleteInBatches(
  { database }: AppContext,
  table: PgTable,
  condition: SQL,
): Promise<void> {
  // PostgreSQL's `delete` has no `limit`, so a subquery selects the batch by physical row id.
  const isInBatch = sql`ctid = any(array(
    select ctid from ${table} where ${condition} limit ${BATCH_SIZE} for update skip locked))`;
  let rowCount: number | null;
  do {
    ({ rowCount } = await database.delete(table).where(isInBatch));
  } while (rowCount === BATCH_SIZE);
}

/** Deletes expired codes, refresh tokens and rate-limit counters, and logins without a token. */
export async function deleteExpiredAuthRows(context: AppContext): Promise<void> {
  const now = context.clock.getNow();
  const tokensOfLogin = context.database
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.loginId, logins.id));

  await deleteInBatches(context, oneTimeCodes, lte(oneTimeCodes.expiresAt, now));
  await deleteInBatches(context, refreshTokens, lte(refreshTokens.expiresAt, now));
  await deleteInBatches(context, logins, notExists(tokensOfLogin));
  await deleteInBatches(context, rateLimits, lte(rateLimits.expire, now.getTime()));
}
