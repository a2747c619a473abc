import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function EmailField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactElement {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
