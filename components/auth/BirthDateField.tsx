import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import type { FieldProps } from '@/components/form/types';
import { addYears, getToday } from '@/utils/dates';

const MAX_AGE = 110;
const INITIAL_PICKER_AGE = 10;

export function BirthDateField<TValues extends FieldValues, TOutput>(
  props: Omit<FieldProps<TValues, TOutput>, 'label'>,
): ReactElement {
  const { t } = useTranslation();
  const today = getToday();

  return (
    <DateField
      label={t('auth.fields.birthDate')}
      hint={t('auth.fields.birthDateHint')}
      minimumDate={addYears(today, -MAX_AGE)}
      maximumDate={today}
      initialDate={addYears(today, -INITIAL_PICKER_AGE)}
      {...props}
    />
  );
}
