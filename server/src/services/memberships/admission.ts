import { and, eq, isNull, ne, type SQL } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import type { GroupRow } from '../../models/groups.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { RuleError } from '../../utils/errors.js';
import { lockGroup } from '../locks.js';

// Every write that adds a student to a group or to individual lessons locks the club first. That
// lock keeps a student's memberships unique, since individual lessons have no group row to lock.

/** A member of an `individual` group has a membership without a group. */
export function getMembershipGroupId(group: GroupRow | null): string | null {
  return group?.groupType === 'group' ? group.id : null;
}

/** The `memberships` row is an active or paused one in this group, or in individual lessons. */
export function isCurrentMemberOf({
  clubId,
  groupId,
}: Pick<MembershipRow, 'clubId' | 'groupId'>): SQL | undefined {
  return and(
    eq(memberships.clubId, clubId),
    groupId === null ? isNull(memberships.groupId) : eq(memberships.groupId, groupId),
    ne(memberships.status, 'left'),
  );
}

export async function assertNotMember(
  context: AppContext,
  target: Pick<MembershipRow, 'clubId' | 'groupId' | 'participantId'>,
): Promise<void> {
  const membershipCount = await context.database.$count(
    memberships,
    and(isCurrentMemberOf(target), eq(memberships.participantId, target.participantId)),
  );
  if (membershipCount > 0) {
    throw new RuleError(
      'already_member',
      `participantId=${target.participantId} is a member of groupId=${target.groupId}`,
    );
  }
}

/** Locks a group that a student is to enter. Throws if it is archived or in another club. */
export async function lockEnrollingGroup(
  context: AppContext,
  clubId: string,
  groupId: string,
): Promise<GroupRow> {
  const group = await lockGroup(context, groupId);
  if (group.clubId !== clubId) {
    throw new RuleError('value_invalid', `groupId=${groupId} is not in clubId=${clubId}`, {
      field: 'groupId',
    });
  }
  if (group.archivedAt)
    throw new RuleError('group_not_enrolling', `groupId=${groupId} is archived`);
  return group;
}
