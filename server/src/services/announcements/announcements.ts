import { randomUUID } from 'node:crypto';

import { and, desc, eq, exists, inArray, isNotNull, lt, or, type SQL } from 'drizzle-orm';

import { isGroupAddressable, isMembershipInAudience } from './audiences.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { announcements } from '../../models/announcements.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { users } from '../../models/users.js';
import { selectFamilyParticipantIds } from '../../policies/userScopes.js';
import type {
  Announcement,
  AnnouncementPage,
  AnnouncementQuery,
  CreateAnnouncementInput,
} from '../../schemas/announcements.js';
import { RuleError } from '../../utils/errors.js';
import { createSequencePage, PAGE_SIZE } from '../../utils/pagination.js';
import { createIdInUseError } from '../clientIds.js';
import { isClubCoach } from '../clubs/coaches.js';
import { publishEvents } from '../notifications/publishEvents.js';

/** Selects one page of the announcements that the user may read as a coach or as a guardian. */
function selectAnnouncements(
  { database, userId }: UserContext,
  condition: SQL | undefined,
): Promise<(Announcement & { sequenceNumber: number })[]> {
  const isOwnMembership = inArray(memberships.participantId, selectFamilyParticipantIds(userId));
  const ownClubIds = database
    .select({ clubId: memberships.clubId })
    .from(memberships)
    .where(isOwnMembership)
    .union(
      database
        .select({ clubId: clubCoaches.clubId })
        .from(clubCoaches)
        .where(eq(clubCoaches.userId, userId)),
    );
  const addressedMemberships = database
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(isOwnMembership, isMembershipInAudience));
  const isCoach = isNotNull(clubCoaches.userId);

  return database
    .select({
      id: announcements.id,
      sequenceNumber: announcements.sequenceNumber,
      clubId: announcements.clubId,
      clubName: clubs.name,
      groupName: groups.name,
      authorName: users.displayName,
      text: announcements.text,
      canDelete: isCoach.mapWith(Boolean),
      createdAt: announcements.createdAt,
    })
    .from(announcements)
    .innerJoin(clubs, eq(clubs.id, announcements.clubId))
    .leftJoin(groups, eq(groups.id, announcements.groupId))
    .leftJoin(users, eq(users.id, announcements.authorId))
    .leftJoin(clubCoaches, and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.userId, userId)))
    .where(
      and(
        condition,
        inArray(announcements.clubId, ownClubIds),
        or(isCoach, exists(addressedMemberships)),
      ),
    )
    .orderBy(desc(announcements.sequenceNumber))
    .limit(PAGE_SIZE + 1);
}

export async function listAnnouncements(
  context: UserContext,
  { clubId, cursor }: AnnouncementQuery,
): Promise<AnnouncementPage> {
  const rows = await selectAnnouncements(
    context,
    and(
      clubId ? eq(announcements.clubId, clubId) : undefined,
      cursor === undefined ? undefined : lt(announcements.sequenceNumber, cursor),
    ),
  );
  const canPost = clubId !== undefined && (await isClubCoach(context, clubId));
  return { ...createSequencePage(rows), canPost };
}

async function assertGroupAddressable(
  { database }: UserContext,
  clubId: string,
  groupId: string,
): Promise<void> {
  const condition = and(eq(groups.id, groupId), eq(groups.clubId, clubId), isGroupAddressable);
  if ((await database.$count(groups, condition)) === 0) {
    throw new RuleError(
      'value_invalid',
      `groupId=${groupId} is not an active group of clubId=${clubId}`,
      { field: 'groupId' },
    );
  }
}

export function createAnnouncement(
  userContext: UserContext,
  { id = randomUUID(), clubId, groupId, text }: CreateAnnouncementInput,
): Promise<Announcement> {
  return runInTransaction(userContext, async (context) => {
    if (groupId) await assertGroupAddressable(context, clubId, groupId);
    const { rowCount } = await context.database
      .insert(announcements)
      .values({
        id,
        clubId,
        groupId,
        text,
        authorId: context.userId,
        createdAt: context.clock.getNow(),
      })
      .onConflictDoNothing();
    if (rowCount)
      await publishEvents(context, [{ type: 'announcement_posted', announcementId: id }]);

    const [announcement] = await selectAnnouncements(
      context,
      and(eq(announcements.id, id), eq(announcements.clubId, clubId)),
    );
    if (!announcement) throw createIdInUseError(id);
    return announcement;
  });
}

export async function deleteAnnouncement(
  { database }: UserContext,
  announcementId: string,
): Promise<void> {
  await database.delete(announcements).where(eq(announcements.id, announcementId));
}
