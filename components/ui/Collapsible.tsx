import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ANIMATION_DURATION_MS = 180;

interface CollapsibleProps {
  collapsed: boolean;
  children: ReactNode;
}

/** Slides its children up and out of the layout. Reanimated skips the animation under reduced motion. */
export function Collapsible({ collapsed, children }: CollapsibleProps): ReactElement {
  const contentHeight = useSharedValue(0);
  const progress = useSharedValue(collapsed ? 1 : 0);
  const animatedStyle = useAnimatedStyle(() => ({
    marginTop: -contentHeight.get() * progress.get(),
    opacity: 1 - progress.get(),
  }));

  useEffect(() => {
    progress.set(withTiming(collapsed ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [collapsed, progress]);

  return (
    <View aria-hidden={collapsed} style={styles.container}>
      <Animated.View style={animatedStyle}>
        <View onLayout={({ nativeEvent }) => contentHeight.set(nativeEvent.layout.height)}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
