import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { AppContext } from '../config/context.js';
import { AppError } from '../utils/errors.js';
import { calculateSha256 } from '../utils/hashing.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function createLimiter(context: AppContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}

function createRateLimitError(limit: RateLimit, usage: RateLimiterRes): AppError {
  return new AppError(
    429,
    'rate_limited',
    `limit=${limit.name} allows maxRequestCount=${limit.maxRequestCount} in windowSeconds=${limit.windowSeconds}`,
    { retryAfterSeconds: Math.ceil(usage.msBeforeNext / 1000) },
  );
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
  try {
    await createLimiter(context, limit).consume(calculateSha256(subject));
  } catch (rejection) {
    throw rejection instanceof RateLimiterRes ? createRateLimitError(limit, rejection) : rejection;
  }
}

/** Throws 429 when `subject` has exhausted the limit, without counting a request. */
export async function checkRateLimit(
  context: AppContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const usage = await createLimiter(context, limit).get(calculateSha256(subject));
  if (usage?.remainingPoints === 0) throw createRateLimitError(limit, usage);
}
