import { vi } from 'vitest';

import { testServer } from './testServer.js';

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, { timeout: 50_000, interval: 20 });
}

/** Waits until a query of another connection is blocked by a lock that `client` holds. */
export function waitForBlockedQuery(client) {
  return waitUntil(async () => {
    const { rowCount } = await testServer.context.pool.query(
      'select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))',
      [client.processID],
    );
    return rowCount > 0;
  });
}
