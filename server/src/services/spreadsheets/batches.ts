import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 200;

/** Yields `items` in order, and gives the event loop a turn after every `BATCH_SIZE` of them. */
export async function* iterateInBatches<Item>(items: Item[]): AsyncGenerator<Item> {
  for (const [index, item] of items.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    yield item;
  }
}
