import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ClubCurrency } from '@/api/generated/api.schemas';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useAppForm } from '@/hooks/useAppForm';
import { createTextSchema } from '@/utils/validation';

import type { ClubSectionFormProps } from './types';

const schema = z.object({
  paymentDetails: createTextSchema(1000),
  currency: z.string().pipe(z.enum(ClubCurrency)),
});

export function ClubPaymentForm({ header, club, onSave }: ClubSectionFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { paymentDetails: club.paymentDetails ?? '', currency: club.currency },
    onSubmit: onSave,
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')}>
      <TextField
        multiline
        autoCorrect={false}
        control={form.control}
        name="paymentDetails"
        label={t('clubs.fields.paymentDetails')}
        hint={t('clubs.fields.paymentDetailsHint')}
      />
      <ChoiceField
        control={form.control}
        name="currency"
        label={t('clubs.fields.currency')}
        hint={t(
          club.isCurrencyFixed ? 'clubs.fields.currencyFixedHint' : 'clubs.fields.currencyHint',
        )}
        disabled={club.isCurrencyFixed}
        options={Object.values(ClubCurrency).map((value) => ({
          value,
          label: t(`clubs.currencies.${value}`),
        }))}
      />
    </FormScreen>
  );
}
