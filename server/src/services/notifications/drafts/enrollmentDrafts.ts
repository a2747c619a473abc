import { and, count, eq, gt, inArray, isNull, ne } from 'drizzle-orm';

import { MEMBERSHIP_DRAFT_COLUMNS, type NotificationDraft } from './draft.js';
import type { Database } from '../../../config/database.js';
import { applications } from '../../../models/applications.js';
import { groups } from '../../../models/groups.js';
import { memberships } from '../../../models/memberships.js';
import { groupActiveMemberCount } from '../../memberships/capacity.js';

export async function loadApplicationDrafts(
  database: Database,
  events: { applicationId: string }[],
): Promise<NotificationDraft[]> {
  const applicationIds = events.map((event) => event.applicationId);
  const rows = await database
    .select({
      subjectId: applications.id,
      clubId: applications.clubId,
      groupId: applications.groupId,
      participantId: applications.participantId,
      desiredStart: applications.desiredStart,
      joinDate: memberships.joinDate,
    })
    .from(applications)
    .leftJoin(memberships, eq(memberships.id, applications.membershipId))
    .where(inArray(applications.id, applicationIds));
  return rows.map(({ desiredStart, joinDate, ...ids }) => ({
    ...ids,
    values: { date: joinDate ?? desiredStart },
  }));
}

/** Yields a draft only for a group that has both remaining capacity and pending applications. */
export function loadVacancyDrafts(
  database: Database,
  events: { groupId: string }[],
): Promise<NotificationDraft[]> {
  const groupIds = events.map((event) => event.groupId);
  return database
    .select({
      subjectId: groups.id,
      clubId: groups.clubId,
      groupId: groups.id,
      values: { count: count() },
    })
    .from(groups)
    .innerJoin(
      applications,
      and(eq(applications.groupId, groups.id), eq(applications.status, 'pending')),
    )
    .where(
      and(
        inArray(groups.id, groupIds),
        isNull(groups.archivedAt),
        gt(groups.capacity, groupActiveMemberCount),
      ),
    )
    .groupBy(groups.id);
}

export function loadMembershipDrafts(
  database: Database,
  events: { membershipId: string }[],
): Promise<NotificationDraft[]> {
  const membershipIds = events.map((event) => event.membershipId);
  return database
    .select({ ...MEMBERSHIP_DRAFT_COLUMNS, subjectId: memberships.id })
    .from(memberships)
    .where(inArray(memberships.id, membershipIds));
}

/** Addresses current members and pending applicants. */
export async function loadClubDeletionDrafts(
  database: Database,
  events: { clubId: string }[],
): Promise<NotificationDraft[]> {
  const clubIds = events.map((event) => event.clubId);
  const rows = await database
    .select({ clubId: memberships.clubId, participantId: memberships.participantId })
    .from(memberships)
    .where(and(inArray(memberships.clubId, clubIds), ne(memberships.status, 'left')))
    .union(
      database
        .select({ clubId: applications.clubId, participantId: applications.participantId })
        .from(applications)
        .where(and(inArray(applications.clubId, clubIds), eq(applications.status, 'pending'))),
    );
  return rows.map((row) => ({ ...row, subjectId: row.clubId }));
}
