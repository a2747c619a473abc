import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DashboardOverview } from '@/api/generated/api.schemas';
import { ClubEntryCard } from '@/components/schedule/ClubEntryCard';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { getDateInZone } from '@/utils/dates';
import { getEntryEnd } from '@/utils/schedule';

import { findFeaturedSession } from './featuredSession';
import { FeaturedSessionCard } from './FeaturedSessionCard';

/** Today's entries, followed by the next day's once nothing is left today. */
export function DayAgenda({ overview }: { overview: DashboardOverview }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const now = useNow();
  const { id: clubId, timeZone } = overview.club;
  // The date comes from the device's clock, so that a response cached yesterday works offline.
  const today = getDateInZone(now, timeZone);
  const todayEntries = overview.entries.filter(({ date }) => date === today);
  const laterEntries = overview.entries.filter(({ date }) => date > today);
  const featuredSession = findFeaturedSession(todayEntries, now);
  const isDayOver = todayEntries.every(
    (entry) => entry.status === 'cancelled' || getEntryEnd(entry) <= now,
  );

  return (
    <>
      <SectionHeader
        title={t('common.today')}
        action={{
          label: t('manage.fullSchedule'),
          onPress: () => navigation.navigate('ClubSchedule', { clubId, date: today }),
        }}
      />
      {todayEntries.length === 0 && (
        <Row
          icon="calendar-blank-outline"
          title={t('manage.noClassesToday')}
          subtitle={overview.entries.length === 0 ? t('manage.noSchedule') : undefined}
        />
      )}
      {featuredSession && (
        <FeaturedSessionCard session={featuredSession} timeZone={timeZone} now={now} />
      )}
      {todayEntries
        .filter((entry) => entry !== featuredSession)
        .map((entry) => (
          <ClubEntryCard key={entry.id} entry={entry} timeZone={timeZone} />
        ))}
      {isDayOver && laterEntries[0] && (
        <>
          <SectionHeader title={formatRelativeDay(laterEntries[0].date, timeZone)} />
          {laterEntries.map((entry) => (
            <ClubEntryCard key={entry.id} entry={entry} timeZone={timeZone} />
          ))}
        </>
      )}
    </>
  );
}
