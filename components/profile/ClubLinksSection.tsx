import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';

export function ClubLinksSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Stack gap="sm">
      <SectionHeader title={t('profile.clubs.title')} />
      <Row
        icon="file-document-edit-outline"
        title={t('profile.clubs.applications')}
        onPress={() => navigation.navigate('MyApplications')}
      />
      <Row
        icon="ticket-confirmation-outline"
        title={t('profile.clubs.invitation')}
        onPress={() => navigation.navigate('Invitation', {})}
      />
      <Row
        icon="calendar-sync-outline"
        title={t('profile.clubs.calendar')}
        onPress={() => navigation.navigate('CalendarSubscription')}
      />
    </Stack>
  );
}
