import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FieldLayout } from '@/components/ui/FieldLayout';
import type { OptionValue, SelectOption } from '@/components/ui/types';

import type { FieldProps } from './types';

interface MultiChoiceFieldProps<TValues extends FieldValues, TOutput> extends FieldProps<
  TValues,
  TOutput
> {
  options: readonly SelectOption[];
}

/** Holds an array of option values, in the order of selection. */
export function MultiChoiceField<TValues extends FieldValues, TOutput>({
  control,
  name,
  options,
  disabled,
  ...layoutProps
}: MultiChoiceFieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedValues: OptionValue[] = field.value ?? [];

  function toggleValue(value: OptionValue): void {
    field.onChange(
      selectedValues.includes(value)
        ? selectedValues.filter((selectedValue) => selectedValue !== value)
        : [...selectedValues, value],
    );
  }

  return (
    <FieldLayout {...layoutProps} error={fieldState.error?.message}>
      <ChipRow wrap role="group" aria-label={layoutProps.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            selected={selectedValues.includes(option.value)}
            disabled={disabled || option.disabled}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipRow>
    </FieldLayout>
  );
}
