import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilySchedule } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Stack } from '@/components/ui/Stack';
import type { QueryResult } from '@/hooks/useQueryState';
import { shortenParticipantName } from '@/utils/text';

import { CalendarSubscriptionRow } from './CalendarSubscriptionRow';
import { FamilyEntryCard } from './FamilyEntryCard';
import { WeekScheduleList } from './WeekScheduleList';

interface FamilyScheduleSectionProps {
  query: QueryResult<FamilySchedule>;
  participantNames: readonly string[];
  topContent: ReactNode;
  selectedDate: string;
  onSelectDate: (date: string) => void;
}

export function FamilyScheduleSection({
  query,
  participantNames,
  topContent,
  selectedDate,
  onSelectDate,
}: FamilyScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextEntry = query.data?.nextEntry;
  const pendingCount = query.data?.pendingApplicationCount ?? 0;
  const findClubAction = {
    label: t('common.findClub'),
    onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
  };
  const pendingApplicationsRow = pendingCount > 0 && (
    <Row
      icon="file-clock-outline"
      title={t('schedule.family.pendingApplications', { count: pendingCount })}
      onPress={() => navigation.navigate('MyApplications')}
    />
  );

  if (query.data?.membershipCount === 0 && !query.isPlaceholderData) {
    return (
      <ScrollContent query={query} skeleton={<RowsSkeleton />}>
        {() => (
          <>
            {topContent}
            {pendingApplicationsRow}
            <EmptyState
              icon="calendar-blank-outline"
              title={t('schedule.family.emptyTitle')}
              message={t('schedule.family.emptyMessage')}
              action={findClubAction}
              secondaryAction={{
                label: t('manage.firstRun.invitation'),
                onPress: () => navigation.navigate('Invitation', {}),
              }}
            />
          </>
        )}
      </ScrollContent>
    );
  }

  return (
    <WeekScheduleList
      query={query}
      selectedDate={selectedDate}
      onSelectDate={onSelectDate}
      listHeader={topContent}
      listFooter={
        <Stack gap="sm">
          {pendingApplicationsRow}
          <Row
            icon="bullhorn-outline"
            title={t('manage.sections.Announcements')}
            onPress={() => navigation.navigate('Announcements', {})}
          />
          <CalendarSubscriptionRow />
        </Stack>
      }
      emptyAction={
        nextEntry
          ? { label: t('schedule.family.showNext'), onPress: () => onSelectDate(nextEntry.date) }
          : findClubAction
      }
      getItems={(schedule) => schedule.items}
      keyExtractor={(entry) => `${entry.id}:${entry.membershipId}`}
      renderItem={(entry) => (
        <FamilyEntryCard
          entry={entry}
          participantLabel={shortenParticipantName(entry.participantName, participantNames)}
        />
      )}
    />
  );
}
