import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';

import { axiosInstance } from '@/api/axiosInstance';
import { mockApi } from '@/dev/mockApi';
import { createTokens, SAMPLE_USER } from '@/dev/mockApi/accounts';
import { MOCK_API_URL } from '@/dev/mockApi/handlers';

// Importing this module starts the mock API for the test file and resets it after each test.

export const USER_ID = SAMPLE_USER.id;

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

export { createTokens, mockApi };
