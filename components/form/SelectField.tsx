import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerInput } from '@/components/ui/PickerInput';
import type { SelectOption } from '@/components/ui/types';

import type { FieldProps } from './types';

interface SelectFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly SelectOption[];
  placeholder?: string;
}

/** A single choice among many or long options, in a sheet. */
export function SelectField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  placeholder,
  ...inputProps
}: SelectFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <PickerInput
        {...inputProps}
        valueText={options.find((option) => option.value === field.value)?.label}
        placeholder={placeholder ?? t('common.select')}
        error={fieldState.error?.message}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        visible={isSheetVisible}
        onDismiss={() => setIsSheetVisible(false)}
        title={inputProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
