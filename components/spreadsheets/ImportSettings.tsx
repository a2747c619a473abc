import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateOrder, type ImportPreview } from '@/api/generated/api.schemas';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldLayout } from '@/components/ui/FieldLayout';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { ImportWizard } from './useImportWizard';

const PASS_DAY_COUNTS = [30, 60, 90, 365];

interface ImportSettingsProps {
  wizard: ImportWizard;
  preview: ImportPreview;
}

/** Asks what the file leaves open. Each question appears only when a row depends on it. */
export function ImportSettings({ wizard, preview }: ImportSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { options, updateOptions } = wizard;

  return (
    <>
      {(preview.hasAmbiguousDates || options.dateOrder !== undefined) && (
        <FieldLayout label={t('spreadsheets.settings.dateOrder')}>
          <ChoiceChips
            wrap
            label={t('spreadsheets.settings.dateOrder')}
            options={Object.values(DateOrder).map((value) => ({
              value,
              label: t(`spreadsheets.settings.${value}`),
            }))}
            value={options.dateOrder}
            onChange={(dateOrder) => updateOptions({ dateOrder })}
          />
        </FieldLayout>
      )}
      {preview.passValidDays !== null && (
        <FieldLayout label={t('spreadsheets.settings.passValidDays')}>
          <ChoiceChips
            wrap
            label={t('spreadsheets.settings.passValidDays')}
            options={PASS_DAY_COUNTS.map((count) => ({
              value: count,
              label: t('common.days', { count }),
            }))}
            value={options.passValidDays ?? preview.passValidDays}
            onChange={(passValidDays) => updateOptions({ passValidDays })}
          />
        </FieldLayout>
      )}
      {preview.passBillingMode !== null && (
        <SwitchRow
          label={t('spreadsheets.settings.passBilling')}
          description={t('spreadsheets.settings.passBillingHint')}
          value={(options.passBillingMode ?? preview.passBillingMode) === 'pass'}
          onChange={(isEnabled) =>
            updateOptions({ passBillingMode: isEnabled ? 'pass' : 'groupPrice' })
          }
        />
      )}
    </>
  );
}
