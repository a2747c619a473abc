import { useFonts } from 'expo-font';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { NativeAdapters } from '@/adapters/types';
import { startConnectivityMonitor } from '@/api/connectivity';
import { DesignProvider } from '@/components/ui/DesignProvider';
import { OverlayProvider } from '@/components/ui/OverlayProvider';
import { FONT_ASSETS } from '@/constants/fonts';
import { AccountQueryProvider } from '@/context/AccountQueryProvider';
import { AdaptersContext } from '@/context/adapters';
import { useAreTokensLoaded, useUserId } from '@/context/auth';

import { AttendanceSync } from './attendance/AttendanceSync';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { NotificationSync } from './notifications/NotificationSync';
import { LanguageSync } from './profile/LanguageSync';

interface AppProps extends PropsWithChildren {
  adapters: NativeAdapters;
}

/** `children` render above the screens, inside every provider. */
export function App({ adapters, children }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const areTokensLoaded = useAreTokensLoaded();
  const userId = useUserId();

  useEffect(() => startConnectivityMonitor(), []);

  if (!areTokensLoaded || !(areFontsLoaded || fontError)) return null;
  return (
    // The fallback has its own provider: sheets and dialogs render, and can throw, inside the app's.
    <ErrorBoundary
      fallback={
        <DesignProvider>
          <CrashScreen />
        </DesignProvider>
      }
      onError={adapters.crashReporter.reportError}
    >
      <AdaptersContext value={adapters}>
        <DesignProvider>
          {/* A new key closes sheets and dialogs. Toasts are outside it and survive a sign-out. */}
          <AccountQueryProvider key={userId}>
            <OverlayProvider>
              <RootNavigator />
              {userId && <AttendanceSync />}
              {userId && <NotificationSync />}
              {userId && <LanguageSync />}
              {children}
            </OverlayProvider>
          </AccountQueryProvider>
        </DesignProvider>
      </AdaptersContext>
    </ErrorBoundary>
  );
}
