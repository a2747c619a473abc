import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBottomInset } from '@/hooks/useBottomInset';

import { Stack } from './Stack';

/** Pinned to the bottom of the screen, and above the keyboard while it is open. */
export function ScreenFooter({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={{ backgroundColor: colors.background, paddingBottom: bottomInset }}
    >
      <Stack gap="sm" style={[styles.content, { borderColor: colors.divider }]}>
        {children}
      </Stack>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
