import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '@/api/generated/api.schemas';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { formatMoney } from '@/utils/money';

interface ImportTotalsProps {
  summary: ImportSummary;
  skippedRowCount?: number;
}

export function ImportTotals({
  summary,
  skippedRowCount = 0,
}: ImportTotalsProps): ReactElement | null {
  const { t } = useTranslation();
  const { openingDebtMinor, passCount, currency } = summary;
  if (openingDebtMinor === 0 && passCount === 0 && skippedRowCount === 0) return null;

  return (
    <Card>
      {openingDebtMinor > 0 && (
        <DetailRow
          label={t('spreadsheets.preview.debts')}
          value={formatMoney(openingDebtMinor, currency)}
        />
      )}
      {passCount > 0 && <DetailRow label={t('spreadsheets.preview.passes')} value={passCount} />}
      {skippedRowCount > 0 && (
        <DetailRow
          label={t('spreadsheets.result.skippedRows')}
          value={skippedRowCount}
          tone="error"
        />
      )}
    </Card>
  );
}
