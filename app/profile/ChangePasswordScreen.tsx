import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { PasswordForm } from '@/components/profile/PasswordForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMe();
  const header = (
    <Header
      title={
        query.data?.hasPassword === false ? t('profile.password.set') : t('profile.password.change')
      }
      subtitle={t('profile.password.subtitle')}
      watermarkText={t('profile.password.watermark')}
      backLabel={t('common.tabs.profile')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {(user) => <PasswordForm header={header} user={user} />}
    </ScreenLoader>
  );
}
