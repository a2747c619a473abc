import { and, eq, inArray } from 'drizzle-orm';

import { deferToDaytime, isDaytime } from './daytime.js';
import {
  type Delivery,
  leaseDeliveries,
  removeDelivery,
  rescheduleDelivery,
} from './deliveryQueue.js';
import { renderEmail, renderNotification } from './rendering.js';
import {
  isNotificationVisible,
  RESOLVED_NOTIFICATION_COLUMNS,
  type ResolvedNotification,
} from './resolution.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { type DeliveryChannel, notifications } from '../../models/notifications.js';
import { type UserRow, users } from '../../models/users.js';

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;
/** About three days at `MAX_RETRY_DELAY_MS`. */
const MAX_ATTEMPT_COUNT = 300;

type OutgoingNotification = ResolvedNotification & Pick<UserRow, 'email' | 'language'>;

async function loadNotifications(
  { database }: AppContext,
  deliveries: Delivery[],
): Promise<Map<string, OutgoingNotification>> {
  const notificationIds = deliveries.map((delivery) => delivery.notificationId);
  const rows = await database
    .select({ ...RESOLVED_NOTIFICATION_COLUMNS, email: users.email, language: users.language })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(clubs, eq(clubs.id, notifications.clubId))
    .where(and(inArray(notifications.id, notificationIds), isNotificationVisible));
  return new Map(rows.map((row) => [row.id, row]));
}

function sendNotification(
  context: AppContext,
  channel: DeliveryChannel,
  notification: OutgoingNotification,
): Promise<void> {
  const { id, userId, email, language } = notification;
  const content = renderNotification(notification, language);
  return channel === 'push'
    ? context.pushService.send(userId, { ...content, id })
    : context.mailer.sendMail({ ...renderEmail(content, language), to: email });
}

/** Returns the time of the next attempt, or null when none is needed. */
async function attemptDelivery(
  context: AppContext,
  delivery: Delivery,
  notification: OutgoingNotification,
): Promise<Date | null> {
  const { notificationId, channel, attemptCount, isDaytimeOnly } = delivery;
  const { timeZone } = notification;
  const now = context.clock.getNow();
  // A retry or an outage can carry a daytime delivery into the night.
  if (isDaytimeOnly && timeZone && !isDaytime(now, timeZone)) return deferToDaytime(now, timeZone);

  try {
    await sendNotification(context, channel, notification);
    return null;
  } catch (error) {
    const logFields = { notificationId, channel, attemptCount, error };
    if (attemptCount >= MAX_ATTEMPT_COUNT) {
      context.logger.error(logFields, 'Delivery abandoned');
      return null;
    }
    context.logger.warn(logFields, 'Delivery failed');
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    return new Date(context.clock.getNow().getTime() + delayMs);
  }
}

/** Processes one batch of due deliveries and returns its size. */
export async function deliverBatch(context: AppContext, channel: DeliveryChannel): Promise<number> {
  const deliveries = await leaseDeliveries(context, channel);
  if (deliveries.length === 0) return 0;

  const notificationsById = await loadNotifications(context, deliveries);
  for (const delivery of deliveries) {
    const notification = notificationsById.get(delivery.notificationId);
    const nextAttemptAt = notification && (await attemptDelivery(context, delivery, notification));
    if (nextAttemptAt) await rescheduleDelivery(context, delivery, nextAttemptAt);
    else await removeDelivery(context, delivery);
  }
  return deliveries.length;
}
