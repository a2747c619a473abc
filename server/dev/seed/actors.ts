import { randomUUID } from 'node:crypto';

import type { SeedContext } from './types.js';
import type { UserContext } from '../../src/config/context.js';

/** Returns a context in which services act as `userId`. */
export function createActorContext(context: SeedContext, userId: string): UserContext {
  return { ...context, userId, loginId: randomUUID(), language: 'uk', ipAddress: '127.0.0.1' };
}
