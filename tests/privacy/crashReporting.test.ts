import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';
import { http, HttpResponse } from 'msw';

import { sentryCrashReporter } from '@/adapters/sentryCrashReporter';
import { initializeCrashReporting } from '@/api/crashReporting';
import { sendRequest } from '@/api/httpClient';
import { saveTokens } from '@/api/tokens';
import { createErrorHandler, MOCK_API_URL } from '@/dev/mockApi/handlers';

import { createTokens, mockApi, USER_ID } from '../support/mockApi';

beforeAll(() => initializeCrashReporting(sentryCrashReporter));
afterEach(() => {
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

/** Returns the options that the mocked SDK receives. */
function startWithDsn() {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  sentryCrashReporter.startReporting();
  return jest.mocked(Sentry.init).mock.calls[0][0];
}

describe('Sentry', () => {
  it('is not initialized without a DSN', () => {
    sentryCrashReporter.startReporting();

    expect(Sentry.init).not.toHaveBeenCalled();
  });

  it('records no breadcrumbs and no default personal data', () => {
    expect(startWithDsn()).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
  });

  it('keeps only the user id, error type and stack trace of an event with personal text', async () => {
    const stacktrace = { frames: [{ function: 'renderRoster' }] };

    const event = await startWithDsn().beforeSend({
      user: { id: USER_ID, email: 'iryna@example.com' },
      exception: { values: [{ type: 'ApiError', value: 'Sofia is enrolled', stacktrace }] },
      breadcrumbs: [{ data: { url: '/clubs?lat=50.45' } }],
      request: { data: { name: 'Sofia' } },
      extra: { __serialized__: { name: 'Sofia' } },
      contexts: { device: { name: "Iryna's iPhone", model: 'iPhone17,1' } },
    });

    expect(event).toEqual({
      user: { id: USER_ID },
      exception: { values: [{ type: 'ApiError', stacktrace }] },
      contexts: { device: { model: 'iPhone17,1' } },
    });
  });

  it('drops an event without a network', async () => {
    jest.mocked(fetchNetworkState).mockResolvedValueOnce({ isConnected: false });

    expect(await startWithDsn().beforeSend({})).toBeNull();
  });

  it('receives the user id on sign-in and null on sign-out', async () => {
    await saveTokens(createTokens({ roles: ['parent'] }));
    await saveTokens(null);

    expect(jest.mocked(Sentry.setUser).mock.calls).toEqual([[{ id: USER_ID }], [null]]);
  });
});

describe('a failed API call', () => {
  it('is reported without its path parameters, query string and bodies', async () => {
    mockApi.use(
      http.post(`${MOCK_API_URL}/invitations/:code`, () =>
        HttpResponse.json(
          { code: 'internal_error', message: 'Sofia' },
          { status: 500, headers: { 'X-Request-Id': 'request-1' } },
        ),
      ),
    );
    const input = { name: 'Sofia' };

    await expect(
      sendRequest({ method: 'POST', url: '/invitations/ABCD-2345', params: input, data: input }),
    ).rejects.toMatchObject({ status: 500 });

    const message = 'POST /invitations/:id failed with code=internal_error';
    expect(Sentry.captureMessage).toHaveBeenCalledWith(message, {
      level: 'error',
      fingerprint: [message],
      tags: {
        method: 'POST',
        route: '/invitations/:id',
        status: 500,
        code: 'internal_error',
        requestId: 'request-1',
      },
    });
  });

  it.each([
    ['/me', 401],
    ['/health', 503],
  ])('is not reported for %s with status %d', async (url, status) => {
    mockApi.use(createErrorHandler('get', url, status, { code: 'failed', message: 'Failed' }));

    await expect(sendRequest({ url })).rejects.toMatchObject({ status });

    expect(Sentry.captureMessage).not.toHaveBeenCalled();
  });
});
