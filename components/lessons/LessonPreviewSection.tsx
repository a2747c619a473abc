import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewLessonsParams, ScheduleConflict } from '@/api/generated/api.schemas';
import { usePreviewLessons } from '@/api/generated/lessons';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Stack } from '@/components/ui/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

const MAX_LISTED_CONFLICT_COUNT = 3;

interface LessonPreviewSectionProps {
  packageId: string;
  params: PreviewLessonsParams;
  timeZone: string;
  currency: string;
}

/** What scheduling or moving would charge and overlap. An overlap warns but does not block. */
export function LessonPreviewSection({
  packageId,
  params,
  timeZone,
  currency,
}: LessonPreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatWeekdayDate } = useFormatters();
  const query = usePreviewLessons(packageId, params, {
    query: { placeholderData: keepPreviousData, gcTime: 0 },
  });
  const isSeries = (params.weekCount ?? 1) > 1;

  function formatConflicts(conflicts: ScheduleConflict[]): string {
    const lines = conflicts
      .slice(0, MAX_LISTED_CONFLICT_COUNT)
      .map(({ title, startsAt }) => joinDetails(title, formatDateTime(startsAt, timeZone)));
    const omittedCount = conflicts.length - lines.length;
    if (omittedCount > 0)
      lines.push(t('lessons.scheduling.moreConflicts', { value: omittedCount }));
    return lines.join('\n');
  }

  return (
    <QueryContent query={query} skeleton={<RowsSkeleton count={1} />}>
      {({ conflicts, lastDate, chargeTotalMinor }) => (
        <Stack>
          {conflicts.length > 0 && (
            <Banner
              tone="warning"
              title={t('lessons.scheduling.conflictTitle')}
              message={formatConflicts(conflicts)}
            />
          )}
          {(isSeries || chargeTotalMinor > 0) && (
            <Card>
              {isSeries && (
                <DetailRow
                  label={t('lessons.scheduling.lastLesson')}
                  value={formatWeekdayDate(lastDate)}
                />
              )}
              {chargeTotalMinor > 0 && (
                <DetailRow
                  label={t('lessons.scheduling.chargeTotal')}
                  value={formatMoney(chargeTotalMinor, currency)}
                  tone="primary"
                />
              )}
            </Card>
          )}
        </Stack>
      )}
    </QueryContent>
  );
}
