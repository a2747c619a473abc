import type { PhotoEditor } from '@/adapters/types/photoEditor';

async function loadBitmap(uri: string): Promise<ImageBitmap> {
  const response = await fetch(uri);
  return createImageBitmap(await response.blob());
}

async function createJpegUri(canvas: OffscreenCanvas, quality: number): Promise<string> {
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

/** Crops around the center, without a user interface. */
export const webPhotoEditor: PhotoEditor = {
  async requestPermission(source) {
    if (source === 'library') return true;
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },
  async cropImage(uri, { width, height }) {
    const bitmap = await loadBitmap(uri);
    const scale = Math.min(bitmap.width / width, bitmap.height / height);
    const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, (canvas.width - bitmap.width) / 2, (canvas.height - bitmap.height) / 2);
    return createJpegUri(canvas, 1);
  },
  async compressImage(uri, { maxSidePixels, quality }) {
    const bitmap = await loadBitmap(uri);
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return createJpegUri(canvas, quality);
  },
};
