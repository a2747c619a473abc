import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';

import { axiosInstance } from '@/api/axiosInstance';
import { mockApi } from '@/dev/mockApi';
import { MOCK_API_URL } from '@/dev/mockApi/handlers';

// Importing this module starts the mock API for the test file and resets it after each test.

export const USER_ID = '00000000-0000-4000-8000-000000000001';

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

/** Returns tokens whose access token decodes like the server's. `version` makes them distinct. */
export function createTokens({ userId = USER_ID, roles = ['parent'], version = 1 } = {}) {
  const claims = { sub: userId, sid: `login-${userId}`, roles, exp: 4_000_000_000, version };
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return { accessToken: `header.${payload}.signature`, refreshToken: `refresh-${version}` };
}

export { mockApi };
