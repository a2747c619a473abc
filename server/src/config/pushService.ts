import type { NotificationContent } from '../schemas/notifications.js';

export interface DeviceToken {
  value: string;
  platform: 'ios' | 'android';
  /** The sign-in that the token belongs to, so that signing out revokes it. */
  loginId: string;
}

/** The texts are in the recipient's language. */
export interface PushMessage extends NotificationContent {
  /** The same on every retry of one message, so that an implementation can drop repeats. */
  id: string;
}

export interface PushService {
  register(token: DeviceToken): Promise<void>;
  send(userId: string, message: PushMessage): Promise<void>;
}
