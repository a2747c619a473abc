import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordPayment } from '@/api/generated/payments';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { useAppForm } from '@/hooks/useAppForm';
import { getToday } from '@/utils/dates';
import { formatAmount } from '@/utils/money';

import type { FinanceFormProps } from './FinanceFormLoader';
import { paymentSchema, usePaymentMethodOptions } from './paymentFields';
import { showSavedAmountToast } from './savedAmountToast';

interface PaymentFormProps extends FinanceFormProps {
  chargeId?: string;
  defaultAmountMinor?: number;
}

export function PaymentForm({
  finance,
  header,
  chargeId,
  defaultAmountMinor,
}: PaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const methodOptions = usePaymentMethodOptions();
  const recordPayment = useRecordPayment();
  const [id] = useState(randomUUID);
  const { membershipId, charges } = finance;

  const today = getToday(finance.timeZone);
  const description = charges.find((charge) => charge.id === chargeId)?.description;
  const lastMethod = charges.flatMap((charge) => charge.method ?? []).at(-1);
  const form = useAppForm({
    schema: paymentSchema,
    defaultValues: {
      amountMinor: defaultAmountMinor ? formatAmount(defaultAmountMinor) : '',
      paymentDate: today,
      method: lastMethod ?? 'cash',
    },
    onSubmit: async (values) => {
      const payment = await recordPayment.mutateAsync({
        data: { ...values, id, membershipId, chargeId },
      });
      showSavedAmountToast(t('finance.payment.recorded'), {
        savedMinor: payment.amountMinor,
        submittedMinor: values.amountMinor,
        currency: finance.currency,
      });
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <FormScreen header={header} form={form} submitLabel={t('finance.payment.save')}>
      <MoneyField
        control={control}
        name="amountMinor"
        label={t('finance.amount')}
        hint={
          description ? t('finance.payment.chargeHint', { description }) : t('finance.payment.hint')
        }
        currency={finance.currency}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('finance.payment.method')}
        options={methodOptions}
      />
      <DateField
        control={control}
        name="paymentDate"
        label={t('finance.payment.date')}
        maximumDate={today}
      />
    </FormScreen>
  );
}
