import type { ReactElement } from 'react';

import { useGetLesson, useUpdateLesson } from '@/api/generated/lessons';
import { EntryCancellationForm } from '@/components/schedule/EntryCancellationForm';

import type { ScreenProps } from '../navigation/types';

export function CancelLessonScreen({ route }: ScreenProps<'CancelLesson'>): ReactElement {
  const { lessonId } = route.params;
  const query = useGetLesson(lessonId);
  const updateLesson = useUpdateLesson();

  return (
    <EntryCancellationForm
      keyPrefix="lessons"
      query={query}
      updateEntry={(data) => updateLesson.mutateAsync({ id: lessonId, data })}
    />
  );
}
