import { and, eq, inArray, lte, type SQL, sql } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { AppContext } from '../../config/context.js';
import { type DeliveryChannel, notificationDeliveries } from '../../models/notifications.js';

export type Delivery = typeof notificationDeliveries.$inferSelect;

/** Exceeds the duration of a batch in which every send times out. */
const LEASE_DURATION_MS = 10 * 60_000;
const BATCH_SIZES: Record<DeliveryChannel, number> = { push: 100, email: 10 };

function matchDelivery({ notificationId, channel }: Delivery): SQL | undefined {
  return and(
    eq(notificationDeliveries.notificationId, notificationId),
    eq(notificationDeliveries.channel, channel),
  );
}

/**
 * Leases a batch of due deliveries by moving `nextAttemptAt` ahead. Other instances skip them, and
 * they become due again if this process ends before it completes them.
 */
export async function leaseDeliveries(
  { database, clock }: AppContext,
  channel: DeliveryChannel,
): Promise<Delivery[]> {
  const now = clock.getNow();
  const isInChannel = eq(notificationDeliveries.channel, channel);
  const dueDeliveries = database.$with('due_deliveries').as(
    database
      .select({ notificationId: notificationDeliveries.notificationId })
      .from(notificationDeliveries)
      .where(and(isInChannel, lte(notificationDeliveries.nextAttemptAt, now)))
      .orderBy(notificationDeliveries.nextAttemptAt, notificationDeliveries.sequenceNumber)
      .limit(BATCH_SIZES[channel])
      .for('update', { skipLocked: true }),
  );
  const deliveries = await database
    .with(dueDeliveries)
    .update(notificationDeliveries)
    .set({
      attemptCount: sql`${notificationDeliveries.attemptCount} + 1`,
      nextAttemptAt: new Date(now.getTime() + LEASE_DURATION_MS),
    })
    .where(
      and(
        isInChannel,
        inArray(notificationDeliveries.notificationId, database.select().from(dueDeliveries)),
      ),
    )
    .returning();
  return sortBy(deliveries, ['sequenceNumber']);
}

export async function rescheduleDelivery(
  { database }: AppContext,
  delivery: Delivery,
  nextAttemptAt: Date,
): Promise<void> {
  await database
    .update(notificationDeliveries)
    .set({ nextAttemptAt })
    .where(matchDelivery(delivery));
}

export async function removeDelivery({ database }: AppContext, delivery: Delivery): Promise<void> {
  await database.delete(notificationDeliveries).where(matchDelivery(delivery));
}
