import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/theme';

/** The error boundary's fallback. It renders outside the navigator, which `Screen` depends on. */
export function CrashScreen(): ReactElement {
  const { t } = useTranslation();

  // After an error in the first render, the navigator never hides the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-outline"
          title={t('account.crash.title')}
          message={t('account.crash.message')}
          action={{ label: t('account.crash.restart'), onPress: () => void reloadAppAsync() }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.xl },
});
