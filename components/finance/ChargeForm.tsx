import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CreateGroupChargeInput } from '@/api/generated/api.schemas';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { MoneyField } from '@/components/form/MoneyField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import type { SelectOption } from '@/components/ui/types';
import { useAppForm } from '@/hooks/useAppForm';
import { addDays, getToday } from '@/utils/dates';
import {
  createDateSchema,
  createMoneySchema,
  createRequiredTextSchema,
  createSelectionSchema,
} from '@/utils/validation';

const MAX_DESCRIPTION_LENGTH = 200;
const DEFAULT_DUE_DAYS = 7;

const chargeFieldsSchema = z.object({
  description: createRequiredTextSchema(MAX_DESCRIPTION_LENGTH),
  amountMinor: createMoneySchema(),
  dueDate: createDateSchema(),
});

interface ChargeFormProps {
  header: ReactElement;
  currency: string;
  /** Adds a required choice of the group to charge. */
  groupOptions?: SelectOption<string>[];
  /** Resolves to false when nothing was saved. */
  onSubmit: (charge: CreateGroupChargeInput, groupId: string) => Promise<unknown>;
}

export function ChargeForm({
  header,
  currency,
  groupOptions,
  onSubmit,
}: ChargeFormProps): ReactElement {
  const { t } = useTranslation();
  const [id] = useState(randomUUID);
  const form = useAppForm({
    schema: chargeFieldsSchema.extend({
      groupId: groupOptions ? createSelectionSchema() : z.string(),
    }),
    defaultValues: {
      groupId: '',
      description: '',
      amountMinor: '',
      dueDate: addDays(getToday(), DEFAULT_DUE_DAYS),
    },
    onSubmit: ({ groupId, ...values }) => onSubmit({ ...values, id }, groupId),
  });
  const { control } = form;

  return (
    <FormScreen header={header} form={form} submitLabel={t('finance.charge.add')}>
      {groupOptions && (
        <SelectField
          control={control}
          name="groupId"
          label={t('finance.groupCharge.group')}
          hint={t('finance.groupCharge.hint')}
          options={groupOptions}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('finance.charge.description')}
        placeholder={t('finance.charge.descriptionPlaceholder')}
      />
      <MoneyField
        control={control}
        name="amountMinor"
        label={t('finance.amount')}
        currency={currency}
      />
      <DateField control={control} name="dueDate" label={t('finance.charge.dueDate')} />
    </FormScreen>
  );
}
