import { describe, expect, it } from 'vitest';

import { requestAnonymously } from './support/testServer.js';

describe('GET /health', () => {
  it('returns 200 when the database answers', async () => {
    const response = await requestAnonymously().get('/health');

    expect(response.status).toBe(200);
    expect(response.body).toEqual({ status: 'ok' });
  });
});

describe('error responses', () => {
  it('returns 404 for an unknown path', async () => {
    const response = await requestAnonymously().get('/unknown');

    expect(response.status).toBe(404);
    expect(response.body.code).toBe('not_found');
  });

  it('writes the message in the Accept-Language language', async () => {
    const response = await requestAnonymously().get('/unknown').set('Accept-Language', 'uk-UA');

    expect(response.body.message).toBe('Цього запису вже немає');
  });

  it('returns 422 for malformed JSON', async () => {
    const response = await requestAnonymously().post('/auth/login').type('json').send('{"email":');

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('malformed_request');
  });

  it('returns 413 for a body over the size limit', async () => {
    const response = await requestAnonymously()
      .post('/auth/login')
      .send({ email: 'a'.repeat(600_000) });

    expect(response.status).toBe(413);
  });
});
