import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, OPACITY, SPACING } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function LinkButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  disabled = false,
  'aria-label': ariaLabel,
  style,
}: LinkButtonProps): ReactElement {
  const contentTone = disabled ? 'secondary' : tone;

  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed, style]}
    >
      {icon && <Icon name={icon} size={18} tone={contentTone} />}
      <Text variant="bodyBold" tone={contentTone} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  pressed: { opacity: OPACITY.pressed },
  label: { flexShrink: 1, fontSize: 14 },
});
