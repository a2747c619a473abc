import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDeletionPreview } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { formatMoney } from '@/utils/money';

import { FactList } from './FactList';
import { useFacts } from './useFacts';

interface ClubDeletionSummaryProps {
  clubId: string;
  preview: ClubDeletionPreview;
}

export function ClubDeletionSummary({ clubId, preview }: ClubDeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getFacts = useFacts();

  return (
    <>
      <Stack gap="sm">
        <SectionHeader title={t('account.deleteClub.preparationTitle')} />
        <Row
          icon="file-download-outline"
          title={t('account.deleteClub.export')}
          subtitle={t('account.deleteClub.exportHint')}
          onPress={() => navigation.navigate('ExportData', { clubId })}
        />
      </Stack>
      <Card>
        <DetailRow label={t('account.deleteClub.students')} value={preview.studentCount} />
        <DetailRow
          label={t('account.deleteClub.applications')}
          value={preview.pendingApplicationCount}
        />
        <DetailRow
          label={t('account.deleteClub.unpaid')}
          value={formatMoney(preview.unpaidMinor, preview.currency)}
          tone={preview.unpaidMinor > 0 ? 'error' : 'default'}
        />
      </Card>
      <FactList
        title={t('account.erasedTitle')}
        iconTone="error"
        facts={getFacts('erasedClubPage', 'erasedClubRecords', 'erasedClubStudents')}
      />
    </>
  );
}
