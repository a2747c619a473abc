import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { FieldLayout } from '@/components/ui/FieldLayout';
import { SwitchRow } from '@/components/ui/SwitchRow';

import type { FieldProps } from './types';

export function SwitchField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  hint,
  disabled,
  style,
}: FieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout error={fieldState.error?.message} style={style}>
      <SwitchRow
        label={label}
        description={hint}
        value={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldLayout>
  );
}
