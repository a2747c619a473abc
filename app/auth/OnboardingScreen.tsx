import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { EmailVerificationForm } from '@/components/auth/EmailVerificationForm';
import { OnboardingHeader } from '@/components/auth/OnboardingHeader';
import { RolesForm } from '@/components/auth/RolesForm';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

/** Asks for the verification code if the e-mail is unverified, and then for the roles. */
export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMe();
  const verificationHeader = (
    <OnboardingHeader
      title={t('auth.verification.title')}
      subtitle={t('auth.code.subtitle')}
      watermarkText={t('auth.code.watermark')}
    />
  );
  const rolesHeader = (
    <OnboardingHeader
      title={t('auth.onboarding.title')}
      subtitle={t('auth.onboarding.subtitle')}
      watermarkText={t('auth.onboarding.watermark')}
    />
  );

  return (
    <ScreenLoader
      header={<OnboardingHeader title={t('auth.onboarding.loadingTitle')} />}
      query={query}
      skeleton={<RowsSkeleton count={3} />}
    >
      {(user) =>
        user.isEmailVerified ? (
          <RolesForm header={rolesHeader} user={user} submitLabel={t('common.continue')} />
        ) : (
          <EmailVerificationForm key={user.email} header={verificationHeader} email={user.email} />
        )
      }
    </ScreenLoader>
  );
}
