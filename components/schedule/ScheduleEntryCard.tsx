import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClubEntry, FamilyEntry } from '@/api/generated/api.schemas';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

import { EntryStatusBadge } from './EntryStatusBadge';

interface ScheduleEntryCardProps {
  entry: ClubEntry | FamilyEntry;
  timeZone: string;
  title: string;
  subtitle: string;
  onPress: () => void;
  /** Badges, in addition to those for a cancelled or moved entry. */
  children?: ReactNode;
}

export function ScheduleEntryCard({
  entry,
  timeZone,
  title,
  subtitle,
  onPress,
  children,
}: ScheduleEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDuration, formatTime, formatZoneName } = useFormatters();
  const isCancelled = entry.status === 'cancelled';
  const isPlanned = entry.status === 'planned';
  const hasStatusBadge = entry.entryType === 'lesson' ? !isPlanned : isCancelled;

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={[styles.time, { borderColor: colors.divider }]}>
        <Text
          variant="section"
          tone={isCancelled ? 'secondary' : 'primary'}
          style={isCancelled && styles.cancelled}
        >
          {formatTime(entry.startsAt, timeZone)}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDuration(entry.durationMin)}
        </Text>
      </View>
      <Stack fill gap="xxs">
        <Text variant="bodyBold" tone={isCancelled ? 'secondary' : 'default'} numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="secondary">
          {joinDetails(subtitle, entry.cancelReason, formatZoneName(entry.startsAt, timeZone))}
        </Text>
        <Inline wrap gap="xs">
          {hasStatusBadge && <EntryStatusBadge status={entry.status} />}
          {isPlanned && entry.originalStartsAt !== null && (
            <Badge label={t('schedule.moved')} tone="primary" icon="swap-horizontal" />
          )}
          {!isCancelled && children}
        </Inline>
      </Stack>
      <Icon name="chevron-right" size={22} tone="secondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: SPACING.sm },
  time: {
    minWidth: 60,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingRight: SPACING.sm,
    marginRight: SPACING.md,
    borderRightWidth: 1,
  },
  cancelled: { textDecorationLine: 'line-through' },
});
