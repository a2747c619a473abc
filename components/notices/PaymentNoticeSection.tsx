import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeNoticeState } from '@/api/generated/api.schemas';
import { useGetChargeNoticeState, useWithdrawPaymentNotice } from '@/api/generated/payment-notices';
import { FAILURE_TOAST_OPTIONS } from '@/api/mutationToasts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Stack } from '@/components/ui/Stack';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoney } from '@/utils/money';

import { PaymentNoticeCard } from './PaymentNoticeCard';
import { PaymentNoticeDecision } from './PaymentNoticeDecision';

/** A charge's payment notice: a family reports or withdraws it, and a coach decides it. */
export function PaymentNoticeSection({ chargeId }: { chargeId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const query = useGetChargeNoticeState(chargeId);
  const withdrawPaymentNotice = useWithdrawPaymentNotice(FAILURE_TOAST_OPTIONS);

  async function confirmWithdrawal(noticeId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.payment.withdrawTitle'),
      message: t('notices.payment.withdrawMessage'),
      confirmLabel: t('notices.withdraw'),
    });
    if (isConfirmed) withdrawPaymentNotice.mutate({ id: noticeId });
  }

  function renderState({ notice, isCoach, canReport, currency }: ChargeNoticeState): ReactNode {
    if (notice?.status === 'pending') {
      if (isCoach) return <PaymentNoticeDecision key={notice.id} notice={notice} />;
      return (
        <PaymentNoticeCard notice={notice}>
          <Button
            compact
            variant="secondary"
            label={t('notices.withdraw')}
            busy={withdrawPaymentNotice.isPending}
            onPress={() => void confirmWithdrawal(notice.id)}
          />
        </PaymentNoticeCard>
      );
    }
    if (!canReport) return null;
    return (
      <Stack>
        {notice?.status === 'declined' && (
          <Banner
            tone="error"
            title={t('notices.payment.declinedTitle')}
            message={t('notices.payment.declinedMessage', {
              amount: formatMoney(notice.amountMinor, currency),
            })}
          />
        )}
        <Button
          variant="primary"
          label={t('notices.payment.report')}
          onPress={() => navigation.navigate('ReportPayment', { chargeId })}
        />
      </Stack>
    );
  }

  return (
    <QueryContent query={query} skeleton={null}>
      {renderState}
    </QueryContent>
  );
}
