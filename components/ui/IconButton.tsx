import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS, SHADOW } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { fill: 'transparent', tone: 'default' },
  filled: { fill: 'surfaceVariant', tone: 'default' },
  inverse: { fill: 'inverseSurface', tone: 'inverse' },
  floating: { fill: 'surface', tone: 'default' },
  header: { fill: 'transparent', tone: 'onPrimary' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `header` is for the primary header; `floating` is a circle over a photo or a map. */
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  badgeCount?: number;
  size?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  tone,
  badgeCount = 0,
  size = MIN_TOUCH_TARGET,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const appearance = VARIANTS[variant];

  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[appearance.fill] },
        variant === 'floating' && styles.floating,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} tone={tone ?? appearance.tone} />
      <CountBadge count={badgeCount} isOnPrimary={variant === 'header'} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
  floating: { borderRadius: RADIUS.full, boxShadow: SHADOW.floating },
  badge: { position: 'absolute', top: 3, right: 3 },
});
