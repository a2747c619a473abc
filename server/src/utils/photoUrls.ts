import type { Environment } from '../config/environment.js';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const UPLOADS_PATH = '/uploads';

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

export function getPhotoUrl(environment: Environment, photoId: string, size: PhotoSize): string {
  return `${environment.PUBLIC_URL}${UPLOADS_PATH}/${getPhotoFileName(photoId, size)}`;
}

export function getPhotoUrls(
  environment: Environment,
  photoId: string,
): { id: string; url: string; thumbnailUrl: string } {
  return {
    id: photoId,
    url: getPhotoUrl(environment, photoId, 'full'),
    thumbnailUrl: getPhotoUrl(environment, photoId, 'thumbnail'),
  };
}
