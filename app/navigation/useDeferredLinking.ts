import type { LinkingOptions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';

import { linking } from './linking';
import type { RootStackParamList } from './types';

// Outside the component tree, which is remounted on sign-in. `url` is null after a sign-out, because
// `Linking.getInitialURL` would open the launch link again for the next account.
const useDeferredLinkStore = create<{ url?: string | null }>(() => ({}));

/** A link that arrives while `isEnabled` is false opens in the next container that enables linking. */
export function useDeferredLinking(isEnabled: boolean): LinkingOptions<RootStackParamList> {
  const deferredUrl = useDeferredLinkStore((state) => state.url);

  useEffect(() => {
    if (isEnabled) return () => useDeferredLinkStore.setState({ url: null });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      useDeferredLinkStore.setState({ url }),
    );
    return () => subscription.remove();
  }, [isEnabled]);

  return {
    ...linking,
    enabled: isEnabled,
    getInitialURL: deferredUrl === undefined ? undefined : () => deferredUrl,
  };
}
