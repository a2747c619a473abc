import { useEffect } from 'react';
import { AppState } from 'react-native';

import { locateDevice } from '@/context/deviceLocation';
import { useLocationStore } from '@/context/location';

/** Locates the device on mount and on each return to the app, such as from the system settings. */
export function useLocationRefresh(): void {
  const isHydrated = useLocationStore((state) => state.isHydrated);

  useEffect(() => {
    if (!isHydrated) return undefined;
    void locateDevice({ mayPrompt: false });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void locateDevice({ mayPrompt: false });
    });
    return () => subscription.remove();
  }, [isHydrated]);
}
