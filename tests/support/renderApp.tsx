import { act, configure, render, waitFor } from '@testing-library/react-native';

import { nativeAdapters } from '@/adapters/nativeAdapters';
import { loadTokens } from '@/api/tokens';
import { App } from '@/app/App';
import { navigationRef } from '@/app/navigation/navigationRef';
import { i18n } from '@/locales/i18n';

import { createTokens } from './mockApi';

configure({ asyncUtilTimeout: 15_000 });

/** Renders the whole app with the production adapters. `tokens: null` starts it signed out. */
export async function renderApp({ roles = ['parent'], tokens = createTokens({ roles }) } = {}) {
  await i18n.changeLanguage('en');
  await nativeAdapters.tokenStorage.writeTokens(tokens);
  await loadTokens(nativeAdapters.tokenStorage);
  render(<App adapters={nativeAdapters} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Renders the app and opens one screen by its route name. */
export async function renderScreen(screenName, params = undefined, options = {}) {
  await renderApp(options);
  await waitFor(() => expect(navigationRef.getRootState().routeNames).toContain(screenName));
  await act(async () => navigationRef.navigate(screenName, params));
}
