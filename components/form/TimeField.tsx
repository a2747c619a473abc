import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerInput } from '@/components/ui/PickerInput';
import { useAdapters } from '@/context/adapters';
import { getTimeInZone, toLocalDate } from '@/utils/dates';

import type { FieldProps } from './types';

interface TimeFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  /** Where the picker opens while the field is empty. */
  initialTime?: string;
  placeholder?: string;
}

/** A date without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2024-01-15';

/** Holds 'HH:mm', or '' while empty. */
export function TimeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  initialTime = '17:00',
  placeholder,
  ...inputProps
}: TimeFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { field, fieldState } = useController({ control, name });
  const [pickerValue, setPickerValue] = useState<Date>();

  function handleConfirm(date: Date): void {
    setPickerValue(undefined);
    field.onChange(getTimeInZone(date));
  }

  return (
    <>
      <PickerInput
        {...inputProps}
        icon="clock-outline"
        valueText={field.value}
        placeholder={placeholder ?? t('common.selectTime')}
        error={fieldState.error?.message}
        onPress={() => setPickerValue(toLocalDate(REFERENCE_DATE, field.value || initialTime))}
      />
      {pickerValue && (
        <DatePicker
          mode="time"
          title={inputProps.label}
          value={pickerValue}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerValue(undefined)}
        />
      )}
    </>
  );
}
