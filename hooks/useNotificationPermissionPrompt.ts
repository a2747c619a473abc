import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';
import { useNotificationPermission } from './useNotificationPermission';

const PROMPTED_STORAGE_KEY = 'notification-permission-prompted';

/**
 * Returns a function to call when notifications first matter: after applying or publishing. It
 * explains their use before the system's prompt, once per device.
 */
export function useNotificationPermissionPrompt(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { permission, requestPermission } = useNotificationPermission();

  return async () => {
    if (permission !== 'undetermined' || (await AsyncStorage.getItem(PROMPTED_STORAGE_KEY))) return;
    await AsyncStorage.setItem(PROMPTED_STORAGE_KEY, 'true');
    const isConfirmed = await confirm({
      title: t('notifications.permission.promptTitle'),
      message: t('notifications.permission.promptMessage'),
      confirmLabel: t('notifications.permission.enable'),
      cancelLabel: t('notifications.permission.notNow'),
    });
    if (isConfirmed) await requestPermission();
  };
}
