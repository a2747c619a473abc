import { eq } from 'drizzle-orm';

import { deleteOrphanedParticipants } from './participantErasure.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubPhotos, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { requireClubOwner } from '../../policies/clubs.js';
import { removeClubListings } from '../discover/clubListings.js';
import { lockClub } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';
import { deletePhotoFiles } from '../photos/photoFiles.js';

/** Follows the order of `locks.ts`, which the cascade alone would not. */
async function lockClubRecords({ database }: AppContext, clubId: string): Promise<void> {
  for (const table of [groups, sessions, memberships]) {
    await database
      .select({ id: table.id })
      .from(table)
      .where(eq(table.clubId, clubId))
      .orderBy(table.id)
      .for('no key update');
  }
}

async function listParticipantIds({ database }: AppContext, clubId: string): Promise<string[]> {
  const rows = await database
    .select({ id: memberships.participantId })
    .from(memberships)
    .where(eq(memberships.clubId, clubId))
    .union(
      database
        .select({ id: applications.participantId })
        .from(applications)
        .where(eq(applications.clubId, clubId)),
    );
  return rows.map(({ id }) => id);
}

export async function deleteClub(userContext: UserContext, clubId: string): Promise<void> {
  const photoIds = await runInTransaction(userContext, async (context) => {
    const { database } = context;
    await lockClub(context, clubId);
    // A parallel transfer can have changed the owner before the lock was taken.
    await requireClubOwner(context, clubId);
    await lockClubRecords(context, clubId);
    const participantIds = await listParticipantIds(context, clubId);
    await publishEvents(context, [{ type: 'club_deleted', clubId }]);
    await removeClubListings(context, [clubId]);
    const photos = await database
      .delete(clubPhotos)
      .where(eq(clubPhotos.clubId, clubId))
      .returning();
    await database.delete(clubs).where(eq(clubs.id, clubId));
    await deleteOrphanedParticipants(context, participantIds);
    return photos.map(({ id }) => id);
  });
  await deletePhotoFiles(userContext, photoIds);
}
