import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { downloadFile } from '@/api/downloads';
import { getErrorMessage } from '@/api/errors';
import { exportPersonalData } from '@/api/generated/privacy';
import { Row } from '@/components/ui/Row';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

export function DownloadDataRow(): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const download = useMutation({
    meta: { skipsInvalidation: true },
    async mutationFn() {
      const content = await downloadFile(exportPersonalData);
      await files.shareFile({ name: 'gurtok-data.json', mimeType: 'application/json', content });
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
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
