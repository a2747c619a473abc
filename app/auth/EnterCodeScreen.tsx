import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestSignInCode, useSignInWithCode } from '@/api/generated/auth';
import { saveTokens } from '@/api/tokens';
import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/ui/Header';
import { useAppForm } from '@/hooks/useAppForm';
import { oneTimeCodeSchema } from '@/utils/accountValidation';

import type { ScreenProps } from '../navigation/types';

const schema = z.object({ code: oneTimeCodeSchema });

export function EnterCodeScreen({ navigation, route }: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const signIn = useSignInWithCode();
  const form = useAppForm({
    schema,
    defaultValues: { code: '' },
    onSubmit: async ({ code }) => saveTokens(await signIn.mutateAsync({ data: { email, code } })),
  });

  return (
    <FormScreen
      header={
        <Header
          title={t('auth.code.title')}
          subtitle={t('auth.code.subtitle')}
          watermarkText={t('auth.code.watermark')}
        />
      }
      form={form}
      submitLabel={t('common.continue')}
      confirmDiscard={false}
    >
      <CodeField
        control={form.control}
        name="code"
        email={email}
        onChangeEmail={navigation.goBack}
        onComplete={form.submit}
      />
      <ResendCodeButton
        resendCode={() => requestSignInCode({ email })}
        onResent={() => form.resetField('code')}
      />
    </FormScreen>
  );
}
