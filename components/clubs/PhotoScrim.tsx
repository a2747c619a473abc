import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

interface PhotoScrimProps {
  /** Evenly spaced gradient stops from top to bottom. */
  opacities: number[];
}

/** Fills its parent with a dark gradient that keeps light text legible over a photo. */
export function PhotoScrim({ opacities }: PhotoScrimProps): ReactElement {
  const { colors } = useAppTheme();
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {opacities.map((opacity, index) => (
              <Stop
                key={index}
                offset={index / (opacities.length - 1)}
                stopColor={colors.darkSurface}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
