import { once } from 'node:events';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createApp } from '../../src/app.js';
import { createLogger } from '../../src/config/logger.js';
import { createUser } from '../support/factories.js';
import { createFamilyWithHistory, PERSONAL_VALUES } from '../support/privacyFactories.js';
import { requestAnonymously, requestAs, testServer } from '../support/testServer.js';

let logLines;

beforeEach(async () => {
  logLines = [];
  testServer.context.logger = createLogger('info', { write: (line) => logLines.push(line) });
  testServer.httpServer.close();
  testServer.httpServer = createApp(testServer.context).listen(0, '127.0.0.1');
  await once(testServer.httpServer, 'listening');
});

function findLoggedValues(values) {
  return values.filter((value) => logLines.join('').includes(value));
}

function listLogEntries(response) {
  const entries = logLines.map((line) => JSON.parse(line));
  return entries.filter(({ requestId }) => requestId === response.headers['x-request-id']);
}

describe('server logs', () => {
  it('identify a request by its id and route pattern, without the URL', async () => {
    const { body } = await requestAs(await createUser()).post('/me/calendar');
    const { pathname } = new URL(body.url);

    const response = await requestAnonymously().get(pathname).query({ q: 'private-search' });

    expect(listLogEntries(response)).toMatchObject([
      { method: 'GET', route: '/calendars/:token/gurtok.ics', status: 200 },
    ]);
    expect(findLoggedValues([pathname.split('/')[2], 'private-search'])).toEqual([]);
  });

  it("contain none of a family's texts", async () => {
    await createFamilyWithHistory();

    expect(logLines.length).toBeGreaterThan(20);
    expect(findLoggedValues(Object.values(PERSONAL_VALUES))).toEqual([]);
  });

  it('contain no password, token or one-time code', async () => {
    const input = {
      email: 'new@example.com',
      password: 'long-secret-phrase',
      displayName: 'Oksana',
    };
    await requestAnonymously().post('/auth/signup').send(input);
    await requestAnonymously().post('/auth/code/request').send({ email: input.email });
    const [code] = testServer.context.mailer.sentMessages.at(-1).text.match(/\d{6}/);

    const { body } = await requestAnonymously()
      .post('/auth/code/verify')
      .send({ email: input.email, code })
      .expect(200);
    await requestAnonymously().get('/me').auth(body.accessToken, { type: 'bearer' }).expect(200);

    const secrets = [...Object.values(input), `"${code}"`, body.accessToken, body.refreshToken];
    expect(findLoggedValues(secrets)).toEqual([]);
  });

  it('report a database error without the values that it quotes', async () => {
    const { pool } = testServer.context;
    const { displayName, email } = PERSONAL_VALUES;
    const user = await createUser({ email });
    await pool.query('alter table users add constraint failing_check check (false) not valid');
    onTestFinished(async () => {
      await pool.query('alter table users drop constraint failing_check');
    });

    const response = await requestAs(user).patch('/me').send({ displayName }).expect(500);

    expect(listLogEntries(response)).toMatchObject([
      { msg: 'Request failed', error: { cause: { code: '23514', constraint: 'failing_check' } } },
      { msg: 'Request completed', status: 500 },
    ]);
    expect(findLoggedValues([displayName, email])).toEqual([]);
  });
});
