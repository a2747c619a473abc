import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';

const STROKE_WIDTH = 5;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  label: string;
  /** The text in the center. Defaults to the percentage. */
  valueText?: string;
  size?: number;
  isOnDark?: boolean;
}

export function ProgressRing({
  progress,
  label,
  valueText,
  size = 56,
  isOnDark = false,
}: ProgressRingProps): ReactElement {
  const { colors } = useAppTheme();
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.ring]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={isOnDark ? colors.darkSurfaceTrack : colors.divider} />
          <Circle
            {...circleProps}
            stroke={colors.accent}
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - percentage / 100)}
          />
        </Svg>
      </View>
      <Text
        variant="label"
        tone={isOnDark ? 'onDark' : 'default'}
        allowFontScaling={false}
        style={{ fontSize: size * 0.28, lineHeight: size * 0.4 }}
      >
        {valueText ?? `${percentage}%`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { transform: [{ rotate: '-90deg' }] },
});
