import type { Environment } from '../config/environment.js';

export type PhotoSize = 'full' | 'thumbnail';

export const UPLOADS_PATH = '/uploads';

export function getPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.webp`;
}

export function getPhotoUrl(environment: Environment, photoId: string, size: PhotoSize): string {
  return `${environment.PUBLIC_URL}${UPLOADS_PATH}/${getPhotoFileName(photoId, size)}`;
}
