import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClub } from '@/api/generated/clubs';
import { AddStudentForm } from '@/components/members/AddStudentForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function AddStudentScreen({ route }: ScreenProps<'AddStudent'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetClub(route.params.clubId);
  const header = (
    <Header
      title={t('members.student.addTitle')}
      subtitle={t('members.student.addSubtitle')}
      watermarkText={t('members.student.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(club) => (
        <AddStudentForm header={header} club={club} initialGroupId={route.params.groupId} />
      )}
    </ScreenLoader>
  );
}
