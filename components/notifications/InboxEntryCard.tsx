import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxEntry } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

import { NotificationIcon } from './NotificationIcon';

interface InboxEntryCardProps {
  entry: InboxEntry;
  onPress: () => void;
}

export function InboxEntryCard({ entry, onPress }: InboxEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatTime } = useFormatters();
  const { title, subtitle, body, isRead } = entry;
  const time = formatTime(entry.createdAt);
  const label = joinDetails(
    !isRead && t('notifications.inbox.unread'),
    title,
    subtitle,
    body,
    time,
  );

  return (
    <Card variant={isRead ? 'filled' : 'outlined'} aria-label={label} onPress={onPress}>
      <Inline gap="md" align="flex-start">
        <NotificationIcon type={entry.type} />
        <Stack fill gap="xxs">
          <Inline align="flex-start">
            <Text variant="bodyBold" style={styles.title}>
              {title}
            </Text>
            <Inline gap="xs">
              <Text variant="caption" tone={isRead ? 'secondary' : 'primary'}>
                {time}
              </Text>
              {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
            </Inline>
          </Inline>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        </Stack>
      </Inline>
      <Text numberOfLines={5}>{body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  unreadDot: { width: 8, height: 8, borderRadius: RADIUS.full },
});
