import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

/** Holds text; `createPhoneSchema` converts it to E.164. */
export function PhoneField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactElement {
  return <TextField inputMode="tel" autoComplete="tel" placeholder="+380" {...props} />;
}
