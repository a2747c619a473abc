import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Lesson, PackageWithLessons } from '@/api/generated/api.schemas';
import { useCreateLesson } from '@/api/generated/lessons';
import { useListPackages } from '@/api/generated/packages';
import { LessonPreviewSection } from '@/components/lessons/LessonPreviewSection';
import { EntryTimingForm } from '@/components/schedule/EntryTimingForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { addDays, clampDate, getToday } from '@/utils/dates';
import type { EntryTiming } from '@/utils/schedule';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

function findLatestLesson(packages: PackageWithLessons[]): Lesson | undefined {
  return packages
    .flatMap(({ lessons }) => lessons)
    .filter(({ status }) => status !== 'cancelled')
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt))
    .at(-1);
}

export function ScheduleLessonsScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleLessons'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, packageId } = route.params;
  const [lessonId] = useState(randomUUID);
  const [weekCount, setWeekCount] = useState(1);
  const query = useListPackages(membershipId);
  const createLesson = useCreateLesson();
  const header = (
    <Header
      title={t('lessons.scheduling.title')}
      subtitle={query.data?.participantName}
      watermarkText={t('lessons.watermark')}
    />
  );

  async function scheduleLessons(timing: EntryTiming): Promise<void> {
    await createLesson.mutateAsync({ data: { ...timing, id: lessonId, packageId, weekCount } });
    showSuccessToast(t('lessons.scheduling.toast', { count: weekCount }));
    navigation.goBack();
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={3} />}>
      {({ items, timeZone, currency }) => {
        const unscheduledCount =
          items.find(({ id }) => id === packageId)?.counts.unscheduledCount ?? 0;
        const latestLesson = findLatestLesson(items);
        const today = getToday(timeZone);
        return (
          <EntryTimingForm
            header={header}
            submitLabel={t('lessons.scheduling.submit', { count: weekCount })}
            timeZone={timeZone}
            defaultDate={latestLesson ? clampDate(addDays(latestLesson.date, 7), today) : today}
            defaultTiming={latestLesson}
            onSubmit={scheduleLessons}
            renderPreview={(timing) => (
              <LessonPreviewSection
                packageId={packageId}
                params={{ ...timing, weekCount }}
                timeZone={timeZone}
                currency={currency}
              />
            )}
          >
            {unscheduledCount > 1 && (
              <SwitchRow
                label={t('lessons.scheduling.repeat')}
                description={t('lessons.scheduling.repeatDescription')}
                value={weekCount > 1}
                onChange={(isWeekly) => setWeekCount(isWeekly ? unscheduledCount : 1)}
              />
            )}
            {weekCount > 1 && (
              <Stepper
                label={t('lessons.package.lessonCount')}
                value={weekCount}
                min={2}
                max={unscheduledCount}
                onChange={setWeekCount}
              />
            )}
          </EntryTimingForm>
        );
      }}
    </ScreenLoader>
  );
}
