import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { participants } from '../../models/participants.js';
import { type UserRow, users } from '../../models/users.js';
import type { User } from '../../schemas/account.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { getPhotoUrl } from '../../utils/photoUrls.js';
import { definePreparedQuery } from '../../utils/queries.js';

const getUserQuery = definePreparedQuery((database) =>
  database
    .select({ user: users, birthDate: participants.birthDate })
    .from(users)
    .leftJoin(participants, and(eq(participants.ownerUserId, users.id), participants.isSelf))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('get_user'),
);

export async function getUser(context: AppContext, userId: string): Promise<User> {
  const [row] = await getUserQuery(context.database).execute({ userId });
  if (!row) throw new NotFoundError('user', userId);
  const { user, birthDate } = row;
  return {
    id: user.id,
    email: user.email,
    isEmailVerified: user.emailVerifiedAt !== null,
    hasPassword: user.passwordHash !== null,
    displayName: user.displayName,
    phone: user.phone,
    photoUrl: user.photoId && getPhotoUrl(context.environment, user.photoId, 'thumbnail'),
    birthDate,
    roles: user.roles,
    language: user.language,
    createdAt: user.createdAt,
  };
}

export async function updateUser(
  context: AppContext,
  userId: string,
  values: Partial<UserRow>,
): Promise<void> {
  await context.database.update(users).set(values).where(eq(users.id, userId));
}

export function createEmailTakenError(): RuleError {
  return new RuleError('email_taken', 'email belongs to another user', { field: 'email' });
}
