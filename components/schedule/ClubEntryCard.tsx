import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubEntry } from '@/api/generated/api.schemas';
import { useLessonTitle } from '@/components/lessons/useLessonTitle';
import { Badge } from '@/components/ui/Badge';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNow } from '@/hooks/useNow';
import { getEntryEnd } from '@/utils/schedule';

import { ScheduleEntryCard } from './ScheduleEntryCard';
import { useSessionCountsText } from './useSessionCountsText';

interface ClubEntryCardProps {
  entry: ClubEntry;
  timeZone: string;
}

export function ClubEntryCard({ entry, timeZone }: ClubEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatCounts = useSessionCountsText();
  const formatLessonTitle = useLessonTitle();
  const isOnline = useIsOnline();
  const now = useNow();
  const isUnmarked = entry.status === 'planned' && getEntryEnd(entry) < now;
  const unmarkedBadge = isUnmarked && <Badge label={t('schedule.notMarked')} tone="warning" />;

  if (entry.entryType === 'lesson') {
    return (
      <ScheduleEntryCard
        entry={entry}
        timeZone={timeZone}
        title={entry.participantName}
        subtitle={formatLessonTitle(entry)}
        onPress={() => navigation.navigate('Lesson', { lessonId: entry.id })}
      >
        {unmarkedBadge}
        {entry.status === 'planned' && entry.isAbsenceReported && (
          <Badge label={t('schedule.family.absenceReported')} />
        )}
      </ScheduleEntryCard>
    );
  }

  const { presentCount, studentCount } = entry.counts;
  const needsMarks = isUnmarked && studentCount > 0;
  // Attendance sheets are prefetched for offline use; a session's details are not.
  const screenName = !isOnline || needsMarks ? 'AttendanceSheet' : 'Session';
  return (
    <ScheduleEntryCard
      entry={entry}
      timeZone={timeZone}
      title={entry.groupName}
      subtitle={formatCounts(entry.counts)}
      onPress={() => navigation.navigate(screenName, { sessionId: entry.id })}
    >
      {needsMarks && unmarkedBadge}
      {entry.status === 'held' && (
        <Badge label={t('schedule.presentCount', { presentCount, studentCount })} tone="success" />
      )}
    </ScheduleEntryCard>
  );
}
