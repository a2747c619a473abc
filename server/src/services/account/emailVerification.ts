import { createEmailTakenError, getUser, updateUser } from './users.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import type { User } from '../../schemas/account.js';
import { RuleError } from '../../utils/errors.js';
import { isConstraintViolation } from '../../utils/queries.js';
import { consumeCode, sendCode, trySendCode } from '../auth/oneTimeCodes.js';
import { lockUser } from '../locks.js';

function createAlreadyVerifiedError(userId: string): RuleError {
  return new RuleError('email_already_verified', `userId=${userId} has a verified e-mail`);
}

export async function resendVerificationCode(context: UserContext): Promise<void> {
  const { email, isEmailVerified } = await getUser(context, context.userId);
  if (isEmailVerified) throw createAlreadyVerifiedError(context.userId);
  await sendCode(context, { email, purpose: 'emailVerification' });
}

/** Verifies the caller's e-mail. Unlike a code sign-in, it keeps the password and the logins. */
export async function verifyEmail(userContext: UserContext, code: string): Promise<User> {
  const user = await getUser(userContext, userContext.userId);
  if (user.isEmailVerified) return user;
  await consumeCode(userContext, { email: user.email, purpose: 'emailVerification' }, code);

  return runInTransaction(userContext, async (context) => {
    const { email } = await lockUser(context, user.id);
    if (email !== user.email) {
      throw new RuleError(
        'code_expired',
        `The e-mail of userId=${user.id} changed during verification`,
        {
          field: 'code',
        },
      );
    }
    await updateUser(context, user.id, { emailVerifiedAt: context.clock.getNow() });
    return getUser(context, user.id);
  });
}

/** Replaces the caller's unverified e-mail and mails a code to the new address. */
export async function correctEmail(userContext: UserContext, email: string): Promise<User> {
  const { userId } = userContext;
  try {
    await runInTransaction(userContext, async (context) => {
      const { emailVerifiedAt } = await lockUser(context, userId);
      if (emailVerifiedAt) throw createAlreadyVerifiedError(userId);
      await updateUser(context, userId, { email });
    });
  } catch (error) {
    throw isConstraintViolation(error, 'users_email_unique') ? createEmailTakenError() : error;
  }
  await trySendCode(userContext, { email, purpose: 'emailVerification' });
  return getUser(userContext, userId);
}
