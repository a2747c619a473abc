import type { ComponentType } from 'react';

import type { CrashReporter } from './crashReporter';
import type { DatePickerProps } from './datePicker';
import type { FileAdapter } from './files';
import type { MapMarkerProps, MapViewProps } from './map';
import type { NotificationAdapter } from './notifications';
import type { PagerProps } from './pager';
import type { PhotoEditor } from './photoEditor';
import type { SignaturePadProps } from './signaturePad';
import type { SystemAdapter } from './system';
import type { TokenStorage } from './tokenStorage';

/** The platform capabilities that an entry point passes to the app. */
export interface NativeAdapters {
  DatePicker: ComponentType<DatePickerProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  crashReporter: CrashReporter;
  files: FileAdapter;
  notifications: NotificationAdapter;
  photoEditor: PhotoEditor;
  system: SystemAdapter;
  tokenStorage: TokenStorage;
}
