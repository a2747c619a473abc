import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FinanceFormLoader } from '@/components/finance/FinanceFormLoader';
import { PassSaleLoader } from '@/components/finance/PassSaleLoader';

export function SellPassScreen({ route }: ScreenProps<'SellPass'>): ReactElement {
  const { t } = useTranslation();

  return (
    <FinanceFormLoader membershipId={route.params.membershipId} title={t('finance.sale.title')}>
      {(formProps) => <PassSaleLoader {...formProps} />}
    </FinanceFormLoader>
  );
}
