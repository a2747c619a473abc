import type { NotificationAdapter } from '@/adapters/types/notifications';

// STUB
export const webNotifications: NotificationAdapter = {};
