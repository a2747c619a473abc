import { noop } from 'es-toolkit';
import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  lockTable,
  startDatabaseProxy,
  terminateServerConnections,
} from './support/databaseFaults.js';
import { startServerProcess } from './support/serverProcess.js';
import { readStoredWrites, startWriteLoad } from './support/writeLoad.js';
import { runInTransaction } from '../../src/config/context.js';
import { connectDatabase } from '../../src/config/database.js';
import { isDatabaseUnavailableError } from '../../src/config/databaseErrors.js';
import { createLogger } from '../../src/config/logger.js';

const TERMINATION_COUNT = 12;

async function connectThroughProxy() {
  const proxy = await startDatabaseProxy();
  const connection = connectDatabase(proxy.databaseUrl, createLogger('silent'));
  onTestFinished(() => connection.pool.end());
  return { proxy, connection };
}

describe('a server that loses its database connections', () => {
  it(
    'loses and doubles no acknowledged mark or payment',
    { timeout: 180_000 },
    async ({ annotate }) => {
      const server = await startServerProcess();
      const load = await startWriteLoad(() => server);

      for (let terminationIndex = 0; terminationIndex < TERMINATION_COUNT; terminationIndex += 1) {
        await load.waitForWrites(10);
        expect(await terminateServerConnections()).toBeGreaterThan(0);
      }

      const acknowledgedWrites = await load.stop();
      expect(new Set(load.failures)).toEqual(new Set(['database_unavailable']));
      expect(await readStoredWrites()).toEqual(acknowledgedWrites);
      await annotate(load.formatCounts());
    },
  );

  it('answers 503 during an outage that interrupts a job, and 200 after it', async () => {
    const [proxy, lock] = await Promise.all([startDatabaseProxy(), lockTable('one_time_codes')]);
    const server = await startServerProcess(proxy.databaseUrl);
    await lock.waitForBlockedWrite();

    proxy.startOutage();
    await server.waitForLogEntry('Job failed');
    const outageResponse = await supertest(server.url).get('/health');
    proxy.endOutage();
    const recoveryResponse = await supertest(server.url).get('/health');

    expect(outageResponse).toMatchObject({ status: 503, body: { code: 'database_unavailable' } });
    expect(recoveryResponse.status).toBe(200);
  });
});

describe('runInTransaction', () => {
  it('releases the client when BEGIN fails', async () => {
    const { proxy, connection } = await connectThroughProxy();
    connection.pool.once('acquire', proxy.startOutage);

    await expect(runInTransaction(connection, noop)).rejects.toSatisfy(isDatabaseUnavailableError);

    expect(connection.pool.totalCount).toBe(0);
  });

  it('releases the client when COMMIT and ROLLBACK fail', async () => {
    const { proxy, connection } = await connectThroughProxy();

    await expect(runInTransaction(connection, proxy.startOutage)).rejects.toSatisfy(
      isDatabaseUnavailableError,
    );

    expect(connection.pool.totalCount).toBe(0);
  });
});
