import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Holds text; `createIntegerSchema` converts it to a number. */
export function NumberField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactElement {
  return <TextField inputMode="numeric" autoComplete="off" {...props} />;
}
