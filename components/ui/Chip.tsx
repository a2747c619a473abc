import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, OPACITY, RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is passed, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Reduces the padding around a short label. */
  compact?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role,
  icon,
  trailingIcon,
  compact = false,
  disabled = false,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const { colors } = useAppTheme();
  const resolvedRole = role ?? (selected === undefined ? 'button' : 'checkbox');
  const tone = selected ? 'inverse' : 'default';
  const colorStyle = selected
    ? { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurface }
    : { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <Pressable
      role={resolvedRole}
      aria-label={ariaLabel ?? label}
      aria-checked={resolvedRole === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Inline
        gap="xs"
        justify="center"
        style={[styles.chip, compact && styles.compact, colorStyle]}
      >
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
      </Inline>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, maxWidth: 250, paddingVertical: SPACING.xs },
  chip: {
    minHeight: MIN_TOUCH_TARGET - 2 * SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.chip,
  },
  compact: { paddingHorizontal: SPACING.xs },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
  label: { flexShrink: 1, fontSize: 14 },
});
