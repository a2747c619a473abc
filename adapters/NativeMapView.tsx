import type { MapViewProps } from './types/map';

// STUB
export function NativeMapView(_props: MapViewProps): null {
  return null;
}
