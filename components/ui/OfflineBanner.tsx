import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { getTimeInZone } from '@/utils/dates';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { Text } from './Text';

interface OfflineBannerProps {
  /** When the displayed data was fetched, in milliseconds since the epoch. A blank form has none. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: OfflineBannerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <Inline
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.darkSurface }]}
    >
      <Icon name="cloud-off-outline" size={18} tone="onDark" />
      <Text variant="caption" tone="onDark" style={styles.message}>
        {updatedAt === undefined
          ? t('common.offlineFormBanner')
          : t('common.offlineBanner', { time: getTimeInZone(updatedAt) })}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 36, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.xs },
  message: { flex: 1 },
});
