import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '@/api/generated/api.schemas';
import { DetailRow } from '@/components/ui/DetailRow';
import { formatMoney } from '@/utils/money';

export function ImportTotals({ summary }: { summary: ImportSummary }): ReactElement {
  const { t } = useTranslation();
  const { openingDebtMinor, passCount, currency } = summary;
  return (
    <>
      {openingDebtMinor > 0 && (
        <DetailRow
          label={t('spreadsheets.preview.debts')}
          value={formatMoney(openingDebtMinor, currency)}
        />
      )}
      {passCount > 0 && <DetailRow label={t('spreadsheets.preview.passes')} value={passCount} />}
    </>
  );
}
