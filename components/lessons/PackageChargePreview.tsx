import { keepPreviousData } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewPackageParams } from '@/api/generated/api.schemas';
import { usePreviewPackage } from '@/api/generated/packages';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/utils/money';

export function PackageChargePreview({
  terms,
  currency,
}: {
  terms: PreviewPackageParams;
  currency: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = usePreviewPackage(terms, {
    query: { placeholderData: keepPreviousData, gcTime: 0 },
  });

  return (
    <QueryContent query={query} skeleton={<RowsSkeleton count={1} />}>
      {({ chargeCount, chargeMinor, totalMinor }) =>
        chargeCount === 0 ? (
          <Banner message={t('lessons.package.noCharges')} />
        ) : (
          <Card>
            <DetailRow
              label={t('lessons.package.charges')}
              value={`${chargeCount} × ${formatMoney(chargeMinor, currency)}`}
            />
            <DetailRow
              label={t('lessons.package.total')}
              value={formatMoney(totalMinor, currency)}
              tone="primary"
            />
            <Text variant="caption" tone="secondary">
              {t(`lessons.package.dueNote.${terms.payMode}`)}
            </Text>
          </Card>
        )
      }
    </QueryContent>
  );
}
