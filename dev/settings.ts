import Constants from 'expo-constants';

declare global {
  /** Set by Playwright before the app loads: each test worker has its own API server. */
  var testApiUrl: string | undefined;
}

const API_PORT = 3000;

/** A phone reaches this computer by the host name that it loaded the bundle from. */
function getDevelopmentApiUrl(): string {
  const hostName = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${hostName}:${API_PORT}`;
}

export const isEndToEndTest = globalThis.testApiUrl !== undefined;
export const apiUrl =
  globalThis.testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDevelopmentApiUrl();
