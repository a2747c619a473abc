import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';
import { openCropper } from 'react-native-image-crop-picker';

import { LIGHT_COLORS } from '@/constants/colors';

import type { PhotoEditor } from './types/photoEditor';

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'E_PICKER_CANCELLED';
}

export const nativePhotoEditor: PhotoEditor = {
  async requestPermission(source) {
    const permission =
      source === 'camera'
        ? await requestCameraPermissionsAsync()
        : await requestMediaLibraryPermissionsAsync();
    return permission.granted;
  },
  async cropImage(uri, options) {
    try {
      const image = await openCropper({
        path: uri,
        mediaType: 'photo',
        width: options.width,
        height: options.height,
        cropperCircleOverlay: options.hasCircleOverlay,
        cropperToolbarTitle: options.title,
        cropperChooseText: options.confirmLabel,
        cropperCancelText: options.cancelLabel,
        cropperActiveWidgetColor: LIGHT_COLORS.accent,
      });
      // iOS returns a path without a scheme.
      return image.path.startsWith('/') ? `file://${image.path}` : image.path;
    } catch (error) {
      if (isCancellation(error)) return null;
      throw error;
    }
  },
  compressImage(uri, { maxSidePixels, quality }) {
    return ImageCompressor.compress(uri, {
      compressionMethod: 'manual',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      quality,
      output: 'jpg',
    });
  },
};
