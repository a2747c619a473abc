import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceHistory, AttendanceRecord } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListContent } from '@/components/ui/ListContent';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { RADIUS } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { type QueryResult, useQueryState } from '@/hooks/useQueryState';
import { addMonths, getMonthEnd, getToday } from '@/utils/dates';

import { AttendanceCalendar } from './AttendanceCalendar';
import { AttendanceRateCard } from './AttendanceRateCard';

interface AttendanceHistoryContentProps {
  /** The history of the month that starts on `monthStart`. */
  query: QueryResult<AttendanceHistory>;
  monthStart: string;
  onMonthChange: (monthStart: string) => void;
  renderRecord: (record: AttendanceRecord) => ReactElement;
  topContent?: ReactNode;
}

export function AttendanceHistoryContent({
  query,
  monthStart,
  onMonthChange,
  renderRecord,
  topContent,
}: AttendanceHistoryContentProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonthYear } = useFormatters();
  const state = useQueryState(query);

  const previousAction = {
    label: t('attendance.history.previousMonth'),
    onPress: () => onMonthChange(addMonths(monthStart, -1)),
  };
  const nextAction = {
    label: t('attendance.history.nextMonth'),
    disabled: getMonthEnd(monthStart) > getToday(),
    onPress: () => onMonthChange(addMonths(monthStart, 1)),
  };

  return (
    <ListContent
      query={query}
      skeleton={
        <SkeletonGroup>
          <Skeleton height={132} radius={RADIUS.card} />
          <Skeleton height={248} radius={RADIUS.card} />
        </SkeletonGroup>
      }
      listHeader={
        <>
          {topContent}
          <PeriodStepper
            title={formatMonthYear(monthStart)}
            previousAction={previousAction}
            nextAction={nextAction}
          />
          {state.status === 'success' && state.data.items.length > 0 && (
            <>
              <AttendanceRateCard totals={state.data.totals} />
              <AttendanceCalendar monthStart={monthStart} records={state.data.items} />
            </>
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon="calendar-check-outline"
          title={t('attendance.history.emptyTitle')}
          message={t('attendance.history.emptyMessage')}
          secondaryAction={previousAction}
        />
      }
      getItems={(history) => history.items}
      keyExtractor={(record) => `${record.id}:${record.membershipId}`}
      renderItem={renderRecord}
    />
  );
}
