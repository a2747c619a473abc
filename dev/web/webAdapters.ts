import type { NativeAdapters } from '@/adapters/types';

import { webCrashReporter } from './webCrashReporter';
import { WebDatePicker } from './WebDatePicker';
import { webFiles } from './webFiles';
import { WebMapMarker } from './WebMapMarker';
import { WebMapView } from './WebMapView';
import { webNotifications } from './webNotifications';
import { WebPager } from './WebPager';
import { webPhotoEditor } from './webPhotoEditor';
import { WebSignaturePad } from './WebSignaturePad';
import { webSystem } from './webSystem';
import { webTokenStorage } from './webTokenStorage';

export const webAdapters: NativeAdapters = {
  DatePicker: WebDatePicker,
  MapMarker: WebMapMarker,
  MapView: WebMapView,
  Pager: WebPager,
  SignaturePad: WebSignaturePad,
  crashReporter: webCrashReporter,
  files: webFiles,
  notifications: webNotifications,
  photoEditor: webPhotoEditor,
  system: webSystem,
  tokenStorage: webTokenStorage,
};
