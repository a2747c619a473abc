import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Lesson } from '@/api/generated/api.schemas';
import { EntryStatusBadge } from '@/components/schedule/EntryStatusBadge';
import { Row } from '@/components/ui/Row';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/utils/text';

export function LessonRow({
  lesson,
  timeZone,
}: {
  lesson: Lesson;
  timeZone: string;
}): ReactElement {
  const navigation = useNavigation();
  const { formatDuration, formatTimeWithZone, formatWeekdayDate } = useFormatters();

  return (
    <Row
      title={formatWeekdayDate(lesson.date)}
      subtitle={joinDetails(
        formatTimeWithZone(lesson.startsAt, timeZone),
        formatDuration(lesson.durationMin),
      )}
      trailing={<EntryStatusBadge status={lesson.status} />}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    />
  );
}
