import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BillingForm } from '@/components/finance/BillingForm';
import { FinanceFormLoader } from '@/components/finance/FinanceFormLoader';

export function BillingScreen({ route }: ScreenProps<'Billing'>): ReactElement {
  const { t } = useTranslation();

  return (
    <FinanceFormLoader membershipId={route.params.membershipId} title={t('finance.billing.title')}>
      {(formProps) => <BillingForm {...formProps} />}
    </FinanceFormLoader>
  );
}
