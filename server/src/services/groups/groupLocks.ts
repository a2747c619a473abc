import { eq } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { NotFoundError } from '../../utils/errors.js';
import { lockClub, lockGroup } from '../locks.js';

/** The club's lock serializes the checks across its groups and the refresh of its listing. */
export async function lockGroupWithClub(context: AppContext, groupId: string): Promise<GroupRow> {
  const [group] = await context.database
    .select({ clubId: groups.clubId })
    .from(groups)
    .where(eq(groups.id, groupId));
  if (!group) throw new NotFoundError('group', groupId);
  await lockClub(context, group.clubId);
  return lockGroup(context, groupId);
}
