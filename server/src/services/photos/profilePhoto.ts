import { deletePhotoFiles, storePhoto } from './photoFiles.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import type { Photo } from '../../schemas/photos.js';
import { updateUser } from '../account/users.js';
import { lockUser } from '../locks.js';

async function replacePhotoId(userContext: UserContext, photoId: string | null): Promise<void> {
  const previousPhotoId = await runInTransaction(userContext, async (context) => {
    const user = await lockUser(context, context.userId);
    await updateUser(context, user.id, { photoId });
    return user.photoId;
  });
  if (previousPhotoId) await deletePhotoFiles(userContext, [previousPhotoId]);
}

export function setProfilePhoto(context: UserContext, content: Buffer): Promise<Photo> {
  return storePhoto(context, content, (photoId) => replacePhotoId(context, photoId));
}

export function deleteProfilePhoto(context: UserContext): Promise<void> {
  return replacePhotoId(context, null);
}
