import { URL } from 'node:url';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';

import { axiosInstance } from '@/api/axiosInstance';
import { mockApi } from '@/dev/mockApi';
import { createTokens, SAMPLE_USER } from '@/dev/mockApi/accounts';
import { createHandler, MOCK_API_URL } from '@/dev/mockApi/handlers';

// Importing this module starts the mock API for the test file and resets it after each test.

export const USER_ID = SAMPLE_USER.id;

// msw parses a URL for each handler on each request, which is slow with Expo's polyfill.
Object.assign(globalThis, { URL });

// Query garbage collection timers would keep Jest running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

beforeAll(() => {
  axiosInstance.defaults.baseURL = MOCK_API_URL;
  mockApi.listen({ onUnhandledRequest: 'error' });
});

afterEach(async () => {
  mockApi.resetHandlers();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});

afterAll(() => mockApi.close());

/** Answers a route with `result`. Returns the array that collects the request bodies. */
export function mockRoute(method, path, result = undefined) {
  const bodies = [];
  mockApi.use(
    createHandler(method, path, ({ body }) => {
      bodies.push(body);
      return result;
    }),
  );
  return bodies;
}

export { createTokens, mockApi };
