import { describe, expect, it } from 'vitest';

import { PHOTO_FILE } from '../access/support/inputs.js';
import { createUser } from '../support/factories.js';
import { requestAnonymously, requestAs } from '../support/testServer.js';

describe('a request that cannot be decoded', () => {
  it.each([
    ['/clubs/%E0%A4%A', 422],
    ['/uploads/%00', 404],
    ['/places?q=%00', 422],
  ])('answers GET %s with %i', async (path, expectedStatus) => {
    const response = await requestAnonymously().get(path);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['Content-Encoding', 'gzip'],
    ['Content-Encoding', 'unknown'],
    ['Content-Type', 'application/json; charset=koi8-u'],
    ['Content-Type', 'text/plain'],
  ])('returns 422 for JSON with %s: %s', async (header, value) => {
    const response = await requestAnonymously()
      .post('/auth/logout')
      .type('json')
      .set(header, value)
      .send('{"refreshToken":"token"}');

    expect(response.status).toBe(422);
  });

  it('returns 422 for a truncated multipart body', async () => {
    const response = await requestAs(await createUser())
      .put('/me/photo')
      .type('multipart/form-data; boundary=part')
      .send('--part\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\nPNG');

    expect(response.body.code).toBe('malformed_request');
  });

  it('returns 422 for a multipart field with an array index', async () => {
    const response = await requestAs(await createUser())
      .put('/me/photo')
      .field('options[1]', 'value')
      .attach('file', PHOTO_FILE.content, PHOTO_FILE.name);

    expect(response.body.code).toBe('malformed_request');
  });
});
