import type { NotificationAdapter } from './types/notifications';

// STUB
export const nativeNotifications: NotificationAdapter = {};
