import { type ReactElement, useEffect } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import type { AppForm } from '@/hooks/useAppForm';

interface FormErrorProps<TValues extends FieldValues, TOutput> {
  form: AppForm<TValues, TOutput>;
}

/** The reason why the last submission failed. An invalid field may be scrolled out of view. */
export function FormError<TValues extends FieldValues, TOutput>({
  form,
}: FormErrorProps<TValues, TOutput>): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const invalidFieldsMessage =
    Object.keys(errors).length > 0 ? t('common.errors.invalidFields') : undefined;
  const message = form.submitError ?? invalidFieldsMessage;

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  if (form.submitError) return <Banner tone="error" message={message} />;

  return (
    <Text variant="captionBold" tone="error" align="center">
      {message}
    </Text>
  );
}
