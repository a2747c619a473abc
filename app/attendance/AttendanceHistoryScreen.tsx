import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceRecord } from '@/api/generated/api.schemas';
import { useGetMembershipAttendance } from '@/api/generated/attendance';
import { AttendanceHistoryContent } from '@/components/attendance/AttendanceHistoryContent';
import { AttendanceRecordRow } from '@/components/attendance/AttendanceRecordRow';
import { Header } from '@/components/ui/Header';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { getMonthEnd, getMonthStart, getToday } from '@/utils/dates';

import type { ScreenProps } from '../navigation/types';

export function AttendanceHistoryScreen({
  route,
  navigation,
}: ScreenProps<'AttendanceHistory'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, participantName } = route.params;
  const [monthStart, setMonthStart] = useState(() => getMonthStart(getToday()));
  const query = useGetMembershipAttendance(membershipId, {
    startDate: monthStart,
    endDate: getMonthEnd(monthStart),
  });

  function openRecord({ id, groupName }: AttendanceRecord): void {
    if (groupName === null) navigation.navigate('Lesson', { lessonId: id });
    else navigation.navigate('AttendanceSheet', { sessionId: id });
  }

  return (
    <ScreenFrame
      header={
        <Header
          title={t('attendance.title')}
          subtitle={participantName}
          watermarkText={t('attendance.history.watermark')}
        />
      }
    >
      <AttendanceHistoryContent
        query={query}
        monthStart={monthStart}
        onMonthChange={setMonthStart}
        renderRecord={(record) => (
          <AttendanceRecordRow record={record} onPress={() => openRecord(record)} />
        )}
      />
    </ScreenFrame>
  );
}
