import { preventAutoHideAsync } from 'expo-splash-screen';

import type { NativeAdapters } from '@/adapters/types';
import { axiosInstance } from '@/api/axiosInstance';
import { initializeCrashReporting } from '@/api/crashReporting';
import { loadTokens } from '@/api/tokens';
import { loadLanguage } from '@/context/language';

import { initializeLocalNotifications } from './notifications/localNotifications';

/** Prepares what lives outside React. An entry point calls it once, before it renders `App`. */
export function initializeApp(adapters: NativeAdapters, apiUrl: string): void {
  initializeCrashReporting(adapters.crashReporter);
  axiosInstance.defaults.baseURL = apiUrl;
  void preventAutoHideAsync();
  const initialization = Promise.all([loadLanguage(), loadTokens(adapters.tokenStorage)]);
  initializeLocalNotifications(adapters.notifications, initialization);
}
