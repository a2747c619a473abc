import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportRowStatus } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { SectionHeader } from '@/components/ui/SectionHeader';

import { FaultyRowCard } from './FaultyRowCard';
import { ImportButton } from './ImportButton';
import { ImportHeader } from './ImportHeader';
import { ImportOverview } from './ImportOverview';
import { ImportStepIndicator } from './ImportStepIndicator';
import { PreviewRow } from './PreviewRow';
import type { ImportWizard } from './useImportWizard';

const STATUS_ORDER: ImportRowStatus[] = ['faulty', 'new', 'existing'];

export function PreviewStep({ wizard }: { wizard: ImportWizard }): ReactElement {
  const { t } = useTranslation();
  const [selectedStatus, setSelectedStatus] = useState<ImportRowStatus>();
  const preview = wizard.previewQuery.data;
  const statuses = STATUS_ORDER.filter((value) => preview?.summary.rowCounts[value]);
  const status = statuses.find((value) => value === selectedStatus) ?? statuses[0];
  const pickAction = { label: t('spreadsheets.file.chooseAnother'), onPress: wizard.pickFile };

  const listHeader = preview && status && (
    <>
      <ImportStepIndicator step="preview" />
      <ImportOverview wizard={wizard} preview={preview} />
      <SectionHeader title={t('spreadsheets.preview.rows')} />
      <ChoiceChips
        label={t('spreadsheets.preview.rows')}
        options={statuses.map((value) => ({
          value,
          label: `${t(`spreadsheets.preview.statuses.${value}`)}: ${preview.summary.rowCounts[value]}`,
        }))}
        value={status}
        onChange={setSelectedStatus}
      />
      {status === 'faulty' && (
        <Banner
          tone="warning"
          message={t('spreadsheets.preview.faultyBanner')}
          action={pickAction}
        />
      )}
    </>
  );

  return (
    <ListScreen
      header={<ImportHeader fileName={wizard.fileName} />}
      footer={preview && status && <ImportButton wizard={wizard} preview={preview} />}
      query={wizard.previewQuery}
      skeleton={<RowsSkeleton />}
      listHeader={listHeader}
      emptyState={
        <EmptyState
          icon="table-off"
          title={t('spreadsheets.preview.emptyTitle')}
          message={t('spreadsheets.preview.emptyMessage')}
          action={pickAction}
        />
      }
      getItems={({ rows, summary: { currency } }) =>
        rows.filter((row) => row.status === status).map((row) => ({ row, currency }))
      }
      keyExtractor={({ row }) => String(row.rowNumber)}
      renderItem={({ row, currency }) =>
        row.status === 'faulty' ? (
          <FaultyRowCard row={row} />
        ) : (
          <PreviewRow row={row} currency={currency} />
        )
      }
    />
  );
}
