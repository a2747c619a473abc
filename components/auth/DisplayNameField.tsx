import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/form/TextField';

export function DisplayNameField<TValues extends FieldValues, TOutput>(
  props: Omit<TextFieldProps<TValues, TOutput>, 'label'>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('auth.fields.name')}
      placeholder={t('auth.fields.namePlaceholder')}
      hint={t('auth.fields.nameHint')}
      autoComplete="name"
      autoCapitalize="words"
      {...props}
    />
  );
}
