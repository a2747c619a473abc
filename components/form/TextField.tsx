import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

import type { FieldProps } from './types';

export type TextFieldProps<TValues extends FieldValues, TOutput> = FieldProps<TValues, TOutput> &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

export function TextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  ...inputProps
}: TextFieldProps<TValues, TOutput>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextInput
      {...inputProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
