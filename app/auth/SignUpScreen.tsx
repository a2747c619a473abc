import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignUp } from '@/api/generated/auth';
import { saveTokens } from '@/api/tokens';
import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { EmailField } from '@/components/form/EmailField';
import { FormScreen } from '@/components/form/FormScreen';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Stack } from '@/components/ui/Stack';
import { useAppForm } from '@/hooks/useAppForm';
import { newPasswordSchema, personNameSchema } from '@/utils/accountValidation';
import { createEmailSchema } from '@/utils/validation';

import type { ScreenProps } from '../navigation/types';

const schema = z.object({
  displayName: personNameSchema,
  email: createEmailSchema(),
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const signUp = useSignUp();
  const form = useAppForm({
    schema,
    defaultValues: { displayName: '', email: '', password: '' },
    onSubmit: async (data) => saveTokens(await signUp.mutateAsync({ data })),
  });

  return (
    <FormScreen
      header={
        <Header
          title={t('auth.signUp.title')}
          subtitle={t('auth.signUp.subtitle')}
          watermarkText={t('auth.signUp.watermark')}
        />
      }
      form={form}
      submitLabel={t('auth.createAccount')}
    >
      <DisplayNameField
        control={form.control}
        name="displayName"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        label={t('auth.fields.email')}
        textContentType="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.password')}
        onSubmitEditing={form.submit}
      />
      <Stack gap="none" align="flex-start">
        <LinkButton
          icon="email-fast-outline"
          label={t('auth.signUp.useCode')}
          onPress={() =>
            navigation.navigate('RequestCode', { intent: 'signUp', email: form.getValues('email') })
          }
        />
        <LinkButton
          icon="login"
          label={t('auth.signUp.hasAccount')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Stack>
    </FormScreen>
  );
}
