import { useTranslation } from 'react-i18next';

import type { LessonDetails } from '@/api/generated/api.schemas';

type NumberedLesson = Pick<LessonDetails, 'status' | 'lessonNumber' | 'lessonCount'>;

/** Returns a formatter for `Individual lesson 3 of 8`. A cancelled lesson has no number. */
export function useLessonTitle(): (lesson: NumberedLesson) => string {
  const { t } = useTranslation();
  return ({ status, lessonNumber, lessonCount }) =>
    status === 'cancelled'
      ? t('lessons.lesson')
      : t('lessons.numberedLesson', { lessonNumber, lessonCount });
}
