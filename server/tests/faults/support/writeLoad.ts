import { randomUUID } from 'node:crypto';

import { delay, range, sumBy } from 'es-toolkit';
import { onTestFinished } from 'vitest';

import { runInTransaction } from '../../../src/config/context.js';
import { attendance } from '../../../src/models/attendance.js';
import { charges, payments } from '../../../src/models/finance.js';
import { passes } from '../../../src/models/passes.js';
import { createLogin } from '../../../src/services/auth/logins.js';
import { addDays, DEFAULT_TIME_ZONE, getDateInZone } from '../../../src/utils/dates.js';
import { createCharge, createPass, createSession } from '../../support/factories.js';
import { createPerVisitMembership } from '../../support/financeFactories.js';
import { waitUntil } from '../../support/polling.js';
import { listRows } from '../../support/tables.js';
import { testServer } from '../../support/testServer.js';

const CLIENT_COUNT = 8;
const PASS_VISIT_COUNT = 999;
const PAYMENT_MINOR = 100;
const RETRY_DELAY_MS = 10;

/** Moves the factories to the system time, which a server process uses, and returns today's date. */
export function adoptSystemTime() {
  testServer.context.clock.setNow(new Date());
  return getDateInZone(new Date(), DEFAULT_TIME_ZONE);
}

/** Unlike a factory's login, this one has a refresh token, so the cleanup job keeps it. */
export function signIn(user) {
  return runInTransaction(testServer.context, (context) => createLogin(context, user.id));
}

/** Creates a signed-in coach whose one student holds a pass and owes a large charge. */
export async function createCoachClient() {
  const today = adoptSystemTime();
  const membership = await createPerVisitMembership({ joinDate: today });
  await createPass(membership, {
    visits: PASS_VISIT_COUNT,
    validFrom: today,
    validTo: addDays(today, 30),
  });
  await createCharge(membership, { amountMinor: 1_000_000, dueDate: today });
  const { accessToken } = await signIn(membership.club.owner);
  const headers = { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' };
  const membershipId = membership.id;

  return {
    hasLostConnection: false,
    sendWrite: (serverUrl, { method, path, body }) =>
      fetch(serverUrl + path, { method, headers, body: JSON.stringify(body) }),
    buildPaymentWrite() {
      const id = randomUUID();
      const body = {
        id,
        membershipId,
        amountMinor: PAYMENT_MINOR,
        paymentDate: today,
        method: 'cash',
      };
      return { id, method: 'POST', path: '/payments', body };
    },
    async buildMarkWrite() {
      const { id } = await createSession(membership.group, { date: today });
      const marks = [{ sessionId: id, membershipId, mark: 'present', markedAt: new Date() }];
      return { id, method: 'PUT', path: '/attendance', body: { marks } };
    },
  };
}

/**
 * Starts clients that write marks and payments, and repeat each write until it is acknowledged.
 * `getServer(client)` selects the server of each attempt.
 */
export async function startWriteLoad(getServer) {
  const markIds = [];
  const paymentIds = [];
  const failures = [];
  let isStopping = false;
  let isTestFinished = false;
  onTestFinished(() => {
    isStopping = true;
    isTestFinished = true;
  });

  async function attemptWrite(client, write) {
    try {
      const response = await client.sendWrite((await getServer(client)).url, write);
      const { code } = await response.json();
      if (!response.ok) failures.push(code);
      return response.ok;
    } catch {
      failures.push('no_response');
      client.hasLostConnection = true;
      return false;
    }
  }

  async function sendUntilAcknowledged(client, write) {
    while (!isTestFinished && !(await attemptWrite(client, write))) await delay(RETRY_DELAY_MS);
    return write.id;
  }

  const clients = await Promise.all(range(CLIENT_COUNT).map(createCoachClient));
  const loops = clients.map(async (client) => {
    while (!isStopping) {
      markIds.push(await sendUntilAcknowledged(client, await client.buildMarkWrite()));
      paymentIds.push(await sendUntilAcknowledged(client, client.buildPaymentWrite()));
    }
  });

  return {
    failures,
    formatCounts: () =>
      `markCount=${markIds.length} paymentCount=${paymentIds.length} retryCount=${failures.length}`,
    waitForWrites(writeCount) {
      const targetCount = markIds.length + paymentIds.length + writeCount;
      return waitUntil(() => markIds.length + paymentIds.length >= targetCount);
    },
    /** Returns the acknowledged writes in the form of `readStoredWrites`. */
    async stop() {
      isStopping = true;
      await Promise.all(loops);
      return {
        markIds: markIds.sort(),
        paymentIds: paymentIds.sort(),
        usedVisitCount: markIds.length,
        paidMinor: paymentIds.length * PAYMENT_MINOR,
      };
    },
  };
}

export async function readStoredWrites() {
  return {
    markIds: (await listRows(attendance)).map(({ sessionId }) => sessionId).sort(),
    paymentIds: (await listRows(payments)).map(({ id }) => id).sort(),
    usedVisitCount: sumBy(await listRows(passes), ({ visits, visitsLeft }) => visits - visitsLeft),
    paidMinor: sumBy(await listRows(charges), ({ paidMinor }) => paidMinor),
  };
}
