import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PickerInput } from '@/components/ui/PickerInput';
import { useAdapters } from '@/context/adapters';
import { useFormatters } from '@/hooks/useFormatters';
import { clampDate, getDateInZone, getToday, toLocalDate } from '@/utils/dates';

import type { FieldProps } from './types';

interface DateFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  minimumDate?: string;
  maximumDate?: string;
  /** Where the picker opens while the field is empty. Defaults to today. */
  initialDate?: string;
  placeholder?: string;
  clearable?: boolean;
}

/** Holds 'YYYY-MM-DD', or '' while empty. The date props have the same format. */
export function DateField<TValues extends FieldValues, TOutput>({
  control,
  name,
  minimumDate,
  maximumDate,
  initialDate,
  placeholder,
  clearable,
  ...inputProps
}: DateFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [pickerValue, setPickerValue] = useState<Date>();

  function openPicker(): void {
    const date = field.value || initialDate || getToday();
    setPickerValue(toLocalDate(clampDate(date, minimumDate, maximumDate)));
  }

  function handleConfirm(date: Date): void {
    setPickerValue(undefined);
    field.onChange(getDateInZone(date));
  }

  return (
    <>
      <PickerInput
        {...inputProps}
        icon="calendar-outline"
        valueText={field.value ? formatDate(field.value) : undefined}
        placeholder={placeholder ?? t('common.selectDate')}
        error={fieldState.error?.message}
        onPress={openPicker}
        onClear={clearable ? () => field.onChange('') : undefined}
      />
      {pickerValue && (
        <DatePicker
          mode="date"
          title={inputProps.label}
          value={pickerValue}
          minimumDate={minimumDate ? toLocalDate(minimumDate, '00:00') : undefined}
          maximumDate={maximumDate ? toLocalDate(maximumDate, '23:59') : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setPickerValue(undefined)}
        />
      )}
    </>
  );
}
