import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UpdateClubInput } from '@/api/generated/api.schemas';
import { useGetClub } from '@/api/generated/clubs';
import { ClubContactsForm } from '@/components/clubs/ClubContactsForm';
import { ClubDetailsForm } from '@/components/clubs/ClubDetailsForm';
import { ClubPaymentForm } from '@/components/clubs/ClubPaymentForm';
import { ClubRulesForm } from '@/components/clubs/ClubRulesForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { useClubUpdate } from '@/hooks/useClubUpdate';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

const FORMS_BY_SECTION = {
  details: ClubDetailsForm,
  contacts: ClubContactsForm,
  rules: ClubRulesForm,
  payment: ClubPaymentForm,
};

export function ClubSectionEditorScreen({
  navigation,
  route,
}: ScreenProps<'ClubSectionEditor'>): ReactElement {
  const { clubId, section } = route.params;
  const { t } = useTranslation();
  const query = useGetClub(clubId);
  const clubUpdate = useClubUpdate(clubId);
  const SectionForm = FORMS_BY_SECTION[section];
  const header = (
    <Header
      title={t(`clubs.sections.${section}`)}
      subtitle={query.data?.name}
      watermarkText={t('clubs.watermark')}
    />
  );

  async function saveSection(request: UpdateClubInput): Promise<void> {
    await clubUpdate.mutateAsync(request);
    showSuccessToast(t('common.saved'));
    navigation.goBack();
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(club) => <SectionForm header={header} club={club} onSave={saveSection} />}
    </ScreenLoader>
  );
}
