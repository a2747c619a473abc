import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeletionPreviewClub } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';

interface OwnedClubsSectionProps {
  clubs: DeletionPreviewClub[];
}

export function OwnedClubsSection({ clubs }: OwnedClubsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Banner
        tone="warning"
        title={t('account.ownedClubs.title', { count: clubs.length })}
        message={t('account.ownedClubs.message')}
      />
      {clubs.map(({ id: clubId, name, otherCoachCount }) => (
        <Stack key={clubId} gap="sm">
          <SectionHeader title={name} />
          <Row
            icon="account-switch-outline"
            title={t('account.ownedClubs.transfer')}
            subtitle={
              otherCoachCount > 0
                ? t('account.ownedClubs.chooseCoach')
                : t('account.ownedClubs.inviteCoach')
            }
            onPress={() => navigation.navigate('Coaches', { clubId })}
          />
          <Row
            icon="trash-can-outline"
            title={t('account.deleteClub.title')}
            titleTone="error"
            onPress={() => navigation.navigate('DeleteClub', { clubId })}
          />
        </Stack>
      ))}
    </>
  );
}
