import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSignInWithPassword } from '@/api/generated/auth';
import { showFailureToast } from '@/api/mutationToasts';
import { saveTokens } from '@/api/tokens';
import { navigationRef } from '@/app/navigation/navigationRef';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { useAuthStage } from '@/context/auth';
import { useAppTheme } from '@/hooks/useAppTheme';

// The accounts that server/dev/seed/accounts.ts creates.
const SEED_PASSWORD = 'gurtok-dev';
const SEED_ACCOUNTS: { accountName: string; icon: IconName }[] = [
  { accountName: 'owner', icon: 'crown-outline' },
  { accountName: 'coach', icon: 'whistle-outline' },
  { accountName: 'tutor', icon: 'school-outline' },
  { accountName: 'parent', icon: 'human-male-child' },
  { accountName: 'student', icon: 'run-fast' },
];
const WELCOME_TOOLBAR_HEIGHT = 64;

/** Signs in to a sample account in one tap, from the edge of the Welcome screen. */
export function TestLoginPicker(): ReactElement | null {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(useAuthStage() === 'signedOut');
  const signIn = useSignInWithPassword({
    mutation: {
      onSuccess: (tokens) => saveTokens(tokens),
      onError: showFailureToast,
    },
  });

  useEffect(
    () =>
      navigationRef.addListener('state', () =>
        setIsVisible(navigationRef.getCurrentRoute()?.name === 'Welcome'),
      ),
    [],
  );

  if (!isVisible) return null;
  return (
    <View
      style={[
        styles.panel,
        { top: insets.top + WELCOME_TOOLBAR_HEIGHT, backgroundColor: colors.photoOverlay },
      ]}
    >
      {SEED_ACCOUNTS.map(({ accountName, icon }) => (
        <Touchable
          key={accountName}
          aria-label={`Test login: ${accountName}`}
          disabled={signIn.isPending}
          style={styles.button}
          onPress={() =>
            signIn.mutate({
              data: { email: `${accountName}@gurtok.example`, password: SEED_PASSWORD },
            })
          }
        >
          <Icon name={icon} size={18} tone="onDark" />
          <Text variant="badge" tone="onDark">
            {accountName}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    right: 0,
    paddingVertical: SPACING.xs,
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 56,
    minHeight: MIN_TOUCH_TARGET,
  },
});
