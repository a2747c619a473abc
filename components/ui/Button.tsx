import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { TONE_COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, OPACITY, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { HexagonBackground } from './HexagonBackground';
import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', tone: 'onPrimary' },
  form: { fill: 'inverseSurface', tone: 'inverse' },
  secondary: { fill: 'neutralContainer', tone: 'default' },
  destructive: { fill: 'errorSolid', tone: 'onPrimary' },
} as const;
const DISABLED_APPEARANCE = { fill: 'neutralContainer', tone: 'secondary' } as const;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  compact?: boolean;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Distinguishes buttons that share a `label`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  compact = false,
  icon,
  busy = false,
  disabled = false,
  'aria-label': ariaLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, tone } = disabled ? DISABLED_APPEARANCE : VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      needsOffscreenAlphaCompositing
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        compact && styles.compact,
        (pressed || disabled) && styles.dimmed,
        style,
      ]}
    >
      <HexagonBackground color={colors[fill]} />
      <Inline justify="center">
        {busy && <ActivityIndicator aria-hidden size={18} color={colors[TONE_COLORS[tone]]} />}
        {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
        <Text
          variant={compact ? 'label' : 'button'}
          tone={tone}
          align="center"
          numberOfLines={2}
          style={styles.label}
        >
          {label}
        </Text>
      </Inline>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, minWidth: 116 },
  dimmed: { opacity: OPACITY.pressed },
  label: { flexShrink: 1 },
});
