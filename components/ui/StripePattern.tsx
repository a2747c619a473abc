import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import { BRAND_PALETTE, type StripePalette } from '@/constants/colors';

const STRIPES = [
  { points: '-6,58 38,-2 52,-2', opacity: 0.5 },
  { points: '-2,100 88,-2 102,-2 102,12', opacity: 1 },
  { points: '28,102 102,34 102,58', opacity: 1 },
  { points: '68,102 102,76 102,94', opacity: 0.5 },
];

interface StripePatternProps {
  palette?: StripePalette;
}

/** Fills its parent with diagonal stripes. */
export function StripePattern({ palette = BRAND_PALETTE }: StripePatternProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.pattern, { backgroundColor: palette.background }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {STRIPES.map(({ points, opacity }) => (
          <Polygon key={points} points={points} fill={palette.stripe} opacity={opacity} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  pattern: { overflow: 'hidden', pointerEvents: 'none' },
});
