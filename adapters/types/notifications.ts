/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface DeviceToken {
  value: string;
  platform: 'ios' | 'android';
}

export interface LocalNotification {
  /** Presenting an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Passed to the press listener. */
  data: Record<string, unknown>;
}

export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channel. Android 13 prompts for permission only once it exists. */
  configureChannel: (name: string) => Promise<void>;
  /** Returns null where the platform issues no token, as on Android without Firebase. */
  getDeviceToken: () => Promise<DeviceToken | null>;
  presentNotification: (notification: LocalNotification) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  setBadgeCount: (count: number) => Promise<void>;
  /** Also reports the press that started the app. Returns a function that unsubscribes. */
  subscribeToPresses: (listener: (data: unknown) => void) => () => void;
  /** Must be called while the entry module is evaluated, since a headless start renders nothing. */
  defineBackgroundTask: (runTask: () => Promise<void>) => void;
  registerBackgroundTask: () => Promise<void>;
}
