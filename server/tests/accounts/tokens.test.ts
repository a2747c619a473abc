import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';

import { logins, oneTimeCodes, refreshTokens as refreshTokenTable } from '../../src/models/auth.js';
import { rateLimits } from '../../src/models/rateLimits.js';
import { cleanupJob } from '../../src/workers/cleanupJob.js';
import {
  refreshTokens,
  requestCode,
  requestWithTokens,
  signInWithCode,
} from '../support/accountFactories.js';
import { collectStatuses, NOW, requestAnonymously, testServer } from '../support/testServer.js';

const REFRESH_TOKEN_LIFETIME_SECONDS = 120 * 86_400;

function signOut({ refreshToken }) {
  return requestAnonymously().post('/auth/logout').send({ refreshToken });
}

describe('access token', () => {
  it.each([
    [899, 200],
    [900, 401],
  ])('is answered after %i seconds with %i', async (ageSeconds, expectedStatus) => {
    const account = await signInWithCode();
    testServer.context.clock.advanceSeconds(ageSeconds);

    expect((await requestWithTokens(account).get('/me')).status).toBe(expectedStatus);
  });

  it('carries the user id and the current roles after a refresh', async () => {
    const account = await signInWithCode();
    await requestWithTokens(account)
      .patch('/me')
      .send({ roles: ['parent', 'coach'] });

    const { body } = await refreshTokens(account);

    expect(jwt.decode(body.accessToken)).toMatchObject({
      sub: account.user.id,
      roles: ['parent', 'coach'],
    });
  });
});

describe('refresh token', () => {
  it('is stored hashed', async () => {
    const { refreshToken } = await signInWithCode();

    const [row] = await testServer.context.database.select().from(refreshTokenTable);
    expect(row.tokenHash).not.toContain(refreshToken);
  });

  it('stays valid while its successors are unused', async () => {
    const account = await signInWithCode();

    expect(await collectStatuses(3, () => refreshTokens(account))).toEqual([200, 200, 200]);
  });

  it('is revoked by the first use of its successor', async () => {
    const account = await signInWithCode();
    const { body: successor } = await refreshTokens(account);

    await refreshTokens(successor).expect(200);

    expect((await refreshTokens(account)).status).toBe(401);
  });

  it('has only one successor accepted when two are used in parallel', async () => {
    const account = await signInWithCode();
    const responses = [await refreshTokens(account), await refreshTokens(account)];

    expect(await collectStatuses(2, (index) => refreshTokens(responses[index].body))).toEqual([
      200, 401,
    ]);
  });

  it('expires after 120 days', async () => {
    const account = await signInWithCode();
    testServer.context.clock.advanceSeconds(REFRESH_TOKEN_LIFETIME_SECONDS);

    expect((await refreshTokens(account)).status).toBe(401);
  });
});

describe('sign-out', () => {
  it('revokes the access and refresh tokens', async () => {
    const account = await signInWithCode();

    await signOut(account).expect(204);

    expect((await requestWithTokens(account).get('/me')).status).toBe(401);
    expect((await refreshTokens(account)).status).toBe(401);
  });

  it('keeps the logins of other devices', async () => {
    const otherLogin = await signInWithCode();

    await signOut(await signInWithCode());

    expect((await refreshTokens(otherLogin)).status).toBe(200);
  });

  it('returns 204 for an unknown token', async () => {
    expect((await signOut({ refreshToken: 'unknown' })).status).toBe(204);
  });
});

describe('cleanup job', () => {
  it('deletes only expired codes', async () => {
    const { context } = testServer;
    await requestCode('expired@example.com');
    context.clock.advanceSeconds(600);
    await requestCode('valid@example.com');

    await cleanupJob.run(context);

    expect(await context.database.select().from(oneTimeCodes)).toMatchObject([
      { email: 'valid@example.com' },
    ]);
  });

  it('deletes only logins whose refresh tokens have expired', async () => {
    const { context } = testServer;
    await signInWithCode();
    context.clock.advanceSeconds(REFRESH_TOKEN_LIFETIME_SECONDS);
    const validLogin = await signInWithCode();

    await cleanupJob.run(context);

    expect(await context.database.$count(logins)).toBe(1);
    expect((await refreshTokens(validLogin)).status).toBe(200);
  });

  it('deletes more than one batch of expired rate-limit counters', async () => {
    const { context } = testServer;
    const expiredRows = Array.from({ length: 5_001 }, (_, index) => ({
      key: `expired:${index}`,
      expire: 1,
    }));
    await context.database
      .insert(rateLimits)
      .values([...expiredRows, { key: 'valid', expire: Date.parse(NOW) + 1 }]);

    await cleanupJob.run(context);

    expect(await context.database.select().from(rateLimits)).toMatchObject([{ key: 'valid' }]);
  });
});
