import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';

import { ColumnMapping } from './ColumnMapping';
import { ImportHeader } from './ImportHeader';
import { ImportStepIndicator } from './ImportStepIndicator';
import type { ImportWizard } from './useImportWizard';

/** After these responses a retry with the same file fails again. */
const FILE_REJECTION_STATUSES = [413, 422];

export function ColumnsStep({ wizard }: { wizard: ImportWizard }): ReactElement {
  const { t } = useTranslation();
  const { previewQuery } = wizard;
  const { data: preview, error, isFetching } = previewQuery;
  const header = <ImportHeader fileName={wizard.fileName} />;

  if (error?.status && FILE_REJECTION_STATUSES.includes(error.status)) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="file-alert-outline"
          title={t('spreadsheets.file.rejectedTitle')}
          message={error.message}
          action={{ label: t('spreadsheets.file.chooseAnother'), onPress: wizard.pickFile }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      query={previewQuery}
      skeleton={<RowsSkeleton />}
      footer={
        <Button
          variant="form"
          label={t('common.continue')}
          busy={isFetching}
          disabled={!preview?.layout.hasNameColumn}
          onPress={() => wizard.setStep('preview')}
        />
      }
    >
      {({ layout }) => (
        <>
          <ImportStepIndicator step="columns" />
          <ColumnMapping wizard={wizard} layout={layout} />
        </>
      )}
    </Screen>
  );
}
