import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetClub } from '@/api/generated/clubs';
import { PassTypeForm } from '@/components/groups/PassTypeForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function PassTypeEditorScreen({ route }: ScreenProps<'PassTypeEditor'>): ReactElement {
  const { clubId, groupId, passTypeId } = route.params;
  const { t } = useTranslation();
  const query = useGetClub(clubId);
  const header = (
    <Header
      title={t(passTypeId ? 'clubs.passTypes.editTitle' : 'clubs.passTypes.newTitle')}
      subtitle={query.data?.groups.find((group) => group.id === groupId)?.name}
      watermarkText={t('clubs.passTypes.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(club) => (
        <PassTypeForm header={header} club={club} groupId={groupId} passTypeId={passTypeId} />
      )}
    </ScreenLoader>
  );
}
