import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { BRAND_PALETTE } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

// Coordinates and sizes are in units of the square view box.
const VIEW_BOX_SIZE = 300;
const ICON_SIZE = 28;
const HEXAGON_POINTS = '0,-29 25,-14.5 25,14.5 0,29 -25,14.5 -25,-14.5';
const ACTIVITY_BADGES: { icon: IconName; x: number; y: number }[] = [
  { icon: 'palette', x: 62, y: 38 },
  { icon: 'music', x: 32, y: 178 },
  { icon: 'chess-knight', x: 258, y: 228 },
];

/** A jumping athlete among activity icons, scaled to fit the free space of its parent. */
export function WelcomeArtwork(): ReactElement {
  const { colors } = useAppTheme();
  const [size, setSize] = useState(0);
  const scale = size / VIEW_BOX_SIZE;

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
    >
      {size > 0 && (
        <View style={styles.layer}>
          <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
            <Circle cx={172} cy={54} r={22} fill={colors.onDarkSurface} />
            <Polygon points="136,100 180,104 160,168 122,170" fill={colors.onDarkSurface} />
            <Path
              d="M80 128 112 92 160 98 208 98 248 40M44 268 108 232 136 168 200 180 180 242"
              fill="none"
              stroke={colors.onDarkSurface}
              strokeWidth={24}
            />
            {ACTIVITY_BADGES.map(({ icon, x, y }) => (
              <Polygon
                key={icon}
                points={HEXAGON_POINTS}
                transform={`translate(${x} ${y})`}
                fill={BRAND_PALETTE.background}
                stroke={colors.onDarkSurface}
                strokeWidth={2.5}
              />
            ))}
          </Svg>
          {ACTIVITY_BADGES.map(({ icon, x, y }) => (
            <View
              key={icon}
              style={[
                styles.layer,
                { left: (x - ICON_SIZE / 2) * scale, top: (y - ICON_SIZE / 2) * scale },
              ]}
            >
              <Icon name={icon} size={ICON_SIZE * scale} tone="onDark" />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
});
