import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportGroup, ImportPreview } from '@/api/generated/api.schemas';
import { Banner } from '@/components/ui/Banner';
import { Inline } from '@/components/ui/Inline';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StatTile } from '@/components/ui/StatTile';

import { ImportGroupRow } from './ImportGroupRow';
import { ImportSettings } from './ImportSettings';
import { ImportTotals } from './ImportTotals';
import type { ImportWizard } from './useImportWizard';

/** A wrongly mapped group column can hold thousands of distinct values. */
const MAX_LISTED_GROUP_COUNT = 100;

interface ImportOverviewProps {
  wizard: ImportWizard;
  preview: ImportPreview;
}

function isGroupResolved({ target }: ImportGroup): boolean {
  return target !== null && !target.isOverCapacity;
}

export function ImportOverview({ wizard, preview }: ImportOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { summary, targets } = preview;
  const { rowCounts } = summary;
  const groups = [
    ...preview.groups.filter((group) => !isGroupResolved(group)),
    ...preview.groups.filter(isGroupResolved),
  ].slice(0, MAX_LISTED_GROUP_COUNT);

  return (
    <>
      {targets.some(({ isOverCapacity }) => isOverCapacity) && (
        <Banner tone="error" message={t('spreadsheets.groups.capacityBanner')} />
      )}
      <Inline wrap align="stretch">
        <StatTile
          icon="account-plus-outline"
          label={t('spreadsheets.preview.statuses.new')}
          value={rowCounts.new}
        />
        <StatTile
          icon="account-check-outline"
          label={t('spreadsheets.preview.statuses.existing')}
          value={rowCounts.existing}
        />
        <StatTile
          icon="alert-circle-outline"
          label={t('spreadsheets.preview.statuses.faulty')}
          value={rowCounts.faulty}
          tone={rowCounts.faulty > 0 ? 'error' : undefined}
        />
      </Inline>
      <ImportTotals summary={summary} />
      {groups.length > 0 && <SectionHeader title={t('spreadsheets.groups.title')} />}
      {groups.map((group) => (
        <ImportGroupRow key={group.sourceName} wizard={wizard} group={group} targets={targets} />
      ))}
      <ImportSettings wizard={wizard} preview={preview} />
    </>
  );
}
