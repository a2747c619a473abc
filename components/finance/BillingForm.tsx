import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateBilling } from '@/api/generated/finance';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { useAppForm } from '@/hooks/useAppForm';
import { formatAmount, formatMoney } from '@/utils/money';
import { showSuccessToast } from '@/utils/toast';
import { createMoneySchema, makeOptional } from '@/utils/validation';

import type { FinanceFormProps } from './FinanceFormLoader';

const BILLING_MODES = ['groupPrice', 'pass'] as const;

const schema = z.object({
  personalPriceMinor: makeOptional(createMoneySchema({ allowZero: true })),
  billingMode: z.enum(BILLING_MODES),
});

export function BillingForm({ finance, header }: FinanceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateBilling = useUpdateBilling();
  const { group, currency, billingMode, personalPriceMinor } = finance;
  const isMonthlyGroup = group?.priceUnit === 'month';
  const modeLabels = {
    groupPrice: t(
      isMonthlyGroup ? 'finance.billing.modes.monthly' : 'finance.billing.modes.perVisit',
    ),
    pass: t('finance.billing.modes.pass'),
  };

  const form = useAppForm({
    schema,
    defaultValues: {
      billingMode,
      personalPriceMinor: personalPriceMinor === null ? '' : formatAmount(personalPriceMinor),
    },
    onSubmit: async (data) => {
      await updateBilling.mutateAsync({ id: finance.membershipId, data });
      showSuccessToast(t('common.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <MoneyField
        control={form.control}
        name="personalPriceMinor"
        label={t('finance.billing.personalPrice')}
        hint={
          group
            ? t('finance.billing.personalPriceHint', {
                price: formatMoney(group.priceMinor, currency),
              })
            : undefined
        }
        placeholder={group ? formatAmount(group.priceMinor) : undefined}
        currency={currency}
      />
      {(isMonthlyGroup || billingMode === 'pass') && (
        <ChoiceField
          control={form.control}
          name="billingMode"
          label={t('finance.billing.mode')}
          hint={isMonthlyGroup ? t('finance.billing.modeHint') : undefined}
          options={BILLING_MODES.map((value) => ({ value, label: modeLabels[value] }))}
        />
      )}
    </FormScreen>
  );
}
