import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from './types/map';

/** Android redraws a tracked marker continuously, so tracking lasts only until the first layout is drawn. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapMarker({
  lat,
  lng,
  label,
  size,
  isRaised,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  const [tracksViewChanges, setTracksViewChanges] = useState(true);

  useEffect(() => {
    if (!hasLayout) return undefined;
    const timer = setTimeout(() => setTracksViewChanges(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker
      accessibilityRole={onPress ? 'button' : 'image'}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={CENTER_ANCHOR}
      zIndex={isRaised ? 1 : 0}
      tracksViewChanges={tracksViewChanges}
      draggable={Boolean(onDragEnd)}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent: { coordinate } }) =>
        onDragEnd?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <View
        collapsable={false}
        onLayout={() => setHasLayout(true)}
        style={{ width: size, height: size }}
      >
        {children}
      </View>
    </Marker>
  );
}
