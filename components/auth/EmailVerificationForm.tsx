import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { resendVerificationCode, useVerifyEmail } from '@/api/generated/account';
import { FormScreen } from '@/components/form/FormScreen';
import { useAppForm } from '@/hooks/useAppForm';
import { useSetCachedUser } from '@/hooks/useSetCachedUser';
import { oneTimeCodeSchema } from '@/utils/accountValidation';

import { CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';

const schema = z.object({ code: oneTimeCodeSchema });

interface EmailVerificationFormProps {
  header: ReactNode;
  email: string;
  onVerified?: () => void;
}

export function EmailVerificationForm({
  header,
  email,
  onVerified,
}: EmailVerificationFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const verifyEmail = useVerifyEmail();
  const setCachedUser = useSetCachedUser();
  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async (data) => {
      setCachedUser(await verifyEmail.mutateAsync({ data }));
      onVerified?.();
    },
  });

  return (
    <FormScreen
      header={header}
      form={form}
      submitLabel={t('common.confirm')}
      confirmDiscard={false}
    >
      <CodeField
        control={form.control}
        name="code"
        email={email}
        onChangeEmail={() => navigation.navigate('CorrectEmail', { email })}
        onComplete={form.submit}
      />
      <ResendCodeButton
        resendCode={resendVerificationCode}
        onResent={() => form.resetField('code')}
      />
    </FormScreen>
  );
}
