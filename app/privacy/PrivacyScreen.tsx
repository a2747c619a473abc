import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DownloadDataRow } from '@/components/privacy/DownloadDataRow';
import { FactList } from '@/components/privacy/FactList';
import { useFacts } from '@/components/privacy/useFacts';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const getFacts = useFacts();

  return (
    <Screen
      header={
        <Header
          title={t('account.privacy.title')}
          subtitle={t('account.privacy.subtitle')}
          watermarkText={t('account.watermark')}
        />
      }
    >
      <FactList
        title={t('account.privacy.storedTitle')}
        facts={getFacts('storedAccount', 'storedStudents', 'storedPayments')}
      />
      <FactList
        title={t('account.privacy.visibilityTitle')}
        facts={getFacts('visibleToFamily', 'visibleToCoaches', 'visibleToEveryone')}
      />
      <FactList
        title={t('account.privacy.deviceTitle')}
        facts={getFacts('storedDevice', 'storedLocation', 'storedReports')}
      />
      <DownloadDataRow />
    </Screen>
  );
}
