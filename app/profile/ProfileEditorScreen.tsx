import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { ProfileForm } from '@/components/profile/ProfileForm';
import { FormSkeleton } from '@/components/ui/FormSkeleton';
import { Header } from '@/components/ui/Header';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

export function ProfileEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetMe();
  const header = (
    <Header
      title={t('profile.details.title')}
      subtitle={query.data?.email}
      watermarkText={t('profile.watermark')}
      backLabel={t('common.tabs.profile')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<FormSkeleton count={2} />}>
      {(user) => <ProfileForm header={header} user={user} />}
    </ScreenLoader>
  );
}
