import { uniq } from 'es-toolkit';

import { getUser, updateUser } from './users.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import type { UpdateMeInput, User } from '../../schemas/account.js';
import { lockUser } from '../locks.js';
import { syncSelfParticipant } from '../participants/participants.js';

export function updateProfile(
  userContext: UserContext,
  { birthDate, roles, ...values }: UpdateMeInput,
): Promise<User> {
  return runInTransaction(userContext, async (context) => {
    const user = await lockUser(context, context.userId);
    const displayName = values.displayName ?? user.displayName;
    await updateUser(context, user.id, { ...values, roles: uniq(roles ?? user.roles) });
    if (birthDate || displayName !== user.displayName) {
      await syncSelfParticipant(context, { name: displayName, birthDate });
    }
    return getUser(context, user.id);
  });
}
