import { eq } from 'drizzle-orm';

import { deletePhotoFiles, storePhoto } from './photoFiles.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { users } from '../../models/users.js';
import type { Photo } from '../../schemas/photos.js';
import { NotFoundError } from '../../utils/errors.js';

async function replacePhotoId(context: UserContext, photoId: string | null): Promise<void> {
  const previousPhotoId = await runInTransaction(context, async ({ database, userId }) => {
    const [user] = await database
      .select({ photoId: users.photoId })
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update');
    if (!user) throw new NotFoundError('user', userId);
    await database.update(users).set({ photoId }).where(eq(users.id, userId));
    return user.photoId;
  });
  if (previousPhotoId) await deletePhotoFiles(context, [previousPhotoId]);
}

export function setProfilePhoto(context: UserContext, content: Buffer): Promise<Photo> {
  return storePhoto(context, content, (photoId) => replacePhotoId(context, photoId));
}

export function deleteProfilePhoto(context: UserContext): Promise<void> {
  return replacePhotoId(context, null);
}
