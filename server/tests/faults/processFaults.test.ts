import { describe, expect, it } from 'vitest';

import { lockTable } from './support/databaseFaults.js';
import { startServerProcess } from './support/serverProcess.js';
import { createCoachClient, readStoredWrites, startWriteLoad } from './support/writeLoad.js';

const KILL_COUNT = 2;

async function killAndRestart(server) {
  server.sendSignal('SIGKILL');
  await server.exit;
  return startServerProcess();
}

describe('SIGKILL', () => {
  it(
    'loses and doubles no acknowledged mark or payment',
    { timeout: 180_000 },
    async ({ annotate }) => {
      let pendingServer = startServerProcess();
      const load = await startWriteLoad(() => pendingServer);

      for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
        await load.waitForWrites(60);
        pendingServer = pendingServer.then(killAndRestart);
        await pendingServer;
      }

      const acknowledgedWrites = await load.stop();
      expect(new Set(load.failures)).toEqual(new Set(['no_response']));
      expect(await readStoredWrites()).toEqual(acknowledgedWrites);
      await annotate(load.formatCounts());
    },
  );
});

describe('SIGTERM', () => {
  it('answers a request in progress and closes its keep-alive connection', async () => {
    const [server, client] = await Promise.all([startServerProcess(), createCoachClient()]);
    const lock = await lockTable('payments');
    const pendingResponse = client.sendWrite(server.url, client.buildPaymentWrite());
    await lock.waitForBlockedWrite();

    server.sendSignal('SIGTERM');
    await server.waitForLogEntry('Server draining');
    await lock.release();

    expect((await pendingResponse).status).toBe(201);
    expect((await server.exit).exitCode).toBe(0);
    expect(server.listLogEntries('Drain timeout exceeded')).toEqual([]);
  });

  it('lets clients on busy keep-alive connections move to another instance', async () => {
    const [server, successor] = await Promise.all([startServerProcess(), startServerProcess()]);
    const load = await startWriteLoad((client) => (client.hasLostConnection ? successor : server));
    await load.waitForWrites(20);

    server.sendSignal('SIGTERM');

    expect((await server.exit).exitCode).toBe(0);
    expect(server.listLogEntries('Drain timeout exceeded')).toEqual([]);
    expect(await load.stop()).toEqual(await readStoredWrites());
  });

  it('completes a running job', async () => {
    const lock = await lockTable('one_time_codes');
    const server = await startServerProcess();
    await lock.waitForBlockedWrite();

    server.sendSignal('SIGTERM');
    await server.waitForLogEntry('Server draining');
    await lock.release();

    expect((await server.exit).exitCode).toBe(0);
    expect(server.listLogEntries('Job completed').map(({ job }) => job)).toContain('cleanup');
  });
});
