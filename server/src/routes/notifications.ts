import { defineRoute, type Route } from './defineRoute.js';
import { requireMembershipCoach } from '../policies/clubs.js';
import { allowSignedInUser } from '../policies/users.js';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.js';
import {
  debtReminderListSchema,
  debtReminderSchema,
  inboxPageSchema,
  notificationPreferencesSchema,
  registerDeviceTokenSchema,
  unreadCountSchema,
  updateNotificationPreferencesSchema,
} from '../schemas/notifications.js';
import {
  listTodayDebtReminders,
  sendDebtReminder,
} from '../services/notifications/debtReminders.js';
import {
  countUnreadEntries,
  listInboxEntries,
  markAllEntriesRead,
  markEntryRead,
} from '../services/notifications/inbox.js';
import { getPreferences, updatePreferences } from '../services/notifications/preferences.js';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the user's inbox, newest first",
    query: pageQuerySchema,
    response: inboxPageSchema,
    authorize: allowSignedInUser,
    handle: (context, { query }) => listInboxEntries(context, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    operationId: 'getUnreadCount',
    summary: 'Count the unread inbox entries',
    response: unreadCountSchema,
    authorize: allowSignedInUser,
    handle: countUnreadEntries,
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markAllNotificationsRead',
    summary: 'Mark every inbox entry as read',
    authorize: allowSignedInUser,
    handle: markAllEntriesRead,
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    operationId: 'markNotificationRead',
    summary: 'Mark one inbox entry as read',
    params: idParamsSchema,
    authorize: allowSignedInUser,
    handle: (context, { params }) => markEntryRead(context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-preferences',
    operationId: 'getNotificationPreferences',
    summary: 'Get the notification preferences',
    response: notificationPreferencesSchema,
    authorize: allowSignedInUser,
    handle: getPreferences,
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-preferences',
    operationId: 'updateNotificationPreferences',
    summary: 'Change notification preferences',
    body: updateNotificationPreferencesSchema,
    response: notificationPreferencesSchema,
    authorize: allowSignedInUser,
    handle: (context, { body }) => updatePreferences(context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/device-token',
    operationId: 'registerDeviceToken',
    summary: "Register the device's push token for this sign-in",
    body: registerDeviceTokenSchema,
    authorize: allowSignedInUser,
    handle: ({ pushService, loginId }, { body }) => pushService.register({ ...body, loginId }),
  }),
  defineRoute({
    method: 'get',
    path: '/debt-reminders',
    operationId: 'listDebtReminders',
    summary: "List today's debt reminders in the coach's clubs",
    response: debtReminderListSchema,
    authorize: allowSignedInUser,
    handle: listTodayDebtReminders,
  }),
  defineRoute({
    method: 'post',
    path: '/memberships/:id/debt-reminders',
    operationId: 'sendDebtReminder',
    summary: 'Remind a family of its debt, at most once a day per student',
    params: idParamsSchema,
    response: debtReminderSchema,
    status: 201,
    authorize: (context, { params }) => requireMembershipCoach(context, params.id),
    handle: (context, { params }) => sendDebtReminder(context, params.id),
  }),
];
