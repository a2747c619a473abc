import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentNotice } from '@/api/generated/api.schemas';
import { useDecidePaymentNotice } from '@/api/generated/payment-notices';
import { showFailureToast } from '@/api/mutationToasts';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Inline } from '@/components/ui/Inline';
import { useConfirm } from '@/hooks/useConfirm';
import { formatMoney } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';

import { PaymentNoticeCard } from './PaymentNoticeCard';

/** A pending notice with the coach's Confirm and Decline. */
export function PaymentNoticeDecision({ notice }: { notice: PaymentNotice }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const decidePaymentNotice = useDecidePaymentNotice({
    mutation: {
      onSuccess: ({ status }) => {
        if (status === 'confirmed') showSuccessToast(t('notices.payment.confirmed'));
      },
      // A refusal means that the notice or its charge has changed since it was loaded.
      onError: (error, _variables, _result, { client }) => {
        showFailureToast(error);
        void client.invalidateQueries();
      },
    },
  });
  const { id, excessMinor, currency } = notice;
  const hasExcess = excessMinor > 0;
  const submittedStatus = decidePaymentNotice.isError
    ? undefined
    : decidePaymentNotice.variables?.data.status;

  async function confirmPayment(): Promise<void> {
    const isConfirmed =
      !hasExcess ||
      (await confirm({
        title: t('notices.payment.excessTitle'),
        message: t('notices.payment.excessMessage', { amount: formatMoney(excessMinor, currency) }),
        confirmLabel: t('notices.payment.recordExcess'),
      }));
    if (isConfirmed)
      decidePaymentNotice.mutate({ id, data: { status: 'confirmed', allowsExcess: hasExcess } });
  }

  async function declinePayment(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('notices.payment.declineTitle'),
      message: t('notices.payment.declineMessage'),
      confirmLabel: t('notices.payment.decline'),
      destructive: true,
    });
    if (isConfirmed) decidePaymentNotice.mutate({ id, data: { status: 'declined' } });
  }

  return (
    <PaymentNoticeCard notice={notice}>
      {hasExcess && <Banner tone="warning" message={t('notices.payment.excessWarning')} />}
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          label={t('notices.payment.decline')}
          busy={submittedStatus === 'declined'}
          disabled={submittedStatus === 'confirmed'}
          style={styles.button}
          onPress={() => void declinePayment()}
        />
        <Button
          compact
          variant="primary"
          label={t('common.confirm')}
          busy={submittedStatus === 'confirmed'}
          disabled={submittedStatus === 'declined'}
          style={styles.button}
          onPress={() => void confirmPayment()}
        />
      </Inline>
    </PaymentNoticeCard>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
