import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubEntry, DashboardOverview } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';

const COLLAPSED_ENTRY_COUNT = 2;

export function UnmarkedEntries({
  overview,
}: {
  overview: DashboardOverview;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = overview.unmarkedEntries;
  if (entries.length === 0) return null;

  const visibleEntries = isExpanded ? entries : entries.slice(0, COLLAPSED_ENTRY_COUNT);
  const expandAction = {
    label: `${t('common.seeAll')} (${entries.length})`,
    onPress: () => setIsExpanded(true),
  };

  function openEntry({ entryType, id }: ClubEntry): void {
    if (entryType === 'lesson') navigation.navigate('Lesson', { lessonId: id });
    else navigation.navigate('AttendanceSheet', { sessionId: id });
  }

  return (
    <>
      <SectionHeader
        title={t('manage.unmarked')}
        action={visibleEntries.length < entries.length ? expandAction : undefined}
      />
      {visibleEntries.map((entry) => (
        <Row
          key={entry.id}
          icon="clipboard-alert-outline"
          title={entry.entryType === 'lesson' ? entry.participantName : entry.groupName}
          subtitle={formatDateTime(entry.startsAt, overview.club.timeZone)}
          onPress={() => openEntry(entry)}
        />
      ))}
    </>
  );
}
