import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { TextField, type TextFieldProps } from './TextField';

/** Pass `autoComplete="new-password"` where the user chooses a password. */
export function PasswordField<TValues extends FieldValues, TOutput>(
  props: TextFieldProps<TValues, TOutput>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          tone="secondary"
          label={isVisible ? t('common.hidePassword') : t('common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
