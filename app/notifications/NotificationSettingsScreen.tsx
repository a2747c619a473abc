import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetNotificationPreferences } from '@/api/generated/notifications';
import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { PreferenceSwitch } from '@/components/notifications/PreferenceSwitch';
import { Header } from '@/components/ui/Header';
import { RowsSkeleton } from '@/components/ui/RowsSkeleton';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stack } from '@/components/ui/Stack';
import { useHasRole } from '@/context/auth';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const isCoach = useHasRole('coach');
  const query = useGetNotificationPreferences();

  return (
    <Screen
      header={
        <Header
          title={t('notifications.title')}
          subtitle={t('notifications.settings.subtitle')}
          watermarkText={t('notifications.settings.watermark')}
        />
      }
      query={query}
      skeleton={<RowsSkeleton />}
    >
      {(preferences) => (
        <Stack gap="sm">
          <PermissionBanner />
          <SectionHeader title={t('notifications.settings.appSection')} />
          <PreferenceSwitch
            name="schedule"
            icon="calendar-clock-outline"
            preferences={preferences}
          />
          <PreferenceSwitch name="payments" icon="wallet-outline" preferences={preferences} />
          <PreferenceSwitch
            name="announcements"
            icon="bullhorn-outline"
            preferences={preferences}
          />
          <PreferenceSwitch name="progress" icon="star-outline" preferences={preferences} />
          <PreferenceSwitch
            name="enrollment"
            icon="inbox-arrow-down-outline"
            preferences={preferences}
          />
          {isCoach && (
            <PreferenceSwitch
              name="notices"
              icon="account-clock-outline"
              preferences={preferences}
            />
          )}
          <SectionHeader title={t('notifications.settings.emailSection')} />
          <PreferenceSwitch
            name="urgentEmail"
            icon="email-fast-outline"
            preferences={preferences}
          />
        </Stack>
      )}
    </Screen>
  );
}
