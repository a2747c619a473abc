import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

import { APPLICATION_NAME } from './serverProcess.js';
import { waitForBlockedQuery } from '../../support/polling.js';
import { testServer } from '../../support/testServer.js';

/** Terminates the server processes' connections to this test's database, and returns their count. */
export async function terminateServerConnections() {
  const { rowCount } = await testServer.context.pool.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [APPLICATION_NAME],
  );
  return rowCount;
}

/** Blocks every write to `tableName`, which keeps a request or a job in progress. */
export async function lockTable(tableName) {
  const { pool } = testServer.context;
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName} in share mode`);
  return {
    release: () => client.query('rollback'),
    waitForBlockedWrite: () => waitForBlockedQuery(client),
  };
}

/** Starts a loopback proxy to this test's database, through which a test simulates an outage. */
export async function startDatabaseProxy() {
  const url = new URL(testServer.context.environment.DATABASE_URL);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer((socket) => {
    if (!isAvailable) return socket.destroy();
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void proxy.close());

  url.host = `127.0.0.1:${proxy.address().port}`;
  return {
    databaseUrl: url.href,
    startOutage() {
      isAvailable = false;
      for (const socket of sockets) socket.destroy();
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
