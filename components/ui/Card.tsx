import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Touchable } from './Touchable';

const VARIANT_FILLS = {
  outlined: 'surface',
  filled: 'surfaceVariant',
  dark: 'darkSurface',
} as const;

interface CardProps {
  /** Content of a `dark` card uses the `onDark` tones. */
  variant?: keyof typeof VARIANT_FILLS;
  /** A pressable card must not contain another control. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ variant = 'outlined', style, ...touchableProps }: CardProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <Touchable
      style={[
        styles.card,
        { backgroundColor: colors[VARIANT_FILLS[variant]], borderColor: colors.divider },
        variant === 'outlined' && styles.outlined,
        style,
      ]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: 14, borderRadius: RADIUS.card },
  outlined: { borderWidth: 1, boxShadow: SHADOW.card },
});
