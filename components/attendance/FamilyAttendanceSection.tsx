import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';

import type { AttendanceRecord } from '@/api/generated/api.schemas';
import { useGetFamilyAttendance } from '@/api/generated/attendance';
import { getMonthEnd, getMonthStart, getToday } from '@/utils/dates';

import { AttendanceHistoryContent } from './AttendanceHistoryContent';
import { AttendanceRecordRow } from './AttendanceRecordRow';

interface FamilyAttendanceSectionProps {
  /** Without it the section covers all of the user's participants. */
  participantId?: string;
  topContent: ReactNode;
}

export function FamilyAttendanceSection({
  participantId,
  topContent,
}: FamilyAttendanceSectionProps): ReactElement {
  const navigation = useNavigation();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(getToday()));
  const query = useGetFamilyAttendance({
    participantId,
    startDate: monthStart,
    endDate: getMonthEnd(monthStart),
  });

  function openRecord({ id, membershipId, groupName }: AttendanceRecord): void {
    if (groupName === null) navigation.navigate('Lesson', { lessonId: id });
    else navigation.navigate('Session', { sessionId: id, membershipId });
  }

  return (
    <AttendanceHistoryContent
      query={query}
      monthStart={monthStart}
      onMonthChange={setMonthStart}
      topContent={topContent}
      renderRecord={(record) => (
        <AttendanceRecordRow
          record={record}
          detail={participantId ? record.clubName : record.participantName}
          onPress={() => openRecord(record)}
        />
      )}
    />
  );
}
