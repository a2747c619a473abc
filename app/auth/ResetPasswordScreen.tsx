import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { requestSignInCode, useSignInWithCode } from '@/api/generated/auth';
import { saveTokens } from '@/api/tokens';
import { CodeField } from '@/components/auth/CodeField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/ui/Header';
import { useAuthStage } from '@/context/auth';
import { useAppForm } from '@/hooks/useAppForm';
import { newPasswordSchema, oneTimeCodeSchema } from '@/utils/accountValidation';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

const schema = z.object({ code: oneTimeCodeSchema, newPassword: newPasswordSchema });

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email } = route.params;
  const isSignedIn = useAuthStage() === 'signedIn';
  // A refetch would start before the new tokens are saved, with the login that the reset revokes.
  const signIn = useSignInWithCode({ mutation: { meta: { skipsInvalidation: true } } });
  const form = useAppForm({
    schema,
    defaultValues: { code: '', newPassword: '' },
    onSubmit: async (values) => {
      await saveTokens(await signIn.mutateAsync({ data: { email, ...values } }));
      showSuccessToast(t('profile.password.saved'));
      if (isSignedIn) navigation.popToTop();
    },
  });

  return (
    <FormScreen
      header={
        <Header
          title={t('auth.code.titles.recovery')}
          subtitle={t('profile.password.subtitle')}
          watermarkText={t('profile.password.watermark')}
        />
      }
      form={form}
      submitLabel={isSignedIn ? t('common.save') : t('auth.code.savePassword')}
      confirmDiscard={false}
    >
      <CodeField
        control={form.control}
        name="code"
        email={email}
        onChangeEmail={isSignedIn ? undefined : navigation.goBack}
        onComplete={() => form.setFocus('newPassword')}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      <ResendCodeButton
        resendCode={() => requestSignInCode({ email })}
        onResent={() => form.resetField('code')}
      />
    </FormScreen>
  );
}
