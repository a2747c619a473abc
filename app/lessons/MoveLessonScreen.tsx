import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLesson, useUpdateLesson } from '@/api/generated/lessons';
import { LessonPreviewSection } from '@/components/lessons/LessonPreviewSection';
import { EntryTimingForm } from '@/components/schedule/EntryTimingForm';
import { Banner } from '@/components/ui/Banner';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useFormatters } from '@/hooks/useFormatters';
import type { EntryTiming } from '@/utils/schedule';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function MoveLessonScreen({ route, navigation }: ScreenProps<'MoveLesson'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { lessonId } = route.params;
  const query = useGetLesson(lessonId);
  const updateLesson = useUpdateLesson();
  const header = (
    <Header
      title={t('lessons.move')}
      subtitle={query.data?.participantName}
      watermarkText={t('lessons.watermark')}
    />
  );

  async function moveLesson(timing: EntryTiming): Promise<void> {
    await updateLesson.mutateAsync({ id: lessonId, data: timing });
    showSuccessToast(t('lessons.movedToast'));
    navigation.goBack();
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {(lesson) => (
        <EntryTimingForm
          header={header}
          submitLabel={t('lessons.move')}
          timeZone={lesson.timeZone}
          defaultDate={lesson.date}
          defaultTiming={lesson}
          onSubmit={moveLesson}
          renderPreview={(timing) => (
            <LessonPreviewSection
              packageId={lesson.packageId}
              params={{ ...timing, movedLessonId: lessonId }}
              timeZone={lesson.timeZone}
              currency={lesson.currency}
            />
          )}
        >
          <Banner
            title={t('schedule.currentStart', {
              start: formatDateTime(lesson.startsAt, lesson.timeZone),
            })}
            message={t('lessons.moveNotice')}
          />
        </EntryTimingForm>
      )}
    </ScreenLoader>
  );
}
