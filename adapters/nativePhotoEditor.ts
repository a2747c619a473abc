import type { PhotoEditor } from './types/photoEditor';

// STUB
export const nativePhotoEditor: PhotoEditor = {};
