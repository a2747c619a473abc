import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { createApp } from '../../src/app.js';
import { rateLimits } from '../../src/models/rateLimits.js';
import { testServer } from '../support/testServer.js';

function submitCodeFrom(forwardedFor, trustedProxyCount = 1) {
  const environment = { ...testServer.context.environment, TRUSTED_PROXY_COUNT: trustedProxyCount };
  return supertest(createApp({ ...testServer.context, environment }))
    .post('/auth/code/verify')
    .set('X-Forwarded-For', forwardedFor)
    .send({ email: 'iryna@example.com', code: '000000' });
}

async function exhaustLimitFrom(forwardedFor, trustedProxyCount = 1) {
  await submitCodeFrom(forwardedFor, trustedProxyCount);
  await testServer.context.database.update(rateLimits).set({ points: 1_200 });
}

describe('a limit per IP address behind one proxy', () => {
  it.each([
    ['an address that the client prepended to', '192.0.2.1', '192.0.2.2, 192.0.2.1'],
    ['the IPv4-mapped form of the address', '192.0.2.1', '::ffff:192.0.2.1'],
    ['another address of the IPv6 network', '2001:db8:0:1::1', '2001:db8:0:1::2'],
  ])('applies to %s', async (_description, exhaustedAddress, forwardedFor) => {
    await exhaustLimitFrom(exhaustedAddress);

    expect((await submitCodeFrom(forwardedFor)).status).toBe(429);
  });

  it.each([
    ['another IPv4 address', '192.0.2.1', '192.0.2.2'],
    ['another IPv6 network', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ])('does not apply to %s', async (_description, exhaustedAddress, forwardedFor) => {
    await exhaustLimitFrom(exhaustedAddress);

    expect((await submitCodeFrom(forwardedFor)).status).toBe(422);
  });

  it('states the remaining window in Retry-After', async () => {
    await exhaustLimitFrom('192.0.2.1');

    const response = await submitCodeFrom('192.0.2.1');

    expect(Number(response.headers['retry-after'])).toBeCloseTo(3_600, -2);
  });
});

describe('a limit per IP address without a proxy', () => {
  it('ignores X-Forwarded-For', async () => {
    await exhaustLimitFrom('192.0.2.1', 0);

    expect((await submitCodeFrom('192.0.2.2', 0)).status).toBe(429);
  });
});
