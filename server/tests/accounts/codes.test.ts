import { expect, it } from 'vitest';

import { oneTimeCodes } from '../../src/models/auth.js';
import {
  createIncorrectCode,
  EMAIL,
  getLatestCode,
  requestCode,
  signInWithCode,
  submitCode,
} from '../support/accountFactories.js';
import { createUser } from '../support/factories.js';
import { collectStatuses, testServer } from '../support/testServer.js';

it('creates a verified account without a name for an unknown e-mail', async () => {
  const { user } = await signInWithCode();

  expect(user).toMatchObject({
    email: EMAIL,
    isEmailVerified: true,
    hasPassword: false,
    displayName: '',
  });
});

it('signs in to an existing account', async () => {
  const user = await createUser({ email: EMAIL });

  expect((await signInWithCode()).user.id).toBe(user.id);
});

it('answers and mails the same whether or not the account exists', async () => {
  await createUser({ email: EMAIL });

  await requestCode(EMAIL).expect(204);
  await requestCode('unknown@example.com').expect(204);

  const [knownText, unknownText] = testServer.context.mailer.sentMessages.map(({ text }) =>
    text.replace(/\d{6}/, ''),
  );
  expect(unknownText).toBe(knownText);
});

it('mails the code in the request language', async () => {
  await requestCode().set('Accept-Language', 'uk');

  expect(testServer.context.mailer.sentMessages[0].subject).toMatch(/^\d{6} — ваш код для Gurtok$/);
});

it('stores the code hashed', async () => {
  await requestCode();

  const [row] = await testServer.context.database.select().from(oneTimeCodes);
  expect(row.codeHash).not.toContain(getLatestCode());
});

it('accepts a code once among parallel requests', async () => {
  await requestCode();

  expect(await collectStatuses(4, () => submitCode(getLatestCode()))).toEqual([200, 422, 422, 422]);
});

it('returns 422 for the code of another e-mail', async () => {
  await requestCode('other@example.com');

  expect((await submitCode(getLatestCode('other@example.com'))).status).toBe(422);
});

it.each([
  [599, 200],
  [600, 422],
])('answers a code that is %i seconds old with %i', async (ageSeconds, expectedStatus) => {
  await requestCode();
  testServer.context.clock.advanceSeconds(ageSeconds);

  expect((await submitCode(getLatestCode())).status).toBe(expectedStatus);
});

it.each([
  [4, 200],
  [5, 422],
])(
  'answers the correct code after %i failed attempts with %i',
  async (failureCount, expectedStatus) => {
    await requestCode();
    const code = getLatestCode();
    await collectStatuses(failureCount, () => submitCode(createIncorrectCode(code)));

    expect((await submitCode(code)).status).toBe(expectedStatus);
  },
);

it.each([
  [59, 429],
  [60, 204],
])('answers a second request after %i seconds with %i', async (intervalSeconds, expectedStatus) => {
  await requestCode();
  testServer.context.clock.advanceSeconds(intervalSeconds);

  expect((await requestCode()).status).toBe(expectedStatus);
});

it('mails one code for parallel requests', async () => {
  await collectStatuses(5, () => requestCode());

  expect(testServer.context.mailer.sentMessages).toHaveLength(1);
});

it('returns 429 for the 21st code of one e-mail in a day', async () => {
  for (let requestIndex = 0; requestIndex < 20; requestIndex += 1) {
    await requestCode().expect(204);
    testServer.context.clock.advanceSeconds(60);
  }

  expect((await requestCode()).body.code).toBe('rate_limited');
});

it('signs in 30 users from one IP address', async () => {
  const statuses = await collectStatuses(30, async (index) => {
    const email = `parent${index}@example.com`;
    await requestCode(email);
    return submitCode(getLatestCode(email), { email });
  });

  expect(statuses).toEqual(Array(30).fill(200));
});

it('allows an immediate retry after an SMTP failure', async () => {
  testServer.context.mailer.failure = new Error('Connection refused');
  await requestCode().expect(503);
  testServer.context.mailer.failure = null;

  expect((await requestCode()).status).toBe(204);
});
