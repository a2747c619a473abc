import { and, countDistinct, eq, isNull, ne, or } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { announcements } from '../../models/announcements.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { guardians } from '../../models/participants.js';
import type { AnnouncementAudience } from '../../schemas/announcements.js';
import { collateUkrainian, getSingleRow } from '../../utils/queries.js';

const isCurrentMembership = ne(memberships.status, 'left');

/** The `announcements` row addresses the `memberships` row. */
export const isMembershipInAudience = and(
  eq(memberships.clubId, announcements.clubId),
  or(isNull(announcements.groupId), eq(memberships.groupId, announcements.groupId)),
  isCurrentMembership,
);

/** An announcement can address the `groups` row. */
export const isGroupAddressable = and(eq(groups.groupType, 'group'), isNull(groups.archivedAt));

/** Lists the whole club, then its groups. */
export async function listAudiences(
  { database }: AppContext,
  clubId: string,
): Promise<{ items: AnnouncementAudience[] }> {
  const counts = {
    studentCount: countDistinct(memberships.participantId),
    reachableStudentCount: countDistinct(guardians.participantId),
  };
  const clubCounts = await database
    .select(counts)
    .from(memberships)
    .leftJoin(guardians, eq(guardians.participantId, memberships.participantId))
    .where(and(eq(memberships.clubId, clubId), isCurrentMembership));
  const groupAudiences = await database
    .select({ ...counts, groupId: groups.id, groupName: groups.name })
    .from(groups)
    .leftJoin(memberships, and(eq(memberships.groupId, groups.id), isCurrentMembership))
    .leftJoin(guardians, eq(guardians.participantId, memberships.participantId))
    .where(and(eq(groups.clubId, clubId), isGroupAddressable))
    .groupBy(groups.id)
    .orderBy(collateUkrainian(groups.name));
  return {
    items: [{ ...getSingleRow(clubCounts), groupId: null, groupName: null }, ...groupAudiences],
  };
}
