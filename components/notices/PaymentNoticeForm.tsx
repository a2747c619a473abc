import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChargeNoticeState } from '@/api/generated/api.schemas';
import { useCreatePaymentNotice } from '@/api/generated/payment-notices';
import { paymentSchema, usePaymentMethodOptions } from '@/components/finance/paymentFields';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { Banner } from '@/components/ui/Banner';
import { useAppForm } from '@/hooks/useAppForm';
import { useNotificationPermissionPrompt } from '@/hooks/useNotificationPermissionPrompt';
import { formatAmount } from '@/utils/money';

interface PaymentNoticeFormProps {
  header: ReactNode;
  chargeId: string;
  state: ChargeNoticeState;
}

export function PaymentNoticeForm({
  header,
  chargeId,
  state,
}: PaymentNoticeFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const methodOptions = usePaymentMethodOptions();
  const promptForNotifications = useNotificationPermissionPrompt();
  const createPaymentNotice = useCreatePaymentNotice();
  const [id] = useState(randomUUID);
  const form = useAppForm({
    schema: paymentSchema,
    defaultValues: {
      amountMinor: formatAmount(state.unpaidMinor),
      paymentDate: state.today,
      method: 'transfer',
    },
    onSubmit: async (payment) => {
      await createPaymentNotice.mutateAsync({ data: { ...payment, id, chargeId } });
      navigation.goBack();
      void promptForNotifications();
    },
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('notices.payment.submit')}>
      <MoneyField
        control={form.control}
        name="amountMinor"
        label={t('notices.payment.amount')}
        currency={state.currency}
      />
      <DateField
        control={form.control}
        name="paymentDate"
        label={t('notices.payment.date')}
        maximumDate={state.today}
      />
      <ChoiceField
        control={form.control}
        name="method"
        label={t('notices.payment.method')}
        options={methodOptions}
      />
      <Banner message={t('notices.payment.explanation')} />
    </FormScreen>
  );
}
