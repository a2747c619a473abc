import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LabeledAction } from '@/components/ui/types';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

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
