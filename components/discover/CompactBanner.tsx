import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface CompactBannerProps {
  icon: IconName;
  message: string;
  action: ComponentProps<typeof LinkButton>;
  /** Raises the banner over the map. */
  floating?: boolean;
}

/** A banner with its action on the same line, which leaves room for the map on a small phone. */
export function CompactBanner({
  icon,
  message,
  action,
  floating,
}: CompactBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const backgroundColor = floating ? colors.surface : colors.surfaceVariant;

  return (
    <Inline style={[styles.banner, floating && styles.floating, { backgroundColor }]}>
      <Icon name={icon} size={20} tone="secondary" />
      <Text role="status" variant="caption" style={styles.message}>
        {message}
      </Text>
      <LinkButton {...action} style={styles.action} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  floating: { boxShadow: SHADOW.floating },
  message: { flex: 1 },
  action: { maxWidth: '40%' },
});
