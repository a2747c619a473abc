import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { OptionValue, SelectOption } from '@/components/ui/types';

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
