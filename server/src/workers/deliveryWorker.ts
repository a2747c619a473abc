import { delay, noop } from 'es-toolkit';

import type { AppContext } from '../config/context.js';
import { type DeliveryChannel, deliveryChannelEnum } from '../models/notifications.js';
import { deliverBatch } from '../services/notifications/delivery.js';

const POLL_INTERVAL_MS = 1_000;

async function pollChannel(
  context: AppContext,
  channel: DeliveryChannel,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const deliveryCount = await deliverBatch(context, channel).catch((error: unknown) => {
      context.logger.error({ channel, error }, 'Delivery batch failed');
      return 0;
    });
    // `delay` rejects only when `signal` aborts.
    if (deliveryCount === 0) await delay(POLL_INTERVAL_MS, { signal }).catch(noop);
  }
}

/**
 * Starts delivering queued messages, with one loop per channel so that an SMTP timeout delays no
 * push. Returns a function that stops after the current batch.
 */
export function startDeliveryWorker(context: AppContext): () => Promise<void> {
  const controller = new AbortController();
  const loops = deliveryChannelEnum.enumValues.map((channel) =>
    pollChannel(context, channel, controller.signal),
  );
  return async () => {
    controller.abort();
    await Promise.all(loops);
  };
}
