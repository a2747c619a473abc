import type { ReactNode, Ref } from 'react';

import type { GeoPoint, MapCamera, MapViewport } from '@/utils/geometry';

export interface MapViewHandle {
  moveCamera: (camera: MapCamera) => void;
  /** Keeps the zoom. */
  centerOnPoint: (point: GeoPoint) => void;
}

/** The map fills its parent. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  label: string;
  initialCamera: MapCamera;
  /** Turns off panning and zooming. */
  isStatic?: boolean;
  /** The height that other views cover. The provider's attribution stays above it. */
  bottomInset?: number;
  /** Called when a gesture or a camera move ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  /** Called for a tap outside every marker. */
  onPress?: (point: GeoPoint) => void;
  /** `MapMarker` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps extends GeoPoint {
  label: string;
  /** The width and height of `children`, which are centered on the point. */
  size: number;
  isRaised?: boolean;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: GeoPoint) => void;
  /** Android draws them once: give the marker a new `key` when their appearance changes. */
  children: ReactNode;
}
