import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { MapViewHandle } from '@/adapters/types/map';
import { selectSearchOrigin, useLocationStore, useSearchOrigin } from '@/context/location';
import {
  estimateViewport,
  type GeoPoint,
  type MapCamera,
  type MapViewport,
} from '@/utils/geometry';

const DISTRICT_ZOOM = 13;
const COUNTRY_ZOOM = 5;
const ZOOM_OUT_STEP = 2;
/** A selected pin's offset above the center, as a ratio of the map height. It clears `PreviewSheet`. */
const PIN_OFFSET_RATIO = 0.17;

interface MapCameraControls {
  initialCamera: MapCamera;
  viewport: MapViewport;
  setViewport: (viewport: MapViewport) => void;
  centerOnOrigin: () => void;
  panToPin: (point: GeoPoint) => void;
  zoomOut: () => void;
}

function createOriginCamera({ lat, lng }: GeoPoint): MapCamera {
  return { lat, lng, zoom: DISTRICT_ZOOM };
}

/** Tracks the map's viewport, and centers the map whenever the search origin changes. */
export function useMapCamera(mapRef: RefObject<MapViewHandle | null>): MapCameraControls {
  const windowSize = useWindowDimensions();
  const origin = useSearchOrigin();
  const initialCamera = createOriginCamera(origin);
  // The estimate lets the pins load while the map initializes.
  const [viewport, setViewport] = useState(() => estimateViewport(initialCamera, windowSize));

  useEffect(() => {
    mapRef.current?.moveCamera(createOriginCamera(origin));
  }, [mapRef, origin]);

  // The ref keeps `panToPin` stable, so that a viewport change does not re-render the pins.
  const boundsRef = useRef(viewport.bounds);
  useEffect(() => {
    boundsRef.current = viewport.bounds;
  }, [viewport.bounds]);

  const panToPin = useCallback(
    ({ lat, lng }: GeoPoint) => {
      const { south, north } = boundsRef.current;
      mapRef.current?.centerOnPoint({ lat: lat - (north - south) * PIN_OFFSET_RATIO, lng });
    },
    [mapRef],
  );

  function centerOnOrigin(): void {
    mapRef.current?.moveCamera(createOriginCamera(selectSearchOrigin(useLocationStore.getState())));
  }

  function zoomOut(): void {
    const { west, south, east, north } = viewport.bounds;
    const zoom = Math.max(viewport.zoom - ZOOM_OUT_STEP, COUNTRY_ZOOM);
    mapRef.current?.moveCamera({ lat: (south + north) / 2, lng: (west + east) / 2, zoom });
  }

  return { initialCamera, viewport, setViewport, centerOnOrigin, panToPin, zoomOut };
}
