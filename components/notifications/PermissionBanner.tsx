import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useAdapters } from '@/context/adapters';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { permission, requestPermission } = useNotificationPermission();

  if (permission === 'undetermined') {
    return (
      <Banner
        icon="bell-ring-outline"
        message={t('notifications.permission.promptMessage')}
        action={{
          label: t('notifications.permission.enable'),
          onPress: () => void requestPermission(),
        }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="bell-off-outline"
        title={t('notifications.permission.deniedTitle')}
        message={t('notifications.permission.deniedMessage')}
        action={{ label: t('common.openSettings'), onPress: () => void system.openSettings() }}
      />
    );
  }
  return null;
}
