import { z } from 'zod';

import { instantSchema } from './common.js';
import { devicePlatformEnum, notificationTypeEnum } from '../models/notifications.js';

const MAX_DEVICE_TOKEN_LENGTH = 1_024;

const notificationContentSchema = z.object({
  type: z.enum(notificationTypeEnum.enumValues).meta({ id: 'NotificationType' }),
  title: z.string(),
  subtitle: z.string().describe('The student or group, and the club'),
  body: z.string(),
  target: z
    .object({
      subjectId: z.string().describe('The resource that `type` concerns, such as a charge'),
      clubId: z.string().nullable(),
      participantId: z.string().nullable(),
      membershipId: z.string().nullable(),
      sessionId: z.string().nullable(),
      date: z.string().nullable(),
    })
    .meta({ id: 'NotificationTarget' }),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

const inboxEntrySchema = notificationContentSchema
  .extend({ id: z.string(), isRead: z.boolean(), createdAt: instantSchema })
  .meta({ id: 'InboxEntry' });

export const inboxPageSchema = z
  .object({ items: z.array(inboxEntrySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'InboxPage' });
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const unreadCountSchema = z
  .object({ unreadCount: z.int().describe('At most 100') })
  .meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const notificationPreferencesSchema = z
  .object({
    schedule: z.boolean(),
    payments: z.boolean(),
    progress: z.boolean(),
    announcements: z.boolean(),
    enrollment: z.boolean(),
    notices: z.boolean(),
    urgentEmail: z.boolean(),
  })
  .meta({ id: 'NotificationPreferences' });
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const updateNotificationPreferencesSchema = notificationPreferencesSchema
  .partial()
  .meta({ id: 'UpdateNotificationPreferencesInput' });

export const registerDeviceTokenSchema = z
  .object({
    value: z
      .string()
      .max(MAX_DEVICE_TOKEN_LENGTH)
      .regex(/^[!-~]+$/),
    platform: z.enum(devicePlatformEnum.enumValues),
  })
  .meta({ id: 'RegisterDeviceTokenInput' });

export const debtReminderSchema = z
  .object({ isDeferred: z.boolean().describe('True at night: the reminder goes out at 09:00') })
  .meta({ id: 'DebtReminder' });
export type DebtReminder = z.infer<typeof debtReminderSchema>;

export const debtReminderListSchema = z
  .object({ items: z.array(z.object({ membershipId: z.string() })) })
  .meta({ id: 'DebtReminderList' });
export type DebtReminderList = z.infer<typeof debtReminderListSchema>;
