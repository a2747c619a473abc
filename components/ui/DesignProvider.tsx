import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider, Portal } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { darkTheme, lightTheme } from '@/constants/theme';

import { ConfirmProvider } from './ConfirmProvider';
import { ToastHost } from './ToastHost';

/** Provides everything that the design system needs. Stacking order: sheets, dialogs, toasts. */
export function DesignProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <Portal.Host>
              <ConfirmProvider>
                <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
              </ConfirmProvider>
            </Portal.Host>
            <ToastHost />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
