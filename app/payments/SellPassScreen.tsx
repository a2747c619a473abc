import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/types';
import { MembershipFormLoader } from '@/components/finance/MembershipFormLoader';
import { PassSaleLoader } from '@/components/finance/PassSaleLoader';

export function SellPassScreen({ route }: ScreenProps<'SellPass'>): ReactElement {
  const { t } = useTranslation();

  return (
    <MembershipFormLoader membershipId={route.params.membershipId} title={t('finance.sale.title')}>
      {(formProps) => <PassSaleLoader {...formProps} />}
    </MembershipFormLoader>
  );
}
