import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Inline } from './Inline';
import { LinkButton } from './LinkButton';
import { Stack } from './Stack';
import { Text } from './Text';
import type { LabeledAction } from './types';

const TONES = {
  info: { fill: 'surfaceVariant', contentTone: 'default', defaultIcon: 'information-outline' },
  success: { fill: 'successContainer', contentTone: 'success', defaultIcon: 'check-circle' },
  warning: { fill: 'warningContainer', contentTone: 'warning', defaultIcon: 'alert' },
  error: { fill: 'errorContainer', contentTone: 'error', defaultIcon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: LabeledAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'info',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useAppTheme();
  const { fill, contentTone, defaultIcon } = TONES[tone];

  return (
    <Inline
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors[fill] }, action && styles.withAction, style]}
    >
      <Icon name={icon ?? defaultIcon} size={20} tone={contentTone} />
      <Stack fill gap="none">
        <View accessible role={tone === 'error' ? 'alert' : 'status'}>
          {title ? (
            <Text variant="bodyBold" tone={contentTone}>
              {title}
            </Text>
          ) : null}
          <Text tone={contentTone} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <LinkButton
            {...action}
            tone={tone === 'info' ? 'primary' : contentTone}
            style={styles.action}
          />
        )}
      </Stack>
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACING.md, borderRadius: RADIUS.control },
  withAction: { paddingBottom: 0 },
  message: { fontSize: 14, lineHeight: 20 },
  action: { alignSelf: 'flex-start' },
});
