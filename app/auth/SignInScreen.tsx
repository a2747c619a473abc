import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignInWithPassword } from '@/api/generated/auth';
import { saveTokens } from '@/api/tokens';
import { EmailField } from '@/components/form/EmailField';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { useAppForm } from '@/hooks/useAppForm';
import { passwordSchema } from '@/utils/accountValidation';
import { createEmailSchema } from '@/utils/validation';

import type { CodeIntent } from './screens';
import type { ScreenProps } from '../navigation/types';

const schema = z.object({ email: createEmailSchema(), password: passwordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignInWithPassword();
  const form = useAppForm({
    schema,
    defaultValues: { email: '', password: '' },
    onSubmit: async (data) => saveTokens(await signIn.mutateAsync({ data })),
  });

  function openCodeRequest(intent: CodeIntent): void {
    navigation.navigate('RequestCode', { intent, email: form.getValues('email') });
  }

  return (
    <FormScreen
      header={
        <Header
          title={t('auth.signIn.title')}
          subtitle={t('auth.signIn.subtitle')}
          watermarkText={t('auth.signIn.watermark')}
        />
      }
      form={form}
      submitLabel={t('auth.signIn.submit')}
      confirmDiscard={false}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <Stack gap="none" align="flex-start">
        <LinkButton
          icon="email-fast-outline"
          label={t('auth.signIn.useCode')}
          onPress={() => openCodeRequest('signIn')}
        />
        <LinkButton
          icon="lock-reset"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => openCodeRequest('recovery')}
        />
      </Stack>
    </FormScreen>
  );
}
