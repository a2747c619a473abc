import type { GroupRow } from '../../models/groups.js';
import { MAX_AMOUNT_MINOR } from '../../schemas/common.js';

type Price = Pick<GroupRow, 'priceMinor' | 'priceUnit'>;

const VISIT_KEY_OFFSET = MAX_AMOUNT_MINOR + 1;

/** Returns a number that orders every monthly price before every per-visit one. */
export function encodePriceKey({ priceMinor, priceUnit }: Price): number {
  return priceUnit === 'month' ? priceMinor : VISIT_KEY_OFFSET + priceMinor;
}

export function decodePriceKey(priceKey: number): Price {
  return {
    priceMinor: priceKey % VISIT_KEY_OFFSET,
    priceUnit: priceKey < VISIT_KEY_OFFSET ? 'month' : 'visit',
  };
}
