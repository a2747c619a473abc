import { and, eq, type SQL } from 'drizzle-orm';

import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { users } from '../../models/users.js';
import { requireClubOwner } from '../../policies/clubs.js';
import type { CoachList } from '../../schemas/coaches.js';
import { RuleError } from '../../utils/errors.js';
import { collateUkrainian } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { lockClub } from '../locks.js';
import { createUserContact } from '../userContacts.js';

function isCoachRow(clubId: string, userId: string): SQL | undefined {
  return and(eq(clubCoaches.clubId, clubId), eq(clubCoaches.userId, userId));
}

/** Lists the owner first, then the other coaches by name. */
export async function listCoaches(context: AppContext, clubId: string): Promise<CoachList> {
  const club = await getClubSettings(context, clubId);
  const rows = await context.database
    .select({ user: users, role: clubCoaches.role })
    .from(clubCoaches)
    .innerJoin(users, eq(users.id, clubCoaches.userId))
    .where(eq(clubCoaches.clubId, clubId))
    .orderBy(clubCoaches.role, collateUkrainian(users.displayName));
  return {
    clubName: club.name,
    items: rows.map(({ user, role }) => ({ ...createUserContact(context, user), role })),
  };
}

export async function addCoach(context: AppContext, clubId: string, userId: string): Promise<void> {
  const { rowCount } = await context.database
    .insert(clubCoaches)
    .values({ clubId, userId, role: 'coach', createdAt: context.clock.getNow() })
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new RuleError('already_coach', `userId=${userId} is a coach of clubId=${clubId}`);
  }
}

export function removeCoach(appContext: AppContext, clubId: string, userId: string): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    const club = await lockClub(context, clubId);
    if (club.ownerUserId === userId) {
      throw new RuleError('club_owner_required', `userId=${userId} owns clubId=${clubId}`);
    }
    await context.database.delete(clubCoaches).where(isCoachRow(clubId, userId));
  });
}

/** Makes a coach the owner. The previous owner stays as a coach. */
export function transferClub(
  userContext: UserContext,
  clubId: string,
  newOwnerUserId: string,
): Promise<CoachList> {
  return runInTransaction(userContext, async (context) => {
    const { database, userId } = context;
    await lockClub(context, clubId);
    // A parallel transfer can have changed the owner before the lock was taken.
    await requireClubOwner(context, clubId);
    await database.update(clubCoaches).set({ role: 'coach' }).where(isCoachRow(clubId, userId));
    const { rowCount } = await database
      .update(clubCoaches)
      .set({ role: 'owner' })
      .where(isCoachRow(clubId, newOwnerUserId));
    if (rowCount === 0) {
      throw new RuleError(
        'new_owner_not_coach',
        `userId=${newOwnerUserId} is not a coach of clubId=${clubId}`,
      );
    }
    await database
      .update(clubs)
      .set({ ownerUserId: newOwnerUserId, updatedAt: context.clock.getNow() })
      .where(eq(clubs.id, clubId));
    return listCoaches(context, clubId);
  });
}

export async function isClubCoach(
  { database, userId }: UserContext,
  clubId: string,
): Promise<boolean> {
  return (await database.$count(clubCoaches, isCoachRow(clubId, userId))) > 0;
}
