import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { LessonDetails, SessionDetails } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { getEntryEnd } from '@/utils/schedule';
import { joinDetails } from '@/utils/text';

import { EntryStatusBadge } from './EntryStatusBadge';

/** When a session or a lesson takes place, with its cancellation or move. */
export function EntrySummary({ entry }: { entry: SessionDetails | LessonDetails }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatRelativeDay, formatTime, formatZoneName } =
    useFormatters();
  const { startsAt, originalStartsAt, timeZone } = entry;
  const isCancelled = entry.status === 'cancelled';

  return (
    <>
      <Card variant="dark">
        <Inline wrap justify="space-between">
          <Text variant="label" tone="onDark">
            {formatRelativeDay(entry.date, timeZone)}
          </Text>
          <EntryStatusBadge status={entry.status} />
        </Inline>
        <Inline wrap align="baseline">
          <Text
            variant="title"
            tone={isCancelled ? 'onDarkSecondary' : 'accent'}
            style={isCancelled && styles.cancelled}
          >
            {formatTime(startsAt, timeZone)} – {formatTime(getEntryEnd(entry), timeZone)}
          </Text>
          <Text tone="onDarkSecondary">
            {joinDetails(formatDuration(entry.durationMin), formatZoneName(startsAt, timeZone))}
          </Text>
        </Inline>
      </Card>
      {entry.cancelReason !== null && (
        <Banner tone="error" title={t('schedule.reason')} message={entry.cancelReason} />
      )}
      {!isCancelled && originalStartsAt !== null && (
        <Banner
          tone="warning"
          icon="swap-horizontal"
          message={t('schedule.movedFrom', { start: formatDateTime(originalStartsAt, timeZone) })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
