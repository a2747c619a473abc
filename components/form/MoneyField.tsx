import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { getCurrencySymbol } from '@/utils/money';

import { TextField, type TextFieldProps } from './TextField';

type MoneyFieldProps<TValues extends FieldValues, TOutput> = TextFieldProps<TValues, TOutput> & {
  currency: string;
};

/** Holds text: `formatAmount` gives the default value and `createMoneySchema` outputs minor units. */
export function MoneyField<TValues extends FieldValues, TOutput>({
  currency,
  ...fieldProps
}: MoneyFieldProps<TValues, TOutput>): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      suffix={getCurrencySymbol(currency)}
      {...fieldProps}
    />
  );
}
