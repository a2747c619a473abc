import { readdir } from 'node:fs/promises';
import type { Server } from 'node:http';

import supertest from 'supertest';

import type { FakeClock } from '../../dev/FakeClock.js';
import type { FakeMailer } from '../../dev/FakeMailer.js';
import type { FakePushService } from '../../dev/FakePushService.js';
import type { AppContext } from '../../src/config/context.js';
import { signAccessToken } from '../../src/services/auth/accessTokens.js';

/** Every test starts on Wednesday 10 March 2027 at 12:00 in Kyiv. */
export const NOW = '2027-03-10T10:00:00.000Z';
export const TODAY = '2027-03-10';

/** `setup.ts` fills this before each test with an empty database and new fakes. */
export const testServer = {} as {
  context: AppContext & { clock: FakeClock; mailer: FakeMailer; pushService: FakePushService };
  httpServer: Server;
};

export function requestAnonymously() {
  return supertest.agent(testServer.httpServer).set('Accept-Language', 'en');
}

/** Signs a new token for each request, so that `user` stays signed in when a test moves the clock. */
export function requestAs(user) {
  const accessToken = signAccessToken(testServer.context, user, user.loginId);
  return requestAnonymously().auth(accessToken, { type: 'bearer' });
}

/** Sends `requestCount` requests at once and returns their statuses in ascending order. */
export async function collectStatuses(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.map(({ status }) => status).sort();
}

export function listUploadedFiles() {
  return readdir(testServer.context.environment.UPLOAD_DIRECTORY);
}
