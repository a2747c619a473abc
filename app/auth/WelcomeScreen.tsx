import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { Button } from '@/components/ui/Button';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

import type { ScreenProps } from '../navigation/types';

const MAX_COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isCompact = useWindowDimensions().height <= MAX_COMPACT_WINDOW_HEIGHT;

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <FocusedStatusBar style="light" />
      <WelcomeHero />
      <Stack gap={isCompact ? 'lg' : 'xxl'} style={styles.body}>
        <Stack gap="sm">
          <Text role="heading" variant={isCompact ? 'title' : 'hero'}>
            {t('auth.welcome.title')}
          </Text>
          <Text>{t('auth.welcome.message')}</Text>
        </Stack>
        <Stack gap="sm">
          <Button label={t('auth.createAccount')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            variant="secondary"
            label={t('auth.signIn.submit')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Stack>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { padding: SPACING.xl },
});
