export type PhotoSource = 'camera' | 'library';

export interface CropOptions {
  /** The output size in pixels, which also sets the aspect ratio. */
  width: number;
  height: number;
  hasCircleOverlay: boolean;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
}

export interface CompressOptions {
  maxSidePixels: number;
  /** From 0 to 1. */
  quality: number;
}

export interface PhotoEditor {
  /** Returns whether the app may read photos from `source`. */
  requestPermission: (source: PhotoSource) => Promise<boolean>;
  /** Returns the URI of the cropped image, or null when the user cancels. */
  cropImage: (uri: string, options: CropOptions) => Promise<string | null>;
  /** Returns the URI of a JPEG file. */
  compressImage: (uri: string, options: CompressOptions) => Promise<string>;
}
