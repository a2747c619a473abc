import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubSessionEntry } from '@/api/generated/api.schemas';
import { MarkAttendanceButton } from '@/components/attendance/MarkAttendanceButton';
import { useSessionCountsText } from '@/components/schedule/useSessionCountsText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { getEntryEnd, getMinutesUntilStart } from '@/utils/schedule';
import { joinDetails } from '@/utils/text';

const STARTS_NOW_WINDOW_MINUTES = 5;

interface FeaturedSessionCardProps {
  session: ClubSessionEntry;
  timeZone: string;
  now: number;
}

export function FeaturedSessionCard({
  session,
  timeZone,
  now,
}: FeaturedSessionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatTime, formatZoneName } = useFormatters();
  const formatCounts = useSessionCountsText();
  const { presentCount, studentCount } = session.counts;

  function formatCountdown(): string {
    const minutesUntilStart = getMinutesUntilStart(session, now);
    if (minutesUntilStart > STARTS_NOW_WINDOW_MINUTES)
      return t('manage.startsIn', { duration: formatDuration(minutesUntilStart) });
    if (minutesUntilStart >= -STARTS_NOW_WINDOW_MINUTES) return t('manage.startsNow');
    return t(getEntryEnd(session) > now ? 'manage.inProgress' : 'manage.ended');
  }

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Session', { sessionId: session.id })}>
        <Inline gap="md" align="flex-start">
          <Stack fill gap="none">
            <Text variant="section" numberOfLines={2}>
              {session.groupName}
            </Text>
            <Text variant="caption" tone="secondary">
              {joinDetails(
                formatCounts(session.counts),
                formatZoneName(session.startsAt, timeZone),
              )}
            </Text>
          </Stack>
          <Stack gap="none" align="flex-end">
            <Text variant="section" tone="primary">
              {formatTime(session.startsAt, timeZone)}
            </Text>
            <Text variant="caption" tone="secondary">
              {formatCountdown()}
            </Text>
          </Stack>
        </Inline>
      </Touchable>
      {session.status === 'held' && (
        <Inline>
          <Badge
            label={t('schedule.presentCount', { presentCount, studentCount })}
            tone="success"
          />
        </Inline>
      )}
      <MarkAttendanceButton sessionId={session.id} />
    </Card>
  );
}
