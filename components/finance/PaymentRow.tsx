import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Payment } from '@/api/generated/api.schemas';
import { useVoidPayment } from '@/api/generated/payments';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface PaymentRowProps {
  payment: Payment;
  /** The part that paid the charge on screen. */
  allocatedMinor?: number;
  currency: string;
  canVoid: boolean;
}

export function PaymentRow({
  payment,
  allocatedMinor,
  currency,
  canVoid,
}: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormatters();
  const runConfirmedAction = useConfirmedAction();
  const voidPayment = useVoidPayment();
  const amount = formatMoney(payment.amountMinor, currency);
  const displayedMinor = allocatedMinor ?? payment.amountMinor;
  const isVoided = payment.voidedAt !== null;

  function confirmVoid(): void {
    void runConfirmedAction({
      title: t('finance.payment.voidTitle'),
      message: t('finance.payment.voidMessage', { amount }),
      confirmLabel: t('finance.payment.void'),
      cancelLabel: t('finance.keep'),
      successMessage: t('finance.payment.voidDone'),
      runAction: () => voidPayment.mutateAsync({ id: payment.id }),
    });
  }

  return (
    <Row
      title={formatDayMonth(payment.paymentDate)}
      subtitle={joinDetails(
        t(`finance.methods.${payment.method}`),
        payment.recordedByName && t('finance.enteredByName', { name: payment.recordedByName }),
      )}
      trailing={
        <>
          <Text
            variant="section"
            tone={isVoided ? 'secondary' : 'success'}
            style={isVoided && styles.voided}
          >
            {formatMoney(displayedMinor, currency)}
          </Text>
          {displayedMinor < payment.amountMinor && (
            <Text variant="caption" tone="secondary">
              {t('finance.payment.partOf', { amount })}
            </Text>
          )}
        </>
      }
      actions={
        canVoid &&
        !isVoided && (
          <IconButton
            icon="cancel"
            tone="secondary"
            label={t('finance.payment.voidAmount', { amount })}
            disabled={voidPayment.isPending}
            onPress={confirmVoid}
          />
        )
      }
    >
      {isVoided && <Badge label={joinDetails(t('finance.payment.voided'), payment.voidedByName)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});
