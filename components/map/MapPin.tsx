import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapMarkerProps } from '@/adapters/types/map';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, RADIUS, SHADOW } from '@/constants/theme';
import { useAdapters } from '@/context/adapters';
import { useAppTheme } from '@/hooks/useAppTheme';

const CLUSTER_SIZE = 52;
const SELECTED_SIZE = 60;
/** Android clips whatever is drawn outside the marker's view. */
const SHADOW_MARGIN = 3;

interface MapPinProps extends Omit<MapMarkerProps, 'size' | 'isRaised' | 'children'> {
  /** Without it the pin displays `clubCount`. */
  icon?: IconName;
  clubCount?: number;
  isSelected?: boolean;
}

export function MapPin({
  icon,
  clubCount = 1,
  isSelected = false,
  ...markerProps
}: MapPinProps): ReactElement {
  const { MapMarker } = useAdapters();
  const { colors } = useAppTheme();
  const unselectedSize = icon ? MIN_TOUCH_TARGET : CLUSTER_SIZE;
  const size = isSelected ? SELECTED_SIZE : unselectedSize;
  const colorStyle = {
    backgroundColor: isSelected ? colors.primary : colors.darkSurface,
    borderColor: colors.onDarkSurface,
  };

  // Android draws a marker to a bitmap once, so a change of its appearance needs a new marker.
  const appearanceKey = [size, icon, clubCount, colorStyle.backgroundColor].join();

  return (
    <MapMarker key={appearanceKey} size={size} isRaised={isSelected} {...markerProps}>
      <View style={{ width: size, height: size }}>
        <View style={[styles.circle, colorStyle]}>
          {icon ? (
            <Icon name={icon} size={size * 0.46} tone="onDark" />
          ) : (
            <Text
              variant="label"
              tone="onDark"
              allowFontScaling={false}
              style={clubCount > 999 && styles.longCount}
            >
              {clubCount}
            </Text>
          )}
        </View>
      </View>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  circle: {
    flex: 1,
    margin: SHADOW_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.full,
    boxShadow: SHADOW.marker,
  },
  longCount: { fontSize: 12 },
});
