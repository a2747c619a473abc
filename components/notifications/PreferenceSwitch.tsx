import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPreferences } from '@/api/generated/api.schemas';
import {
  getGetNotificationPreferencesQueryKey,
  useUpdateNotificationPreferences,
} from '@/api/generated/notifications';
import { showFailureToast } from '@/api/mutationToasts';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { IconName } from '@/constants/icons';

interface PreferenceSwitchProps {
  name: keyof NotificationPreferences;
  icon: IconName;
  preferences: NotificationPreferences;
}

/** Saves on change. It displays the new value at once, and the stored one again after a failure. */
export function PreferenceSwitch({ name, icon, preferences }: PreferenceSwitchProps): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const updateNotificationPreferences = useUpdateNotificationPreferences({
    mutation: {
      onError: showFailureToast,
      // Mutations with one scope run in order, so the last response holds every change.
      scope: { id: 'notificationPreferences' },
      meta: { skipsInvalidation: true },
      onSuccess: (data) => queryClient.setQueryData(getGetNotificationPreferencesQueryKey(), data),
    },
  });
  const pendingValue = updateNotificationPreferences.isPending
    ? updateNotificationPreferences.variables.data[name]
    : undefined;

  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.settings.${name}.label`)}
      description={t(`notifications.settings.${name}.description`)}
      value={pendingValue ?? preferences[name]}
      onChange={(value) => updateNotificationPreferences.mutate({ data: { [name]: value } })}
    />
  );
}
