import type { AppContext } from '../config/context.js';

// STUB
/** Starts delivering queued messages. Returns a function that stops after the current batch. */
export function startDeliveryWorker(_context: AppContext): () => Promise<void> {
  return async () => {};
}
