import { describe, expect, it } from 'vitest';

import { users } from '../../src/models/users.js';
import {
  createUnverifiedAccount,
  createVerifiedAccount,
  PASSWORD,
  refreshTokens,
  requestWithTokens,
  signInWithCode,
  signInWithPassword,
  signUp,
} from '../support/accountFactories.js';
import { collectStatuses, testServer } from '../support/testServer.js';

describe('sign-up', () => {
  it('creates an unverified user without roles in the request language', async () => {
    const response = await signUp({ email: '  Iryna@Example.COM ' }).set('Accept-Language', 'uk');

    expect(response.status).toBe(201);
    expect(response.body.user).toMatchObject({
      email: 'iryna@example.com',
      displayName: 'Iryna Melnyk',
      isEmailVerified: false,
      roles: [],
      language: 'uk',
    });
  });

  it('stores an Argon2id hash of the password', async () => {
    await signUp();

    const [user] = await testServer.context.database.select().from(users);
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('returns 422 for a registered e-mail in another case', async () => {
    await signUp();

    const response = await signUp({ email: 'IRYNA@example.com' }).expect(422);

    expect(response.body.code).toBe('email_taken');
  });

  it('creates one account from parallel requests', async () => {
    expect(await collectStatuses(3, () => signUp())).toEqual([201, 422, 422]);
  });

  it('returns 422 for a password of 7 characters', async () => {
    const response = await signUp({ password: '1234567' }).expect(422);

    expect(response.body.fieldErrors).toEqual({ password: 'Minimum length: 8' });
  });

  it('succeeds while the SMTP server is unavailable', async () => {
    testServer.context.mailer.failure = new Error('Connection refused');

    expect((await signUp()).status).toBe(201);
  });
});

describe('password sign-in', () => {
  it('ignores the case and surrounding spaces of the e-mail', async () => {
    const account = await createUnverifiedAccount();

    const response = await signInWithPassword({ email: ' IRYNA@example.com ' });

    expect(response.body.user.id).toBe(account.user.id);
  });

  it('returns the same 422 for an incorrect password and an unknown e-mail', async () => {
    await createUnverifiedAccount();

    const passwordResponse = await signInWithPassword({ password: 'incorrect' }).expect(422);
    const emailResponse = await signInWithPassword({ email: 'unknown@example.com' }).expect(422);

    expect(passwordResponse.body).toEqual(emailResponse.body);
  });

  it('returns 429 for the correct password after 10 failures', async () => {
    await createUnverifiedAccount();
    await collectStatuses(10, () => signInWithPassword({ password: 'incorrect' }));

    expect((await signInWithPassword()).status).toBe(429);
  });

  it('does not count successful attempts toward the rate limit', async () => {
    await createUnverifiedAccount();

    expect(await collectStatuses(11, () => signInWithPassword())).toEqual(Array(11).fill(200));
  });
});

describe('password change', () => {
  function changePassword(account, currentPassword) {
    return requestWithTokens(account)
      .put('/me/password')
      .send({ currentPassword, newPassword: 'second-password' });
  }

  it('replaces the password', async () => {
    await changePassword(await createVerifiedAccount(), PASSWORD).expect(204);

    expect((await signInWithPassword()).status).toBe(422);
    expect((await signInWithPassword({ password: 'second-password' })).status).toBe(200);
  });

  it('revokes every login except the current one', async () => {
    const account = await createVerifiedAccount();
    const { body: otherLogin } = await signInWithPassword();

    await changePassword(account, PASSWORD);

    expect((await refreshTokens(otherLogin)).status).toBe(401);
    expect((await refreshTokens(account)).status).toBe(200);
  });

  it.each(['incorrect', undefined])(
    'returns 422 for currentPassword=%s',
    async (currentPassword) => {
      const response = await changePassword(await createVerifiedAccount(), currentPassword).expect(
        422,
      );

      expect(response.body.code).toBe('password_incorrect');
    },
  );

  it('sets the first password of an account created by code', async () => {
    await changePassword(await signInWithCode(), undefined).expect(204);

    expect((await signInWithPassword({ password: 'second-password' })).status).toBe(200);
  });
});

describe('password recovery', () => {
  it('replaces the password with a code', async () => {
    await createVerifiedAccount();

    await signInWithCode({ newPassword: 'second-password' });

    expect((await signInWithPassword()).status).toBe(422);
    expect((await signInWithPassword({ password: 'second-password' })).status).toBe(200);
  });

  it('revokes the earlier logins', async () => {
    const account = await createVerifiedAccount();

    await signInWithCode({ newPassword: 'second-password' });

    expect((await requestWithTokens(account).get('/me')).status).toBe(401);
  });
});
