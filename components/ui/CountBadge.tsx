import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Set on the primary header, where the default fill is invisible. */
  isOnPrimary?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the enclosing control includes `count` in its label. */
export function CountBadge({ count, isOnPrimary, style }: CountBadgeProps): ReactElement | null {
  const { colors } = useAppTheme();
  if (count <= 0) return null;

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: isOnPrimary ? colors.darkSurface : colors.primary },
        style,
      ]}
    >
      <Text variant="badge" tone="onPrimary" allowFontScaling={false} style={styles.count}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
  count: { fontSize: 11 },
});
