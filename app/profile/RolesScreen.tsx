import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/api/generated/account';
import { RolesForm } from '@/components/auth/RolesForm';
import { Header } from '@/components/ui/Header';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { ScreenLoader } from '@/components/ui/ScreenLoader';

import type { ScreenProps } from '../navigation/types';

export function RolesScreen({ navigation }: ScreenProps<'Roles'>): ReactElement {
  const { t } = useTranslation();
  const query = useGetMe();
  const header = (
    <Header
      title={t('profile.settings.roles')}
      subtitle={t('auth.onboarding.subtitle')}
      watermarkText={t('auth.onboarding.watermark')}
      backLabel={t('common.tabs.profile')}
    />
  );

  return (
    <ScreenLoader header={header} query={query} skeleton={<RowsSkeleton count={3} />}>
      {(user) => (
        <RolesForm
          header={header}
          user={user}
          submitLabel={t('common.save')}
          onSaved={navigation.goBack}
        />
      )}
    </ScreenLoader>
  );
}
