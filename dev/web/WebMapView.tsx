import { type LeafletEventHandlerFnMap, Map as LeafletMap } from 'leaflet';
import {
  createContext,
  type ReactElement,
  useCallback,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';

import type { MapViewProps } from '@/adapters/types/map';
import { createBounds, type MapViewport } from '@/utils/geometry';

import { SchematicLayer } from './map/SchematicLayer';

/** The part of `leaflet.css` that tiles and markers need. Metro does not link that file in every mode. */
const LEAFLET_STYLES = `
  .leaflet-container { overflow: hidden; touch-action: none; user-select: none; cursor: grab; }
  .leaflet-pane, .leaflet-layer, .leaflet-tile-container, .leaflet-tile, .leaflet-marker-icon {
    position: absolute; top: 0; left: 0;
  }
  .leaflet-tile-pane { z-index: 1; }
  .leaflet-marker-pane { z-index: 2; }
  .leaflet-marker-icon { pointer-events: none; }
  .leaflet-interactive { pointer-events: auto; cursor: pointer; }
`;

export const LeafletMapContext = createContext<LeafletMap | null>(null);

function getViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  return {
    bounds: createBounds([bounds.getSouthWest(), bounds.getNorthEast()]),
    zoom: map.getZoom(),
  };
}

export function WebMapView({
  ref,
  label,
  initialCamera,
  isStatic,
  onViewportChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const [firstCamera] = useState(initialCamera);
  const [map, setMap] = useState<LeafletMap | null>(null);

  const attachMap = useCallback(
    (container: HTMLDivElement) => {
      // Leaflet throws when a map is removed during a zoom animation.
      const options = {
        zoomControl: false,
        attributionControl: false,
        zoomAnimation: false,
        minZoom: 3,
        maxZoom: 19,
      };
      const newMap = new LeafletMap(container, options).setView(firstCamera, firstCamera.zoom);
      const resizeObserver = new ResizeObserver(() => {
        if (container.clientWidth > 0) newMap.invalidateSize();
      });
      resizeObserver.observe(container);
      setMap(newMap);
      return () => {
        resizeObserver.disconnect();
        newMap.remove();
      };
    },
    [firstCamera],
  );

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => map?.setView(camera, camera.zoom),
    centerOnPoint: (point) => map?.panTo(point),
  }));

  useEffect(() => {
    if (!map) return undefined;
    const baseLayer = new SchematicLayer(isDark).addTo(map);
    return () => void baseLayer.remove();
  }, [map, isDark]);

  useEffect(() => {
    if (!map) return undefined;
    const handlers: LeafletEventHandlerFnMap = {
      moveend: () => onViewportChange?.(getViewport(map)),
      click: ({ latlng }) => onPress?.({ lat: latlng.lat, lng: latlng.lng }),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, onViewportChange, onPress]);

  return (
    <>
      <style>{LEAFLET_STYLES}</style>
      <div
        ref={attachMap}
        role="region"
        aria-label={label}
        inert={isStatic}
        style={{ position: 'absolute', inset: 0, zIndex: 0 }}
      />
      <LeafletMapContext value={map}>{children}</LeafletMapContext>
    </>
  );
}
