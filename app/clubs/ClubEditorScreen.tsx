import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateClub } from '@/api/generated/clubs';
import { ClubDetailsForm } from '@/components/clubs/ClubDetailsForm';
import { ClubOverview } from '@/components/clubs/ClubOverview';
import { Header } from '@/components/ui/Header';

import type { ScreenProps } from '../navigation/types';

export function ClubEditorScreen({ navigation, route }: ScreenProps<'ClubEditor'>): ReactElement {
  const { clubId } = route.params;
  const { t } = useTranslation();
  const createClub = useCreateClub();

  if (clubId) return <ClubOverview key={clubId} clubId={clubId} />;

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
        navigation.replace('ClubEditor', { clubId: club.id });
      }}
    />
  );
}
