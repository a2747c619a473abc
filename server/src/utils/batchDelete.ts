import { type SQL, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../config/database.js';

const BATCH_SIZE = 5_000;

export async function deleteInBatches(
  database: Database,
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
