import { onlineManager } from '@tanstack/react-query';
import { delay, http, HttpResponse } from 'msw';

import { secureTokenStorage } from '@/adapters/secureTokenStorage';
import { sendRequest } from '@/api/httpClient';
import { loadTokens, saveTokens, tokenStore } from '@/api/tokens';
import {
  createErrorHandler,
  createHandler,
  createNetworkErrorHandler,
  MOCK_API_URL,
} from '@/dev/mockApi/handlers';

import { createTokens, mockApi } from '../support/mockApi';

const EXPIRED_TOKENS = createTokens({ version: 1 });
const NEW_TOKENS = createTokens({ version: 2 });
const UNAUTHORIZED_ERROR = { code: 'unauthorized', message: 'Sign in to continue' };

function getResource() {
  return sendRequest({ url: '/resource' });
}

function acceptOnlyTokens(tokens) {
  mockApi.use(
    http.get(`${MOCK_API_URL}/resource`, ({ request }) =>
      request.headers.get('Authorization') === `Bearer ${tokens.accessToken}`
        ? HttpResponse.json('content')
        : HttpResponse.json(UNAUTHORIZED_ERROR, { status: 401 }),
    ),
  );
}

beforeEach(async () => {
  await loadTokens(secureTokenStorage);
  await saveTokens(EXPIRED_TOKENS);
});

it('starts signed out when the token storage cannot be read', async () => {
  const readTokens = () => Promise.reject(new Error('Keystore unavailable'));

  await loadTokens({ ...secureTokenStorage, readTokens });

  expect(tokenStore.getState()).toMatchObject({ isLoaded: true, tokens: null });
});

describe('after a 401', () => {
  beforeEach(() => acceptOnlyTokens(NEW_TOKENS));

  it('shares one refresh between parallel requests', async () => {
    const getNewTokens = jest.fn(() => NEW_TOKENS);
    mockApi.use(createHandler('post', '/auth/refresh', getNewTokens));

    const results = await Promise.all([getResource(), getResource(), getResource()]);

    expect(results).toEqual(['content', 'content', 'content']);
    expect(getNewTokens).toHaveBeenCalledTimes(1);
  });

  it('writes the new tokens to secure storage', async () => {
    mockApi.use(createHandler('post', '/auth/refresh', () => NEW_TOKENS));

    await getResource();

    expect(await secureTokenStorage.readTokens()).toEqual(NEW_TOKENS);
  });

  it('signs out when the server rejects the refresh token', async () => {
    mockApi.use(createErrorHandler('post', '/auth/refresh', 401, UNAUTHORIZED_ERROR));

    await expect(getResource()).rejects.toMatchObject({ status: 401 });

    expect(await secureTokenStorage.readTokens()).toBeNull();
  });

  it('stays signed in when the refresh fails on the network', async () => {
    mockApi.use(http.post(`${MOCK_API_URL}/auth/refresh`, () => HttpResponse.error()));

    await expect(getResource()).rejects.toMatchObject({ kind: 'offline' });

    expect(tokenStore.getState().tokens).toEqual(EXPIRED_TOKENS);
  });

  it('does not repeat the request as a user who signed in meanwhile', async () => {
    const otherUserTokens = createTokens({ userId: 'other-user' });
    acceptOnlyTokens(otherUserTokens);
    mockApi.use(
      createHandler('post', '/auth/refresh', async () => {
        await saveTokens(otherUserTokens);
        return NEW_TOKENS;
      }),
    );

    await expect(getResource()).rejects.toMatchObject({ status: 401 });
  });
});

describe('a failed request', () => {
  it("carries the server's message for a 422", async () => {
    mockApi.use(
      createErrorHandler('get', '/resource', 422, { code: 'group_full', message: 'Group full' }),
    );

    await expect(getResource()).rejects.toMatchObject({
      code: 'group_full',
      message: 'Group full',
    });
  });

  it('is a timeout when the server does not answer in time', async () => {
    mockApi.use(createHandler('get', '/resource', () => delay(1_000)));

    await expect(sendRequest({ url: '/resource', timeout: 20 })).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it('puts the app offline when the server is unreachable', async () => {
    mockApi.use(createNetworkErrorHandler());

    await expect(getResource()).rejects.toMatchObject({ kind: 'offline' });

    expect(onlineManager.isOnline()).toBe(false);
  });
});
