import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { SelectionIndicator } from './SelectionIndicator';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  selected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  compact?: boolean;
  disabled?: boolean;
  /** Non-interactive content under the description. */
  children?: ReactNode;
}

export function SelectableCard({
  label,
  description,
  icon,
  leading,
  selected,
  onPress,
  role = 'checkbox',
  compact = false,
  disabled,
  children,
}: SelectableCardProps): ReactElement {
  const { colors } = useAppTheme();
  const colorStyle = selected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant };

  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, compact && styles.compact, colorStyle]}
    >
      {icon && (
        <Icon name={icon} size={compact ? 24 : 40} tone={selected ? 'primary' : 'default'} />
      )}
      {leading}
      <Stack fill gap="xxs">
        <Text variant={compact ? 'bodyBold' : 'section'}>{label}</Text>
        {description ? (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        ) : null}
        {children}
      </Stack>
      <SelectionIndicator type={role} checked={selected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 14,
    borderWidth: 2,
    borderRadius: RADIUS.card,
  },
  compact: { paddingVertical: SPACING.sm, borderRadius: RADIUS.control },
});
