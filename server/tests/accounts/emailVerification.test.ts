import { describe, expect, it } from 'vitest';

import { calendarSubscriptions } from '../../src/models/calendar.js';
import { invitations } from '../../src/models/invitations.js';
import {
  createGuardianInvitation,
  createIncorrectCode,
  createUnverifiedAccount,
  createVerifiedAccount,
  EMAIL,
  getLatestCode,
  refreshTokens,
  requestWithTokens,
  signInWithCode,
  signInWithPassword,
  submitCode,
  verifyEmail,
} from '../support/accountFactories.js';
import { createParticipant, createUser, insertRow } from '../support/factories.js';
import { requestAs, testServer } from '../support/testServer.js';

describe('verification', () => {
  it('verifies the e-mail and keeps the password', async () => {
    const account = await createUnverifiedAccount();

    await verifyEmail(account, getLatestCode());

    expect((await signInWithPassword()).body.user.isEmailVerified).toBe(true);
  });

  it('returns 422 for an incorrect code', async () => {
    const account = await createUnverifiedAccount();

    const response = await verifyEmail(account, createIncorrectCode(getLatestCode())).expect(422);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('accepts a resent code after the first one expired', async () => {
    const account = await createUnverifiedAccount();
    testServer.context.clock.advanceSeconds(600);

    await requestWithTokens(account).post('/me/email/code').expect(204);

    expect((await verifyEmail(account, getLatestCode())).status).toBe(200);
  });

  it('does not accept a verification code for sign-in', async () => {
    await createUnverifiedAccount();

    expect((await submitCode(getLatestCode())).status).toBe(422);
  });
});

describe('address correction', () => {
  const MISTYPED_EMAIL = 'iryna@exmaple.com';

  it('verifies the corrected address and keeps the password', async () => {
    const account = await createUnverifiedAccount({ email: MISTYPED_EMAIL });

    await requestWithTokens(account).put('/me/email').send({ email: EMAIL }).expect(200);
    await verifyEmail(account, getLatestCode(EMAIL));

    expect((await signInWithPassword()).body.user).toMatchObject({
      email: EMAIL,
      isEmailVerified: true,
    });
  });

  it('rejects the code of the previous address', async () => {
    const account = await createUnverifiedAccount({ email: MISTYPED_EMAIL });

    await requestWithTokens(account).put('/me/email').send({ email: EMAIL });

    expect((await verifyEmail(account, getLatestCode(MISTYPED_EMAIL))).status).toBe(422);
  });

  it('returns 422 for the address of another account', async () => {
    await createUser({ email: EMAIL });
    const user = await createUser({ emailVerifiedAt: null });

    const response = await requestAs(user).put('/me/email').send({ email: EMAIL }).expect(422);

    expect(response.body.code).toBe('email_taken');
  });

  it('returns 422 once the address is verified', async () => {
    const response = await requestAs(await createUser())
      .put('/me/email')
      .send({ email: EMAIL })
      .expect(422);

    expect(response.body.code).toBe('email_already_verified');
  });
});

describe('code sign-in to an account with a password', () => {
  it('revokes the password of an unverified account', async () => {
    await createUnverifiedAccount();

    await signInWithCode();

    expect((await signInWithPassword()).status).toBe(422);
  });

  it('revokes the tokens of an unverified account', async () => {
    const account = await createUnverifiedAccount();

    await signInWithCode();

    expect((await requestWithTokens(account).get('/me')).status).toBe(401);
    expect((await refreshTokens(account)).status).toBe(401);
  });

  it('revokes the calendar URL and the invitations of an unverified account', async () => {
    const user = await createUser({ email: EMAIL, emailVerifiedAt: null });
    await insertRow(calendarSubscriptions, { userId: user.id, token: 'calendar-token' });
    await createGuardianInvitation(await createParticipant({ guardian: user }));

    await signInWithCode();

    expect(await testServer.context.database.$count(calendarSubscriptions)).toBe(0);
    expect(await testServer.context.database.$count(invitations)).toBe(0);
  });

  it('keeps the password and tokens of a verified account', async () => {
    const account = await createVerifiedAccount();

    await signInWithCode();

    expect((await signInWithPassword()).status).toBe(200);
    expect((await refreshTokens(account)).status).toBe(200);
  });
});
