import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

import { Inline } from './Inline';

const MAX_SEGMENT_COUNT = 16;

interface SegmentedBarProps {
  filledCount: number;
  totalCount: number;
  isOnDark?: boolean;
}

/** Decorative: adjacent text must state the numbers. Scales down to `MAX_SEGMENT_COUNT` segments. */
export function SegmentedBar({
  filledCount,
  totalCount,
  isOnDark = false,
}: SegmentedBarProps): ReactElement {
  const { colors } = useAppTheme();
  const segmentCount = Math.min(totalCount, MAX_SEGMENT_COUNT);
  const filledSegmentCount = Math.ceil((filledCount * segmentCount) / totalCount);
  const trackColor = isOnDark ? colors.darkSurfaceTrack : colors.divider;

  return (
    <Inline aria-hidden gap="xs">
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={styles.segment}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${80 / segmentCount} 1`}
            preserveAspectRatio="none"
          >
            <Path
              d={`M1 0H${80 / segmentCount}l-1 1H0z`}
              fill={index < filledSegmentCount ? colors.accent : trackColor}
            />
          </Svg>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 8, marginHorizontal: -1 },
});
