import type { MapViewProps } from '@/adapters/types/map';

// STUB
export function WebMapView(_props: MapViewProps): null {
  return null;
}
