import { and, count, eq, inArray, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { RuleError } from '../../utils/errors.js';

/** The number of active members of the `groups` row. */
export const groupActiveMemberCount = sql<number>`(select count(*)::int from ${memberships}
  where ${memberships.groupId} = ${groups.id} and ${memberships.status} = 'active')`;

/** Returns the number of active members by group id. A group without any has no entry. */
export async function countActiveMembers(
  context: AppContext,
  groupIds: string[],
): Promise<Map<string | null, number>> {
  const rows = await context.database
    .select({ groupId: memberships.groupId, memberCount: count() })
    .from(memberships)
    .where(and(inArray(memberships.groupId, groupIds), eq(memberships.status, 'active')))
    .groupBy(memberships.groupId);
  return new Map(rows.map((row) => [row.groupId, row.memberCount]));
}

/** Returns the number of active members of one group. */
export async function countGroupMembers(context: AppContext, groupId: string): Promise<number> {
  return (await countActiveMembers(context, [groupId])).get(groupId) ?? 0;
}

/**
 * Throws unless `group` can take one more active member. The caller has locked the group in an
 * earlier statement, so this count includes the members that the previous lock holder added.
 */
export async function assertCapacity(context: AppContext, group: GroupRow): Promise<void> {
  if (group.capacity === null) return;
  const activeMemberCount = await countGroupMembers(context, group.id);
  if (activeMemberCount >= group.capacity) {
    throw new RuleError(
      'group_full',
      `groupId=${group.id} has activeMemberCount=${activeMemberCount}, capacity=${group.capacity}`,
    );
  }
}
