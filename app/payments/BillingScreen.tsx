import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { BillingForm } from '@/components/finance/BillingForm';
import { MembershipFormLoader } from '@/components/finance/MembershipFormLoader';

export function BillingScreen({ route }: ScreenProps<'Billing'>): ReactElement {
  const { t } = useTranslation();

  return (
    <MembershipFormLoader
      membershipId={route.params.membershipId}
      title={t('finance.billing.title')}
    >
      {(formProps) => <BillingForm {...formProps} />}
    </MembershipFormLoader>
  );
}
