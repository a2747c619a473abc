import { randomUUID } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { type EncodedPhoto, encodePhoto } from './photoEncoding.js';
import type { AppContext } from '../../config/context.js';
import type { Photo } from '../../schemas/photos.js';
import {
  getPhotoFileName,
  getPhotoUrls,
  PHOTO_SIZES,
  type PhotoSize,
} from '../../utils/photoUrls.js';

function getPhotoPath({ environment }: AppContext, photoId: string, size: PhotoSize): string {
  return join(environment.UPLOAD_DIRECTORY, getPhotoFileName(photoId, size));
}

export async function writePhotoFiles(
  context: AppContext,
  photoId: string,
  photo: EncodedPhoto,
): Promise<void> {
  await mkdir(context.environment.UPLOAD_DIRECTORY, { recursive: true });
  for (const size of PHOTO_SIZES)
    await writeFile(getPhotoPath(context, photoId, size), photo[size]);
}

/**
 * Deletes every size of the photos. Call it after the transaction that removed their rows. A
 * failure is logged instead of thrown, because that transaction has committed.
 */
export async function deletePhotoFiles(context: AppContext, photoIds: string[]): Promise<void> {
  for (const photoId of photoIds) {
    for (const size of PHOTO_SIZES) {
      await rm(getPhotoPath(context, photoId, size), { force: true }).catch((error: unknown) =>
        context.logger.error({ error, photoId, size }, 'Photo file deletion failed'),
      );
    }
  }
}

/** Stores an upload under a new id, and deletes its files again if `saveReference` throws. */
export async function storePhoto(
  context: AppContext,
  content: Buffer,
  saveReference: (photoId: string) => Promise<void>,
): Promise<Photo> {
  const photo = await encodePhoto(content);
  const photoId = randomUUID();
  try {
    await writePhotoFiles(context, photoId, photo);
    await saveReference(photoId);
  } catch (error) {
    await deletePhotoFiles(context, [photoId]);
    throw error;
  }
  return getPhotoUrls(context.environment, photoId);
}
