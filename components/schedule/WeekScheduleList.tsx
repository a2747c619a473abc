import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LessonStatus } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import type { ListContentProps } from '@/components/ui/ListContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionListContent } from '@/components/ui/SectionListContent';
import type { LabeledAction } from '@/components/ui/types';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { getWeekDates } from '@/utils/dates';

import { WeekCalendar } from './WeekCalendar';

interface DatedEntry {
  date: string;
  status: LessonStatus;
}

interface WeekScheduleListProps<TData, TEntry> extends Pick<
  ListContentProps<TData, TEntry>,
  'query' | 'getItems' | 'keyExtractor' | 'renderItem' | 'listHeader' | 'listFooter'
> {
  selectedDate: string;
  /** The zone that "today" is in. Defaults to the device's. */
  timeZone?: string;
  onSelectDate: (date: string) => void;
  emptyAction: LabeledAction;
}

/** A week calendar over the entries from the selected day to Sunday. */
export function WeekScheduleList<TData, TEntry extends DatedEntry>({
  query,
  getItems,
  listHeader,
  listFooter,
  selectedDate,
  timeZone,
  onSelectDate,
  emptyAction,
  ...listProps
}: WeekScheduleListProps<TData, TEntry>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday(timeZone);
  // Placeholder data belongs to another week, where it would display as an empty one.
  const weekQuery = query.isPlaceholderData ? { ...query, data: undefined } : query;
  const entries = weekQuery.data ? getItems(weekQuery.data) : [];
  const visibleDates = getWeekDates(selectedDate).filter((date) => date >= selectedDate);

  return (
    <SectionListContent
      {...listProps}
      query={weekQuery}
      skeleton={<RowsSkeleton count={3} showAvatar={false} />}
      listFooter={weekQuery.data ? listFooter : undefined}
      listHeader={
        <>
          {listHeader}
          <WeekCalendar
            selectedDate={selectedDate}
            today={today}
            markedDates={entries
              .filter(({ status }) => status !== 'cancelled')
              .map(({ date }) => date)}
            onSelectDate={onSelectDate}
          />
        </>
      }
      emptyState={
        <EmptyState
          compact
          icon="calendar-blank-outline"
          title={t(entries.length > 0 ? 'schedule.emptyRestOfWeek' : 'schedule.emptyWeek')}
          action={emptyAction}
        />
      }
      getSections={() =>
        visibleDates.map((date) => ({
          key: date,
          title: formatRelativeDay(date, timeZone),
          data: entries.filter((entry) => entry.date === date),
        }))
      }
    />
  );
}
