import { divIcon, type LeafletEventHandlerFnMap, Marker } from 'leaflet';
import { type ReactElement, use, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarkerProps } from '@/adapters/types/map';

import { LeafletMapContext } from './WebMapView';

export function WebMapMarker({
  lat,
  lng,
  label,
  size,
  isRaised,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const map = use(LeafletMapContext);
  const [content] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const isInteractive = Boolean(onPress ?? onDragEnd);
    return new Marker([lat, lng], {
      icon: divIcon({ html: content, className: '', iconSize: [size, size] }),
      interactive: isInteractive,
      keyboard: isInteractive,
      draggable: Boolean(onDragEnd),
      zIndexOffset: (isRaised ? 2_000 : 0) + (isInteractive ? 1_000 : 0),
    });
  });

  useEffect(() => {
    if (!map) return undefined;
    const element = marker.addTo(map).getElement();
    element?.setAttribute('role', marker.options.interactive ? 'button' : 'img');
    element?.setAttribute('aria-label', label);
    return () => void marker.remove();
  }, [map, marker, label]);

  useEffect(() => {
    marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  useEffect(() => {
    const handlers: LeafletEventHandlerFnMap = {
      click: () => onPress?.(),
      dragend: () => onDragEnd?.({ lat: marker.getLatLng().lat, lng: marker.getLatLng().lng }),
    };
    marker.on(handlers);
    return () => void marker.off(handlers);
  }, [marker, onPress, onDragEnd]);

  return createPortal(children, content);
}
