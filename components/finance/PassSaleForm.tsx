import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { PassType } from '@/api/generated/api.schemas';
import { useSellPass } from '@/api/generated/passes';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SelectField } from '@/components/form/SelectField';
import { useAppForm } from '@/hooks/useAppForm';
import { useGroupFormatters } from '@/hooks/useGroupFormatters';
import { getToday } from '@/utils/dates';
import { formatAmount, formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';
import { showSuccessToast } from '@/utils/toast';
import {
  createDateSchema,
  createMoneySchema,
  createSelectionSchema,
  makeOptional,
} from '@/utils/validation';

import type { FinanceFormProps } from './FinanceFormLoader';
import { PassSalePreview } from './PassSalePreview';

const BILLING_MODES = ['pass', 'groupPrice'] as const;

const schema = z.object({
  passTypeId: createSelectionSchema(),
  validFrom: createDateSchema(),
  billingMode: createSelectionSchema().pipe(z.enum(BILLING_MODES)),
  priceMinor: makeOptional(createMoneySchema({ allowZero: true })),
  dueDate: makeOptional(createDateSchema()),
});

interface PassSaleFormProps extends FinanceFormProps {
  passTypes: PassType[];
}

export function PassSaleForm({ finance, header, passTypes }: PassSaleFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatPassTerms } = useGroupFormatters();
  const navigation = useNavigation();
  const sellPass = useSellPass();
  const [id] = useState(randomUUID);
  const { membershipId, currency } = finance;

  // The question has no default answer, so that nobody is billed twice by accident.
  const paysMonthlyFee =
    finance.group?.priceUnit === 'month' && finance.billingMode === 'groupPrice';
  const form = useAppForm({
    schema,
    defaultValues: {
      passTypeId: passTypes[0]?.id,
      validFrom: getToday(finance.timeZone),
      billingMode: paysMonthlyFee ? '' : finance.billingMode,
      priceMinor: '',
      dueDate: '',
    },
    onSubmit: async ({ priceMinor, dueDate, ...values }) => {
      await sellPass.mutateAsync({
        data: {
          ...values,
          id,
          membershipId,
          priceMinor: priceMinor ?? undefined,
          dueDate: dueDate ?? undefined,
        },
      });
      showSuccessToast(t('finance.sale.sold'));
      navigation.goBack();
    },
  });
  const { control } = form;
  const [passTypeId, validFrom, selectedMode] = useWatch({
    control,
    name: ['passTypeId', 'validFrom', 'billingMode'],
  });
  const billingMode = BILLING_MODES.find((mode) => mode === selectedMode);
  const selectedPassType = passTypes.find((passType) => passType.id === passTypeId);

  return (
    <FormScreen header={header} form={form} submitLabel={t('finance.sale.title')}>
      <SelectField
        control={control}
        name="passTypeId"
        label={t('finance.pass.title')}
        options={passTypes.map((passType) => ({
          value: passType.id,
          label: joinDetails(passType.name, formatMoney(passType.priceMinor, currency)),
          description: formatPassTerms(passType),
        }))}
      />
      {paysMonthlyFee && (
        <ChoiceField
          control={control}
          name="billingMode"
          label={t('finance.sale.replacesFee')}
          options={BILLING_MODES.map((value) => ({
            value,
            label: t(`finance.sale.billingModes.${value}`),
          }))}
        />
      )}
      <DateField control={control} name="validFrom" label={t('finance.sale.validFrom')} />
      <PassSalePreview
        sale={{ membershipId, passTypeId, validFrom, billingMode }}
        currency={currency}
      />
      <MoneyField
        control={control}
        name="priceMinor"
        label={t('finance.sale.price')}
        hint={t('finance.sale.priceHint')}
        placeholder={selectedPassType && formatAmount(selectedPassType.priceMinor)}
        currency={currency}
      />
      <DateField
        clearable
        control={control}
        name="dueDate"
        label={t('finance.charge.dueDate')}
        placeholder={t('finance.sale.dueDatePlaceholder')}
      />
    </FormScreen>
  );
}
