import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { type MapPressEvent, type Region } from 'react-native-maps';

import {
  convertSpanToZoom,
  convertZoomToSpan,
  createBounds,
  type MapCamera,
} from '@/utils/geometry';

import type { MapViewProps } from './types/map';

/** The map fits a whole region. With one this flat, the width alone determines the zoom. */
const REGION_ASPECT_RATIO = 8;

function convertToRegion({ lat, lng, zoom }: MapCamera, width: number): Region {
  const longitudeDelta = convertZoomToSpan(zoom, width);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: longitudeDelta / REGION_ASPECT_RATIO,
    longitudeDelta,
  };
}

export function NativeMapView({
  ref,
  label,
  initialCamera,
  isStatic = false,
  bottomInset = 0,
  onViewportChange,
  onPress,
  children,
}: MapViewProps): ReactElement {
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const zoomRef = useRef(initialCamera.zoom);
  // Android can apply a padding only to a map that is ready.
  const [isReady, setIsReady] = useState(false);

  function moveCamera(camera: MapCamera): void {
    mapRef.current?.animateToRegion(convertToRegion(camera, width));
  }

  useImperativeHandle(ref, () => ({
    moveCamera,
    // `animateCamera` would keep the zoom by itself, but on iOS it suppresses the region events.
    centerOnPoint: (point) => moveCamera({ ...point, zoom: zoomRef.current }),
  }));

  function handleRegionChange({
    latitude,
    longitude,
    latitudeDelta,
    longitudeDelta,
  }: Region): void {
    // Android reports a span of zero before layout, and a negative one across the antimeridian.
    if (longitudeDelta <= 0) return;
    zoomRef.current = convertSpanToZoom(longitudeDelta, width);
    onViewportChange?.({
      bounds: createBounds(
        [{ lat: latitude, lng: longitude }],
        latitudeDelta / 2,
        longitudeDelta / 2,
      ),
      zoom: zoomRef.current,
    });
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      initialRegion={convertToRegion(initialCamera, width)}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </MapView>
  );
}
