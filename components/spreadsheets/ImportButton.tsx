import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '@/api/generated/api.schemas';
import { showFailureToast } from '@/api/mutationToasts';
import { Button } from '@/components/ui/Button';
import { useConfirm } from '@/hooks/useConfirm';

import type { ImportWizard } from './useImportWizard';

interface ImportButtonProps {
  wizard: ImportWizard;
  preview: ImportPreview;
}

export function ImportButton({ wizard, preview }: ImportButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { importMutation, previewQuery } = wizard;
  const { studentCount, rowCounts } = preview.summary;

  function handleError(error: Error): void {
    showFailureToast(error);
    void previewQuery.refetch();
  }

  async function submitImport(): Promise<void> {
    const skipsFaultyRows = rowCounts.faulty > 0;
    const isConfirmed =
      !skipsFaultyRows ||
      (await confirm({
        title: t('spreadsheets.preview.skipTitle', { count: rowCounts.faulty }),
        message: t('spreadsheets.preview.skipMessage'),
        confirmLabel: t('spreadsheets.preview.skipConfirm'),
      }));
    if (isConfirmed) importMutation.mutate({ skipsFaultyRows }, { onError: handleError });
  }

  return (
    <Button
      variant="primary"
      label={
        studentCount > 0
          ? t('spreadsheets.preview.submit', { count: studentCount })
          : t('spreadsheets.preview.nothingNew')
      }
      busy={importMutation.isPending || previewQuery.isFetching}
      disabled={studentCount === 0 || preview.targets.some(({ isOverCapacity }) => isOverCapacity)}
      onPress={() => void submitImport()}
    />
  );
}
