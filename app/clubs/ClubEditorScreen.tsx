import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateClub } from '@/api/generated/clubs';
import { ClubDetailsForm } from '@/components/clubs/ClubDetailsForm';
import { ClubEditorMenu } from '@/components/clubs/ClubEditorMenu';
import { Header } from '@/components/ui/Header';
import { useSelectedClub } from '@/context/selectedClub';

import type { ScreenProps } from '../navigation/types';

export function ClubEditorScreen({ navigation, route }: ScreenProps<'ClubEditor'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation();
  const { selectClub } = useSelectedClub();
  const createClub = useCreateClub();

  if (clubId) return <ClubEditorMenu key={clubId} clubId={clubId} />;

  return (
    <ClubDetailsForm
      header={
        <Header
          title={t('clubs.editor.newTitle')}
          subtitle={t('clubs.editor.newSubtitle')}
          watermarkText={t('clubs.watermark')}
        />
      }
      onSave={async (data) => {
        const club = await createClub.mutateAsync({ data });
        selectClub(club.id);
        navigation.replace('ClubEditor', { clubId: club.id });
      }}
    />
  );
}
