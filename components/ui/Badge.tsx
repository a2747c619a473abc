import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

const TONES = {
  neutral: { fill: 'neutralContainer', contentTone: 'default' },
  primary: { fill: 'primaryContainer', contentTone: 'primary' },
  success: { fill: 'successContainer', contentTone: 'success' },
  warning: { fill: 'warningContainer', contentTone: 'warning' },
  error: { fill: 'errorContainer', contentTone: 'error' },
} as const;

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, contentTone } = TONES[tone];

  // The outer row keeps the fill at the label's width under any `alignItems` of the parent.
  return (
    <View style={styles.container}>
      <Inline gap="xs" style={[styles.badge, { backgroundColor: colors[fill] }]}>
        {icon && <Icon name={icon} size={14} tone={contentTone} />}
        <Text variant="badge" tone={contentTone} style={styles.label}>
          {label}
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.chip,
  },
  label: { flexShrink: 1 },
});
