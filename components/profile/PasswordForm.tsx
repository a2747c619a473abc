import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useChangePassword } from '@/api/generated/account';
import type { User } from '@/api/generated/api.schemas';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { FormScreen } from '@/components/form/FormScreen';
import { PasswordField } from '@/components/form/PasswordField';
import { useAppForm } from '@/hooks/useAppForm';
import { newPasswordSchema, passwordSchema } from '@/utils/accountValidation';
import { showSuccessToast } from '@/utils/toast';

import { PasswordRecoveryButton } from './PasswordRecoveryButton';

const schema = z.object({
  currentPassword: passwordSchema.optional(),
  newPassword: newPasswordSchema,
});

interface PasswordFormProps {
  header: ReactNode;
  user: User;
}

export function PasswordForm({ header, user }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const changePassword = useChangePassword();
  const form = useAppForm({
    schema,
    defaultValues: { currentPassword: user.hasPassword ? '' : undefined, newPassword: '' },
    onSubmit: async (data) => {
      await changePassword.mutateAsync({ data });
      showSuccessToast(t('profile.password.saved'));
      navigation.goBack();
    },
  });

  return (
    <FormScreen header={header} form={form} submitLabel={t('common.save')} confirmDiscard={false}>
      {user.hasPassword && (
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.password.current')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <NewPasswordField
        control={form.control}
        name="newPassword"
        label={t('auth.fields.newPassword')}
        onSubmitEditing={form.submit}
      />
      {user.hasPassword && <PasswordRecoveryButton email={user.email} />}
    </FormScreen>
  );
}
