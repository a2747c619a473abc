import type { ReactElement } from 'react';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import type { OptionValue, SelectOption } from './types';

interface ChoiceChipsProps<TValue extends OptionValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SelectOption<TValue>[];
  value: TValue | null | undefined;
  onChange: (value: TValue) => void;
  wrap?: boolean;
  disabled?: boolean;
}

export function ChoiceChips<TValue extends OptionValue>({
  label,
  options,
  value,
  onChange,
  wrap,
  disabled,
}: ChoiceChipsProps<TValue>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          disabled={disabled || option.disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
