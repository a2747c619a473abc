import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { FinanceFormLoader } from '@/components/finance/FinanceFormLoader';
import { PaymentForm } from '@/components/finance/PaymentForm';

export function RecordPaymentScreen({ route }: ScreenProps<'RecordPayment'>): ReactElement {
  const { t } = useTranslation();
  const { membershipId, chargeId, amountMinor } = route.params;

  return (
    <FinanceFormLoader membershipId={membershipId} title={t('finance.payment.title')}>
      {(formProps) => (
        <PaymentForm {...formProps} chargeId={chargeId} defaultAmountMinor={amountMinor} />
      )}
    </FinanceFormLoader>
  );
}
