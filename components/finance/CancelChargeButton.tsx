import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeDetails } from '@/api/generated/api.schemas';
import { useCancelCharge } from '@/api/generated/charges';
import { Button } from '@/components/ui/Button';
import { useConfirmedAction } from '@/hooks/useConfirmedAction';
import { formatMoney } from '@/utils/money';

export function CancelChargeButton({ charge }: { charge: ChargeDetails }): ReactElement {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const cancelCharge = useCancelCharge();

  function confirmCancellation(): void {
    const { id, paidMinor, amountMinor, currency } = charge;
    void runConfirmedAction({
      title: t('finance.charge.cancelTitle'),
      message:
        paidMinor > 0
          ? t('finance.charge.cancelPaidMessage', { amount: formatMoney(paidMinor, currency) })
          : t('finance.charge.cancelMessage', { amount: formatMoney(amountMinor, currency) }),
      confirmLabel: t('finance.charge.cancel'),
      cancelLabel: t('finance.keep'),
      successMessage: t('finance.charge.cancelDone'),
      runAction: () => cancelCharge.mutateAsync({ id }),
    });
  }

  return (
    <Button
      variant="secondary"
      label={t('finance.charge.cancel')}
      busy={cancelCharge.isPending}
      onPress={confirmCancellation}
    />
  );
}
