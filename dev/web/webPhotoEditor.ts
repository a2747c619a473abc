import type { PhotoEditor } from '@/adapters/types/photoEditor';

// STUB
export const webPhotoEditor: PhotoEditor = {};
