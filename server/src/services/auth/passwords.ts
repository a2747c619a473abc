import { eq } from 'drizzle-orm';

import { AUTH_RATE_LIMITS } from './authRateLimits.js';
import { revokeUserLogins } from './logins.js';
import { hashPassword, verifyPasswordHash } from './passwordHashing.js';
import { type RequestContext, runInTransaction, type UserContext } from '../../config/context.js';
import { logins } from '../../models/auth.js';
import { type UserRow, users } from '../../models/users.js';
import type { ChangePasswordInput } from '../../schemas/account.js';
import { AppError, RuleError } from '../../utils/errors.js';
import { updateUser } from '../account/users.js';
import { lockUser } from '../locks.js';
import { checkRateLimit, consumeRateLimit } from '../rateLimits.js';

const { passwordFailuresPerEmail, passwordFailuresPerIp } = AUTH_RATE_LIMITS;

async function comparePassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return verifyPasswordHash(passwordHash, password);
  // Equalizes the response time for accounts with and without a password.
  await hashPassword(password);
  return false;
}

/** Returns whether `password` is correct. Only failures count toward the rate limits. */
export async function verifyPassword(
  context: RequestContext,
  { email, passwordHash }: Pick<UserRow, 'email' | 'passwordHash'>,
  password: string,
): Promise<boolean> {
  await checkRateLimit(context, passwordFailuresPerIp, context.ipAddress);
  if (await comparePassword(passwordHash, password)) {
    // Checked after the slow comparison, so that it sees the failures of parallel attempts.
    await checkRateLimit(context, passwordFailuresPerEmail, email);
    return true;
  }
  await consumeRateLimit(context, passwordFailuresPerIp, context.ipAddress);
  await consumeRateLimit(context, passwordFailuresPerEmail, email);
  return false;
}

/** Sets or replaces the caller's password, and revokes their other logins. */
export async function changePassword(
  userContext: UserContext,
  { currentPassword = '', newPassword }: ChangePasswordInput,
): Promise<void> {
  const { database, userId, loginId } = userContext;
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (user?.passwordHash && !(await verifyPassword(userContext, user, currentPassword))) {
    throw new RuleError('password_incorrect', `currentPassword is incorrect for userId=${userId}`, {
      field: 'currentPassword',
    });
  }

  const passwordHash = await hashPassword(newPassword);
  await runInTransaction(userContext, async (context) => {
    await lockUser(context, userId);
    // A password recovery can revoke this login while the hashes are computed.
    const loginCount = await context.database.$count(logins, eq(logins.id, loginId));
    if (loginCount === 0) throw new AppError(401, 'unauthorized', `loginId=${loginId} is revoked`);
    await updateUser(context, userId, { passwordHash });
    await revokeUserLogins(context, userId, loginId);
  });
}
