import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { exportPersonalData } from '@/api/generated/privacy';
import { Row } from '@/components/ui/Row';
import { useFileDownload } from '@/hooks/useFileDownload';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const download = useFileDownload(exportPersonalData, {
    name: 'gurtok-data.json',
    mimeType: 'application/json',
  });

  return (
    <Row
      icon="tray-arrow-down"
      title={t('account.download.title')}
      subtitle={t('account.download.hint')}
      trailing={download.isPending && <ActivityIndicator size={20} />}
      showChevron={false}
      disabled={download.isPending}
      onPress={() => download.mutate()}
    />
  );
}
