import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { FieldProps } from '@/components/form/types';
import { Checkbox } from '@/components/ui/Checkbox';
import { FieldLayout } from '@/components/ui/FieldLayout';

export function CheckboxField<TValues extends FieldValues, TOutput>({
  control,
  name,
  label,
  disabled,
  ...layoutProps
}: FieldProps<TValues, TOutput>): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FieldLayout {...layoutProps} error={fieldState.error?.message}>
      <Checkbox
        label={label}
        checked={Boolean(field.value)}
        onChange={field.onChange}
        disabled={disabled}
      />
    </FieldLayout>
  );
}
