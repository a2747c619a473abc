import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { NotificationAdapter, NotificationPermission } from './types/notifications';

const CHANNEL_ID = 'inbox';
const TASK_NAME = 'fetch-inbox';
/** The shortest interval that Android's WorkManager accepts. */
const TASK_INTERVAL_MINUTES = 15;

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export const nativeNotifications: NotificationAdapter = {
  async getPermission() {
    return convertPermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  async configureChannel(name) {
    if (Platform.OS !== 'android') return;
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getDeviceToken() {
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    if (token?.type !== 'ios' && token?.type !== 'android') return null;
    return { value: token.data, platform: token.type };
  },

  async presentNotification({ id, ...content }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: { channelId: CHANNEL_ID },
    });
  },

  dismissAllNotifications: Notifications.dismissAllNotificationsAsync,

  async setBadgeCount(count) {
    await Notifications.setBadgeCountAsync(count);
  },

  subscribeToPresses(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data);
    }

    const initialResponse = Notifications.getLastNotificationResponse();
    if (initialResponse) handleResponse(initialResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  defineBackgroundTask(runTask) {
    TaskManager.defineTask(TASK_NAME, () =>
      runTask().then(
        () => BackgroundTask.BackgroundTaskResult.Success,
        () => BackgroundTask.BackgroundTaskResult.Failed,
      ),
    );
  },

  registerBackgroundTask() {
    return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
  },
};
