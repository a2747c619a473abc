import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StudentProfile } from '@/api/generated/api.schemas';
import { getListProgressNotesQueryKey } from '@/api/generated/progress-notes';
import { useGetStudentProfile } from '@/api/generated/students';
import { AttendanceRateCard } from '@/components/attendance/AttendanceRateCard';
import { InviteGuardianCard } from '@/components/invitations/InviteGuardianCard';
import { MembershipActions } from '@/components/members/MembershipActions';
import { StudentProgressNotes } from '@/components/progress/StudentProgressNotes';
import { StudentContactRow } from '@/components/students/StudentContactRow';
import { StudentIndicators } from '@/components/students/StudentIndicators';
import { StudentLinks } from '@/components/students/StudentLinks';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { joinDetails } from '@/utils/text';

import type { ScreenProps } from '../navigation/types';

export function StudentScreen({ route, navigation }: ScreenProps<'Student'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId } = route.params;
  const queryClient = useQueryClient();
  const query = useGetStudentProfile(membershipId);

  function getSubtitle({ groupName, age }: StudentProfile): string {
    return joinDetails(
      groupName ?? t('common.individualLessons'),
      age !== null && t('common.years', { count: age }),
    );
  }

  function openHistory({ participantName }: StudentProfile): void {
    navigation.navigate('AttendanceHistory', { membershipId, participantName });
  }

  return (
    <Screen
      header={
        <Header
          title={query.data?.participantName ?? t('students.profile.title')}
          subtitle={query.data && getSubtitle(query.data)}
          watermarkText={t('students.profile.watermark')}
        />
      }
      query={query}
      skeleton={<DetailSkeleton />}
      onRefresh={() =>
        queryClient.invalidateQueries({ queryKey: getListProgressNotesQueryKey(membershipId) })
      }
    >
      {(student) => (
        <>
          <StudentIndicators student={student} currency={student.currency} showCaption={false} />
          {student.contacts.length > 0 && <SectionHeader title={t('students.profile.contacts')} />}
          {student.contacts.map((contact) => (
            <StudentContactRow key={`${contact.contactType}:${contact.email}`} contact={contact} />
          ))}
          {!student.hasGuardianAccount && student.status !== 'left' && (
            <InviteGuardianCard membershipId={membershipId} />
          )}
          <SectionHeader
            title={t('attendance.title')}
            action={{ label: t('students.profile.history'), onPress: () => openHistory(student) }}
          />
          <AttendanceRateCard totals={student.attendanceTotals} />
          <StudentLinks student={student} />
          <StudentProgressNotes student={student} />
          <MembershipActions membershipId={membershipId} />
        </>
      )}
    </Screen>
  );
}
