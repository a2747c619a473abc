import { eq } from 'drizzle-orm';

import { createLogin, revokeUserLogins } from './logins.js';
import { consumeCode, trySendCode } from './oneTimeCodes.js';
import { hashPassword } from './passwordHashing.js';
import { verifyPassword } from './passwords.js';
import { type RequestContext, runInTransaction } from '../../config/context.js';
import { invitations } from '../../models/invitations.js';
import { type UserRow, users } from '../../models/users.js';
import type {
  AuthResult,
  CodeSignInInput,
  PasswordSignInInput,
  SignUpInput,
} from '../../schemas/auth.js';
import { RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { createEmailTakenError, updateUser } from '../account/users.js';
import { deleteCalendarSubscription } from '../calendar/subscriptions.js';
import { lockUser } from '../locks.js';

function createCredentialsError(): RuleError {
  return new RuleError('credentials_invalid', 'email and password match no user');
}

/** Creates an unverified account and mails its verification code. */
export async function signUp(
  requestContext: RequestContext,
  { email, password, displayName }: SignUpInput,
): Promise<AuthResult> {
  const passwordHash = await hashPassword(password);
  const authResult = await runInTransaction(requestContext, async (context) => {
    const { database, language, clock } = context;
    const [user] = await database
      .insert(users)
      .values({ email, passwordHash, displayName, language, createdAt: clock.getNow() })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (!user) throw createEmailTakenError();
    return createLogin(context, user.id);
  });

  await trySendCode(requestContext, { email, purpose: 'emailVerification' });
  return authResult;
}

export async function signInWithPassword(
  requestContext: RequestContext,
  { email, password }: PasswordSignInInput,
): Promise<AuthResult> {
  const [user] = await requestContext.database.select().from(users).where(eq(users.email, email));
  const passwordHash = user?.passwordHash ?? null;
  const isCorrect = await verifyPassword(requestContext, { email, passwordHash }, password);
  if (!user || !isCorrect) throw createCredentialsError();

  return runInTransaction(requestContext, async (context) => {
    // The password can be replaced or revoked during the comparison.
    const lockedUser = await lockUser(context, user.id);
    if (lockedUser.passwordHash !== passwordHash) throw createCredentialsError();
    return createLogin(context, user.id);
  });
}

/** Returns the locked user with `email`, inserting one without a name if none exists. */
async function upsertUser(
  { database, language, clock }: RequestContext,
  email: string,
): Promise<UserRow> {
  const now = clock.getNow();
  return getSingleRow(
    await database
      .insert(users)
      .values({ email, emailVerifiedAt: now, displayName: '', language, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { language } })
      .returning(),
  );
}

/** A calendar URL and an invitation code grant access without a login. */
async function revokeSharedLinks(context: RequestContext, userId: string): Promise<void> {
  await deleteCalendarSubscription(context, userId);
  await context.database.delete(invitations).where(eq(invitations.createdBy, userId));
}

/**
 * Signs in the owner of `email`. Anyone could have registered an unverified account, so its
 * password and logins are revoked, as they are when `newPassword` is given.
 */
export async function signInWithCode(
  requestContext: RequestContext,
  { email, code, newPassword }: CodeSignInInput,
): Promise<AuthResult> {
  await consumeCode(requestContext, { email, purpose: 'signIn' }, code);
  const passwordHash = newPassword ? await hashPassword(newPassword) : null;

  return runInTransaction(requestContext, async (context) => {
    const user = await upsertUser(context, email);
    if (!user.emailVerifiedAt) await revokeSharedLinks(context, user.id);
    if (passwordHash || !user.emailVerifiedAt) {
      const emailVerifiedAt = user.emailVerifiedAt ?? context.clock.getNow();
      await updateUser(context, user.id, { passwordHash, emailVerifiedAt });
      await revokeUserLogins(context, user.id);
    }
    return createLogin(context, user.id);
  });
}
