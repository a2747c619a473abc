import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/api/generated/api.schemas';
import { DownloadDataRow } from '@/components/privacy/DownloadDataRow';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { useSignOut } from '@/hooks/useSignOut';
import { joinDetails } from '@/utils/text';

import { LanguageRow } from './LanguageRow';

interface SettingsSectionProps {
  /** Undefined until loaded. The language and sign-out work without it. */
  user: User | undefined;
}

export function SettingsSection({ user }: SettingsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmSignOut = useSignOut();
  const roleLabels = user?.roles.map((role) => t(`auth.roles.${role}.label`)) ?? [];

  return (
    <Stack gap="sm">
      <SectionHeader title={t('profile.settings.title')} />
      <Row
        icon="account-switch-outline"
        title={t('profile.settings.roles')}
        subtitle={joinDetails(...roleLabels)}
        onPress={() => navigation.navigate('Roles')}
      />
      <LanguageRow />
      <Row
        icon="bell-outline"
        title={t('profile.settings.notifications')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <Row
        icon="lock-outline"
        title={
          user?.hasPassword === false ? t('profile.password.set') : t('profile.password.change')
        }
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon="shield-lock-outline"
        title={t('account.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <DownloadDataRow />
      <Row
        icon="logout"
        title={t('auth.signOut.action')}
        titleTone="error"
        showChevron={false}
        onPress={() => void confirmSignOut()}
      />
      <Row
        icon="trash-can-outline"
        title={t('account.deleteAccount.title')}
        titleTone="error"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Stack>
  );
}
