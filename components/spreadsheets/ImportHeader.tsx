import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';

export function ImportHeader({ fileName }: { fileName?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Header
      title={t('spreadsheets.import.title')}
      subtitle={fileName ?? t('spreadsheets.import.subtitle')}
      watermarkText={t('spreadsheets.import.watermark')}
    />
  );
}
