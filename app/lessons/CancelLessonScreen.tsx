import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetLesson, useUpdateLesson } from '@/api/generated/lessons';
import { EntryCancellationForm } from '@/components/schedule/EntryCancellationForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function CancelLessonScreen({
  route,
  navigation,
}: ScreenProps<'CancelLesson'>): ReactElement {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  const query = useGetLesson(lessonId);
  const updateLesson = useUpdateLesson();
  const title = t('lessons.cancel');

  async function cancelLesson(values: { cancelReason: string }): Promise<void> {
    await updateLesson.mutateAsync({ id: lessonId, data: { ...values, status: 'cancelled' } });
    showSuccessToast(t('lessons.cancelledToast'));
    navigation.goBack();
  }

  return (
    <ScreenLoader
      header={<Header title={title} />}
      query={query}
      skeleton={<FormSkeleton count={1} />}
    >
      {(lesson) => (
        <EntryCancellationForm
          title={title}
          subtitle={lesson.participantName}
          entry={lesson}
          consequence={t('lessons.cancelConsequence')}
          onSubmit={cancelLesson}
        />
      )}
    </ScreenLoader>
  );
}
