import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { EmailVerificationForm } from '@/components/auth/EmailVerificationForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';
import { showSuccessToast } from '@/utils/toast';

import type { ScreenProps } from '../navigation/types';

export function VerifyEmailScreen({ navigation }: ScreenProps<'VerifyEmail'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetMe();
  const header = (
    <Header
      title={t('auth.verification.title')}
      subtitle={t('auth.code.subtitle')}
      watermarkText={t('auth.code.watermark')}
    />
  );

  function handleVerified(): void {
    showSuccessToast(t('auth.verification.done'));
    navigation.goBack();
  }

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {({ email }) => (
        <EmailVerificationForm
          key={email}
          header={header}
          email={email}
          onVerified={handleVerified}
        />
      )}
    </ScreenLoader>
  );
}
