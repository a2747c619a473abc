import type { NotificationAdapter, NotificationPermission } from '@/adapters/types/notifications';

/** Set this local storage key to `denied` or `undetermined` to preview those states. */
const PERMISSION_STORAGE_KEY = 'notification-permission';

async function getPermission(): Promise<NotificationPermission> {
  const permission = localStorage.getItem(PERMISSION_STORAGE_KEY);
  return permission === 'denied' || permission === 'undetermined' ? permission : 'granted';
}

/** A browser runs no background task, so nothing is ever presented or pressed. */
export const webNotifications: NotificationAdapter = {
  getPermission,
  requestPermission() {
    localStorage.removeItem(PERMISSION_STORAGE_KEY);
    return getPermission();
  },
  configureChannel: async () => {},
  getDeviceToken: async () => null,
  presentNotification: async () => {},
  dismissAllNotifications: async () => {},
  setBadgeCount: async () => {},
  subscribeToPresses: () => () => {},
  defineBackgroundTask: () => {},
  registerBackgroundTask: async () => {},
};
