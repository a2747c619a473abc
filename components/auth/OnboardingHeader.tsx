import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useSignOut } from '@/hooks/useSignOut';

interface OnboardingHeaderProps {
  title: string;
  subtitle?: string;
  watermarkText?: string;
}

/** Onboarding has no screen to go back to, so its header offers sign-out. */
export function OnboardingHeader(props: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const confirmSignOut = useSignOut();

  return (
    <Header
      {...props}
      leading="logo"
      actions={
        <IconButton
          variant="header"
          icon="logout"
          label={t('auth.signOut.action')}
          onPress={() => void confirmSignOut()}
        />
      }
    />
  );
}
