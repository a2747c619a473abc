import { sql } from 'drizzle-orm';

import { runPoolTransaction } from '../../../src/config/database.js';
import { testServer } from '../../support/testServer.js';

/** Discards what the server writes while `work` runs, so that the next request sees the same rows. */
export function runWithRollback(work) {
  const { context } = testServer;
  const { database } = context;
  return runPoolTransaction(context.pool, async (transaction) => {
    await transaction.execute(sql`savepoint fixture`);
    context.database = transaction;
    try {
      return await work();
    } finally {
      context.database = database;
      await transaction.execute(sql`rollback to fixture`);
    }
  });
}
