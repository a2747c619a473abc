import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { requestSignInCode } from '@/api/generated/auth';
import { LinkButton } from '@/components/ui/LinkButton';
import { useCodeRequest } from '@/hooks/useCodeRequest';

interface PasswordRecoveryButtonProps {
  email: string;
}

export function PasswordRecoveryButton({ email }: PasswordRecoveryButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const codeRequest = useCodeRequest(
    () => requestSignInCode({ email }),
    () => navigation.navigate('ResetPassword', { email }),
  );

  return (
    <LinkButton
      label={t('auth.signIn.forgotPassword')}
      disabled={codeRequest.isPending}
      onPress={codeRequest.mutate}
    />
  );
}
