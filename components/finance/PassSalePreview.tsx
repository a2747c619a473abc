import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewPassSaleParams } from '@/api/generated/api.schemas';
import { usePreviewPassSale } from '@/api/generated/passes';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';

interface PassSalePreviewProps {
  sale: PreviewPassSaleParams;
  currency: string;
}

export function PassSalePreview({ sale, currency }: PassSalePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const query = usePreviewPassSale(sale);

  return (
    <QueryContent query={query} skeleton={<RowsSkeleton count={1} showAvatar={false} />}>
      {({ validTo, visitsLeft, coveredDates, cancelledChargesMinor, monthlyChargeMinor }) => (
        <Card>
          <DetailRow label={t('finance.sale.validTo')} value={formatDayMonth(validTo)} />
          <DetailRow
            label={t('finance.sale.visitsAfterSale')}
            value={visitsLeft ?? t('finance.pass.unlimited')}
          />
          {coveredDates.length > 0 && (
            <Banner
              message={t('finance.sale.coveredVisits', {
                count: coveredDates.length,
                dates: coveredDates.map(formatDayMonth).join(', '),
              })}
            />
          )}
          {cancelledChargesMinor > 0 && (
            <Banner
              tone="success"
              message={t('finance.sale.cancelledCharges', {
                amount: formatMoney(cancelledChargesMinor, currency),
              })}
            />
          )}
          {monthlyChargeMinor > 0 && sale.billingMode === 'pass' && (
            <Banner
              tone="warning"
              message={t('finance.sale.monthlyChargeStays', {
                amount: formatMoney(monthlyChargeMinor, currency),
              })}
            />
          )}
        </Card>
      )}
    </QueryContent>
  );
}
