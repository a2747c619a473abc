import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetChargeNoticeState } from '@/api/generated/payment-notices';
import { PaymentNoticeForm } from '@/components/notices/PaymentNoticeForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { formatMoney } from '@/utils/money';

import type { ScreenProps } from '../navigation/types';

export function ReportPaymentScreen({ route }: ScreenProps<'ReportPayment'>): ReactElement {
  const { t } = useTranslation();
  const { chargeId } = route.params;
  const query = useGetChargeNoticeState(chargeId);
  const amount = query.data && formatMoney(query.data.unpaidMinor, query.data.currency);
  const header = (
    <Header
      title={t('notices.payment.report')}
      subtitle={amount && t('notices.payment.subtitle', { amount })}
      watermarkText={t('notices.payment.watermark')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton />}>
      {(state) => <PaymentNoticeForm header={header} chargeId={chargeId} state={state} />}
    </ScreenLoader>
  );
}
