import { range } from 'es-toolkit';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { startServerProcess } from './support/serverProcess.js';
import { adoptSystemTime, signIn } from './support/writeLoad.js';
import { charges } from '../../src/models/finance.js';
import { addDays, getMonthStart } from '../../src/utils/dates.js';
import { PHOTO_FILE } from '../access/support/inputs.js';
import { createGroup, createMembership, createUser } from '../support/factories.js';
import { waitUntil } from '../support/polling.js';
import { listRows } from '../support/tables.js';
import { collectStatuses, testServer } from '../support/testServer.js';

/** Starts both at once, on a database without the job queue's schema. */
async function startTwoInstances() {
  await testServer.context.pool.query('drop schema if exists pgboss cascade');
  return Promise.all([startServerProcess(), startServerProcess()]);
}

/** Returns one user's HTTP agents, one for each of two new instances. */
async function signInToTwoInstances() {
  adoptSystemTime();
  const { accessToken } = await signIn(await createUser());
  const instances = await startTwoInstances();
  return instances.map(({ url }) => supertest.agent(url).auth(accessToken, { type: 'bearer' }));
}

function waitForCompletedRuns() {
  return waitUntil(async () => {
    const { rows } = await testServer.context.pool.query(
      "select name, state from pgboss.job where name !~ '^__pgboss'",
    );
    return rows.every(({ state }) => state === 'completed') && rows;
  });
}

describe('two instances on one database', () => {
  it('share sign-ins, uploads and rate limits', async () => {
    const agents = await signInToTwoInstances();

    const upload = await agents[0]
      .put('/me/photo')
      .attach('file', PHOTO_FILE.content, PHOTO_FILE.name);
    const download = await agents[1].get(new URL(upload.body.url).pathname);
    const statuses = await collectStatuses(32, (index) =>
      agents[index % 2].get('/invitations/preview?code=UNKNOWN'),
    );

    expect(download.type).toBe('image/webp');
    expect(statuses.filter((status) => status === 429)).toHaveLength(2);
  });

  it('run each queued job once and charge each member once', async () => {
    const joinDate = addDays(getMonthStart(adoptSystemTime()), -5);
    const group = await createGroup();
    await Promise.all(
      range(10).map(() => createMembership({ group, joinDate, createdAt: new Date(joinDate) })),
    );

    const instances = await startTwoInstances();
    const queuedRuns = await waitForCompletedRuns();

    await expect
      .poll(() => instances.flatMap((instance) => instance.listLogEntries('Job completed')))
      .toHaveLength(queuedRuns.length);
    expect(await listRows(charges)).toHaveLength(10);
  });
});
