import { and, eq, gt, sql } from 'drizzle-orm';
import { xor } from 'es-toolkit';

import { deletePhotoFiles, storePhoto } from './photoFiles.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { clubPhotos } from '../../models/clubs.js';
import { MAX_CLUB_PHOTO_COUNT, type Photo } from '../../schemas/photos.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { refreshClubListings } from '../discover/clubListings.js';
import { lockClub } from '../locks.js';

function changeClubPhotos(
  appContext: AppContext,
  clubId: string,
  writeRows: (context: AppContext) => Promise<void>,
): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    await lockClub(context, clubId);
    await writeRows(context);
    await refreshClubListings(context, [clubId]);
  });
}

export function addClubPhoto(context: AppContext, clubId: string, content: Buffer): Promise<Photo> {
  return storePhoto(context, content, (photoId) =>
    changeClubPhotos(context, clubId, async ({ database, clock }) => {
      const photoCount = await database.$count(clubPhotos, eq(clubPhotos.clubId, clubId));
      if (photoCount >= MAX_CLUB_PHOTO_COUNT) {
        throw new RuleError(
          'photo_limit_reached',
          `clubId=${clubId} has photoCount=${photoCount}`,
          {
            values: { limit: MAX_CLUB_PHOTO_COUNT },
          },
        );
      }
      await database
        .insert(clubPhotos)
        .values({ id: photoId, clubId, sortIndex: photoCount, createdAt: clock.getNow() });
    }),
  );
}

export async function deleteClubPhoto(
  context: AppContext,
  clubId: string,
  photoId: string,
): Promise<void> {
  await changeClubPhotos(context, clubId, async ({ database }) => {
    const [photo] = await database
      .delete(clubPhotos)
      .where(and(eq(clubPhotos.id, photoId), eq(clubPhotos.clubId, clubId)))
      .returning();
    if (!photo) throw new NotFoundError('photo', photoId);
    await database
      .update(clubPhotos)
      .set({ sortIndex: sql`${clubPhotos.sortIndex} - 1` })
      .where(and(eq(clubPhotos.clubId, clubId), gt(clubPhotos.sortIndex, photo.sortIndex)));
  });
  await deletePhotoFiles(context, [photoId]);
}

export function reorderClubPhotos(
  context: AppContext,
  clubId: string,
  photoIds: string[],
): Promise<void> {
  return changeClubPhotos(context, clubId, async ({ database }) => {
    const rows = await database
      .select({ id: clubPhotos.id })
      .from(clubPhotos)
      .where(eq(clubPhotos.clubId, clubId));
    const currentIds = rows.map((row) => row.id);
    if (photoIds.length !== currentIds.length || xor(photoIds, currentIds).length > 0) {
      throw new RuleError(
        'photo_order_outdated',
        `photoIds is not a permutation of the photos of clubId=${clubId}`,
      );
    }
    await database
      .update(clubPhotos)
      .set({ sortIndex: sql`array_position(${sql.param(photoIds)}::uuid[], ${clubPhotos.id}) - 1` })
      .where(eq(clubPhotos.clubId, clubId));
  });
}
