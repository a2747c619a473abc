import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FieldProps } from '@/components/form/types';
import { CodeInput } from '@/components/ui/CodeInput';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

interface CodeFieldProps<TValues extends FieldValues, TOutput> extends Pick<
  FieldProps<TValues, TOutput>,
  'control' | 'name'
> {
  email: string;
  onChangeEmail?: () => void;
  onComplete: () => void;
}

/** A one-time code under the address that it was sent to. */
export function CodeField<TValues extends FieldValues, TOutput>({
  control,
  name,
  email,
  onChangeEmail,
  onComplete,
}: CodeFieldProps<TValues, TOutput>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <>
      <Stack gap="none" align="flex-start">
        <Text tone="secondary">{t('auth.code.sentTo')}</Text>
        <Text variant="bodyBold">{email}</Text>
        {onChangeEmail && (
          <LinkButton
            icon="pencil-outline"
            label={t('auth.code.changeEmail')}
            onPress={onChangeEmail}
          />
        )}
      </Stack>
      <CodeInput
        ref={ref}
        autoFocus
        label={t('auth.fields.code')}
        value={value}
        onChangeText={onChange}
        onComplete={onComplete}
        error={fieldState.error?.message}
      />
    </>
  );
}
