import { describe, expect, it } from 'vitest';

import { rateLimits } from '../../src/models/rateLimits.js';
import { AUTH_RATE_LIMITS } from '../../src/services/auth/authRateLimits.js';
import { consumeRateLimit } from '../../src/services/rateLimits.js';
import {
  requestCode,
  signInWithPassword,
  signUp,
  submitCode,
} from '../support/accountFactories.js';
import { testServer } from '../support/testServer.js';

const CLIENT_IP_ADDRESS = '127.0.0.1';
const OTHER_IP_ADDRESS = '203.0.113.7';

/** Sets the counter directly, because hundreds of password hashes would take too long. */
async function exhaustRateLimit(limit, ipAddress = CLIENT_IP_ADDRESS) {
  await consumeRateLimit(testServer.context, limit, ipAddress);
  await testServer.context.database.update(rateLimits).set({ points: limit.maxRequestCount });
}

describe('rate limits per IP address', () => {
  it.each([
    ['signUpsPerIp', () => signUp()],
    ['codeRequestsPerIp', () => requestCode()],
    ['codeAttemptsPerIp', () => submitCode('123456')],
    ['passwordFailuresPerIp', () => signInWithPassword()],
  ])('returns 429 when %s is exhausted', async (limitName, sendRequest) => {
    await exhaustRateLimit(AUTH_RATE_LIMITS[limitName]);

    const { status, body } = await sendRequest();

    expect([status, body.code]).toEqual([429, 'rate_limited']);
  });

  it('admits a client when another address has exhausted the limit', async () => {
    await exhaustRateLimit(AUTH_RATE_LIMITS.codeRequestsPerIp, OTHER_IP_ADDRESS);

    expect((await requestCode()).status).toBe(204);
  });
});
