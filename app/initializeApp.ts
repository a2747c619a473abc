import { preventAutoHideAsync } from 'expo-splash-screen';

import type { NativeAdapters } from '@/adapters/types';
import { axiosInstance } from '@/api/axiosInstance';
import { loadTokens } from '@/api/tokens';

import { initializeLocalNotifications } from './notifications/localNotifications';
import { loadLanguage } from '@/context/language';

/** Prepares what lives outside React. An entry point calls it once, before it renders `App`. */
export function initializeApp(adapters: NativeAdapters, apiUrl: string): void {
  axiosInstance.defaults.baseURL = apiUrl;
  void preventAutoHideAsync();
  void loadLanguage();
  initializeLocalNotifications(adapters.notifications, loadTokens(adapters.tokenStorage));
}
