import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Stack } from './Stack';

const PULSE_DURATION_MS = 800;

/** Announces loading and pulses its children. Reanimated skips the pulse under reduced motion. */
export function SkeletonGroup({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={animatedStyle}
    >
      <Stack>{children}</Stack>
    </Animated.View>
  );
}
