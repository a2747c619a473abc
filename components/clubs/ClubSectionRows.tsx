import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/generated/api.schemas';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { joinDetails } from '@/utils/text';

export function ClubSectionRows({ club }: { club: Club }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clubId = club.id;
  const isOwner = club.coachRole === 'owner';
  const groupCount = club.groups.filter((group) => group.groupType === 'group').length;
  const groupSummary = joinDetails(
    groupCount > 0 && t('clubs.groupCount', { count: groupCount }),
    club.groups.length > groupCount && t('common.individualLessons'),
  );
  const paymentSummary = t(
    club.paymentDetails ? 'clubs.editor.paymentSummary' : 'clubs.editor.notAdded',
  );

  return (
    <Stack gap="sm">
      <Row
        icon="text-box-outline"
        title={t('clubs.sections.details')}
        subtitle={t('clubs.editor.detailsSummary')}
        onPress={() => navigation.navigate('ClubSectionEditor', { clubId, section: 'details' })}
      />
      <Row
        icon="map-marker-outline"
        title={t('clubs.sections.contacts')}
        subtitle={club.address || t('clubs.noAddress')}
        onPress={() => navigation.navigate('ClubSectionEditor', { clubId, section: 'contacts' })}
      />
      <Row
        icon="account-group-outline"
        title={t('clubs.editor.groups')}
        subtitle={groupSummary || t('clubs.editor.notAdded')}
        onPress={() => navigation.navigate('Groups', { clubId })}
      />
      <Row
        icon="file-sign"
        title={t('clubs.sections.rules')}
        subtitle={t(club.rulesText ? 'clubs.editor.rulesSummary' : 'clubs.editor.notAdded')}
        onPress={() => navigation.navigate('ClubSectionEditor', { clubId, section: 'rules' })}
      />
      <Row
        icon={isOwner ? 'bank-outline' : 'lock-outline'}
        title={t('clubs.sections.payment')}
        subtitle={isOwner ? paymentSummary : t('clubs.editor.ownerOnly')}
        onPress={
          isOwner
            ? () => navigation.navigate('ClubSectionEditor', { clubId, section: 'payment' })
            : undefined
        }
      />
    </Stack>
  );
}
