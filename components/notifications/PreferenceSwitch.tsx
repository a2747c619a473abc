import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPreferences } from '@/api/generated/api.schemas';
import {
  getGetNotificationPreferencesQueryKey,
  useUpdateNotificationPreferences,
} from '@/api/generated/notifications';
import { ERROR_TOAST_OPTIONS } from '@/components/notifications/mutationOptions';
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
  const update = useUpdateNotificationPreferences({
    mutation: {
      ...ERROR_TOAST_OPTIONS.mutation,
      // Mutations with one scope run in order, so the last response holds every change.
      scope: { id: 'notificationPreferences' },
      meta: { skipsInvalidation: true },
      onSuccess: (data) => queryClient.setQueryData(getGetNotificationPreferencesQueryKey(), data),
    },
  });
  const pendingValue = update.isPending ? update.variables.data[name] : undefined;

  return (
    <SwitchRow
      icon={icon}
      label={t(`notifications.settings.${name}.label`)}
      description={t(`notifications.settings.${name}.description`)}
      value={pendingValue ?? preferences[name]}
      onChange={(value) => update.mutate({ data: { [name]: value } })}
    />
  );
}
