import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';

import { ExampleTable } from './ExampleTable';
import { ImportHeader } from './ImportHeader';
import { ImportStepIndicator } from './ImportStepIndicator';

const CONTENTS = [
  { subject: 'students', icon: 'account-group-outline' },
  { subject: 'contacts', icon: 'phone-outline' },
  { subject: 'balances', icon: 'wallet-outline' },
] as const;

export function FileStep({ onPickFile }: { onPickFile: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={<ImportHeader />}
      footer={
        <Button
          variant="primary"
          icon="file-table-outline"
          label={t('spreadsheets.file.choose')}
          onPress={onPickFile}
        />
      }
    >
      <ImportStepIndicator step="file" />
      <SectionHeader title={t('spreadsheets.file.title')} />
      <Text tone="secondary">{t('spreadsheets.file.message')}</Text>
      <ExampleTable />
      {CONTENTS.map(({ subject, icon }) => (
        <Row
          key={subject}
          icon={icon}
          title={t(`spreadsheets.file.contents.${subject}.title`)}
          subtitle={t(`spreadsheets.file.contents.${subject}.description`)}
        />
      ))}
      <Text variant="caption" tone="secondary" align="center">
        {t('spreadsheets.file.limits')}
      </Text>
    </Screen>
  );
}
