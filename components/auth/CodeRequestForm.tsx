import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/components/form/EmailField';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { createEmailSchema } from '@/utils/validation';

const schema = z.object({ email: createEmailSchema() });

interface CodeRequestFormProps {
  header: ReactNode;
  defaultEmail: string;
  onSubmit: (email: string) => Promise<void>;
}

export function CodeRequestForm({
  header,
  defaultEmail,
  onSubmit,
}: CodeRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useAppForm({
    schema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('auth.code.send')}
      confirmDiscard={false}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        hint={t('auth.code.requestHint')}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
