import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRequest } from '@/api/downloads';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Inline } from '@/components/ui/Inline';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { useFileDownload } from '@/hooks/useFileDownload';

import { XLSX_MIME_TYPE } from './mimeTypes';

interface ExportCardProps {
  subject: 'roster' | 'attendance' | 'payments';
  icon: IconName;
  /** The date or month in the file's name. */
  period: string;
  requestFile: FileRequest;
}

export function ExportCard({ subject, icon, period, requestFile }: ExportCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`spreadsheets.export.${subject}.title`);

  const download = useFileDownload(requestFile, {
    name: `${title} ${period}.xlsx`,
    mimeType: XLSX_MIME_TYPE,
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
        busy={download.isPending}
        onPress={() => download.mutate()}
      />
    </Card>
  );
}
