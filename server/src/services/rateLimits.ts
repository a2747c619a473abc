import { createHash } from 'node:crypto';

import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../config/context.js';
import { AppError } from '../utils/errors.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` (a user id, an IP address or an e-mail) and throws 429 over the
 * limit. It takes its own pool connection, so call it outside a transaction.
 */
export async function consumeRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
  try {
    await limiter.consume(createHash('sha256').update(subject).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new AppError(
      429,
      'rate_limited',
      `limit=${limit.name} allows maxRequestCount=${limit.maxRequestCount} in windowSeconds=${limit.windowSeconds}`,
    );
  }
}
