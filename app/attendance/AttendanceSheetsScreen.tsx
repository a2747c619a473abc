import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { applyMarksToSheet, extractSheet } from '@/api/attendanceCache';
import type { AttendanceSheet, AttendanceSheetList } from '@/api/generated/api.schemas';
import { useListAttendanceSheets } from '@/api/generated/attendance';
import { SheetListRow } from '@/components/attendance/SheetListRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { ListScreen } from '@/components/ui/ListScreen';
import { PeriodStepper } from '@/components/ui/PeriodStepper';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useAttendanceQueue } from '@/hooks/useAttendanceQueue';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import { addDays } from '@/utils/dates';

const MAX_DAY_OFFSET = 7;

/** Lists the prefetched sheets by day, so that each can be reached without a cached schedule. */
export function AttendanceSheetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const query = useListAttendanceSheets();
  const { pendingMarks } = useAttendanceQueue();
  const [dayOffset, setDayOffset] = useState(0);
  const timeZone = query.data?.items[0]?.session.timeZone;
  const date = addDays(useToday(timeZone), dayOffset);

  function listDaySheets(list: AttendanceSheetList): AttendanceSheet[] {
    return list.items
      .filter(({ session }) => session.date === date)
      .flatMap(({ session }) => extractSheet(list, session.id) ?? [])
      .map((sheet) => applyMarksToSheet(sheet, pendingMarks));
  }

  return (
    <ListScreen
      header={
        <Header
          title={t('attendance.title')}
          subtitle={t('attendance.list.subtitle')}
          watermarkText={t('attendance.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
      listHeader={
        <PeriodStepper
          title={formatRelativeDay(date, timeZone)}
          previousAction={{
            label: t('attendance.list.previousDay'),
            disabled: dayOffset === -MAX_DAY_OFFSET,
            onPress: () => setDayOffset(dayOffset - 1),
          }}
          nextAction={{
            label: t('attendance.list.nextDay'),
            disabled: dayOffset === MAX_DAY_OFFSET,
            onPress: () => setDayOffset(dayOffset + 1),
          }}
        />
      }
      emptyState={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('attendance.list.emptyTitle')}
          message={t('attendance.list.emptyMessage')}
        />
      }
      getItems={listDaySheets}
      keyExtractor={(sheet) => sheet.session.id}
      renderItem={(sheet) => <SheetListRow sheet={sheet} />}
    />
  );
}
