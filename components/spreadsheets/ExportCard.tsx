import { useMutation } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { downloadFile } from '@/api/downloads';
import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/context/adapters';
import { showErrorToast } from '@/utils/toast';

import { XLSX_MIME_TYPE } from './mimeTypes';

interface ExportCardProps {
  subject: 'roster' | 'attendance' | 'payments';
  icon: IconName;
  /** The date or month in the file's name. */
  period: string;
  requestFile: (options: AxiosRequestConfig) => Promise<Blob>;
}

export function ExportCard({ subject, icon, period, requestFile }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const title = t(`spreadsheets.export.${subject}.title`);

  const { mutate, isPending } = useMutation({
    meta: { skipsInvalidation: true },
    mutationFn: async () => {
      const content = await downloadFile(requestFile);
      await files.shareFile({ name: `${title} ${period}.xlsx`, mimeType: XLSX_MIME_TYPE, content });
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });

  return (
    <Card>
      <Inline gap="md">
        <Icon name={icon} size={28} tone="primary" />
        <Stack fill gap="xxs">
          <Text variant="bodyBold">{title}</Text>
          <Text variant="caption" tone="secondary">
            {t(`spreadsheets.export.${subject}.description`)}
          </Text>
        </Stack>
      </Inline>
      <Button
        compact
        variant="secondary"
        icon="export-variant"
        label={t('common.share')}
        aria-label={t('spreadsheets.export.share', { title })}
        busy={isPending}
        onPress={() => mutate()}
      />
    </Card>
  );
}
