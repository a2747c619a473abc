import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FamilyEntry } from '@/api/generated/api.schemas';
import { MarkBadge } from '@/components/attendance/MarkBadge';
import { Badge } from '@/components/ui/Badge';
import { useNow } from '@/hooks/useNow';
import { getEntryEnd } from '@/utils/schedule';
import { joinDetails } from '@/utils/text';

import { ScheduleEntryCard } from './ScheduleEntryCard';

interface FamilyEntryCardProps {
  entry: FamilyEntry;
  participantLabel: string;
}

export function FamilyEntryCard({ entry, participantLabel }: FamilyEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const isUpcoming = !entry.mark && getEntryEnd(entry) > now;

  function openEntry(): void {
    if (entry.entryType === 'lesson') navigation.navigate('Lesson', { lessonId: entry.id });
    else navigation.navigate('Session', { sessionId: entry.id, membershipId: entry.membershipId });
  }

  return (
    <ScheduleEntryCard
      entry={entry}
      timeZone={entry.timeZone}
      title={joinDetails(entry.groupName ?? t('lessons.lesson'), participantLabel)}
      subtitle={entry.clubName}
      onPress={openEntry}
    >
      {entry.mark && <MarkBadge mark={entry.mark} />}
      {!entry.mark && entry.isAbsenceReported && (
        <Badge label={t('schedule.family.absenceReported')} />
      )}
      {isUpcoming && entry.hasOneVisitLeft && (
        <Badge label={t('schedule.family.oneVisitLeft')} tone="warning" icon="ticket-outline" />
      )}
    </ScheduleEntryCard>
  );
}
