import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

const POINT_WIDTH = 13;
/** Each point extends under the center by this width, which hides anti-aliasing seams. */
const OVERLAP = 1;

interface HexagonBackgroundProps {
  color: string;
}

/** Fills its parent. Three parts stretch to any size without measuring the layout. */
export function HexagonBackground({ color }: HexagonBackgroundProps): ReactElement {
  const svgProps = {
    width: POINT_WIDTH + OVERLAP,
    height: '100%',
    viewBox: '0 0 14 50',
    preserveAspectRatio: 'none',
  };

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg {...svgProps}>
        <Polygon points="14,0 13,0 0,25 13,50 14,50" fill={color} />
      </Svg>
      <View style={[styles.center, { backgroundColor: color }]} />
      <Svg {...svgProps}>
        <Polygon points="0,0 1,0 14,25 1,50 0,50" fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', pointerEvents: 'none' },
  center: { flex: 1, marginHorizontal: -OVERLAP },
});
