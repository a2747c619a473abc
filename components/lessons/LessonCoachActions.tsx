import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonDetails, LessonStatus } from '@/api/generated/api.schemas';
import { useUpdateLesson } from '@/api/generated/lessons';
import { createToastOptions } from '@/api/mutationToasts';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useToday } from '@/hooks/useToday';

export function LessonCoachActions({ lesson }: { lesson: LessonDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday(lesson.timeZone);
  const { mutate, isPending } = useUpdateLesson(createToastOptions(t('common.saved')));
  const lessonId = lesson.id;

  function setStatus(status: LessonStatus): void {
    mutate({ id: lessonId, data: { status } });
  }

  if (lesson.status !== 'planned') {
    return (
      <Button
        variant="secondary"
        label={t(lesson.status === 'cancelled' ? 'lessons.restore' : 'lessons.clearMark')}
        busy={isPending}
        onPress={() => setStatus('planned')}
      />
    );
  }

  return (
    <>
      {lesson.date <= today && (
        <Button
          variant="primary"
          label={t('lessons.markHeld')}
          busy={isPending}
          onPress={() => setStatus('held')}
        />
      )}
      <Row
        icon="account-off-outline"
        title={t('lessons.markMissed')}
        subtitle={t('lessons.missedDescription')}
        showChevron={false}
        disabled={isPending}
        onPress={() => setStatus('missed')}
      />
      <Row
        icon="calendar-arrow-right"
        title={t('lessons.move')}
        onPress={() => navigation.navigate('MoveLesson', { lessonId })}
      />
      <Row
        icon="calendar-remove-outline"
        titleTone="error"
        title={t('lessons.cancel')}
        onPress={() => navigation.navigate('CancelLesson', { lessonId })}
      />
    </>
  );
}
