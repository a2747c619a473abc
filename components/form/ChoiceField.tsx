import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { FieldLayout } from '@/components/ui/FieldLayout';
import type { SelectOption } from '@/components/ui/types';

import type { FieldProps } from './types';

interface ChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly SelectOption[];
}

/** A single choice among a few options, as chips. */
export function ChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  disabled,
  ...layoutProps
}: ChoiceFieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout {...layoutProps} error={fieldState.error?.message}>
      <ChoiceChips
        wrap
        label={layoutProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldLayout>
  );
}
