import { NativeDatePicker } from './NativeDatePicker';
import { nativeFiles } from './nativeFiles';
import { NativeMapMarker } from './NativeMapMarker';
import { NativeMapView } from './NativeMapView';
import { nativeNotifications } from './nativeNotifications';
import { NativePager } from './NativePager';
import { nativePhotoEditor } from './nativePhotoEditor';
import { NativeSignaturePad } from './NativeSignaturePad';
import { nativeSystem } from './nativeSystem';
import { secureTokenStorage } from './secureTokenStorage';
import { sentryCrashReporter } from './sentryCrashReporter';
import type { NativeAdapters } from './types';

export const nativeAdapters: NativeAdapters = {
  DatePicker: NativeDatePicker,
  MapMarker: NativeMapMarker,
  MapView: NativeMapView,
  Pager: NativePager,
  SignaturePad: NativeSignaturePad,
  crashReporter: sentryCrashReporter,
  files: nativeFiles,
  notifications: nativeNotifications,
  photoEditor: nativePhotoEditor,
  system: nativeSystem,
  tokenStorage: secureTokenStorage,
};
