import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PasswordField } from '@/components/form/PasswordField';
import type { TextFieldProps } from '@/components/form/TextField';
import { MIN_PASSWORD_LENGTH } from '@/utils/accountValidation';

export function NewPasswordField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactElement {
  const { t } = useTranslation();

  return (
    <PasswordField
      autoComplete="new-password"
      returnKeyType="done"
      hint={t('auth.fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      {...props}
    />
  );
}
