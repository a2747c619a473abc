import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TONE_COLORS } from '@/constants/colors';
import { RADIUS, SHADOW, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SIDE_MARGIN = 10;
const ICON_SIZE = 24;
const NARROW_TAB_WIDTH = 72;

/** The `tabBar` of the bottom tab navigator. Reads the `title` and `tabBarIcon` options. */
export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const setTabBarHeight = use(BottomTabBarHeightCallbackContext);
  const isNarrow = (width - 2 * SIDE_MARGIN) / state.routes.length < NARROW_TAB_WIDTH;

  return (
    <View
      onLayout={({ nativeEvent }) => setTabBarHeight?.(nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SIDE_MARGIN) }]}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.background }]} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.divider }]}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const label = options?.title ?? route.name;
          const isFocused = index === state.index;
          const tone = isFocused ? 'primary' : 'secondary';

          function handlePress(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isFocused && !event.defaultPrevented)
              navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isFocused}
              onPress={handlePress}
              style={[styles.tab, isNarrow && styles.narrowTab]}
            >
              <View aria-hidden>
                {options?.tabBarIcon?.({
                  focused: isFocused,
                  color: colors[TONE_COLORS[tone]],
                  size: ICON_SIZE,
                })}
              </View>
              <Text
                variant="badge"
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls below the bar.
  backdrop: {
    position: 'absolute',
    top: RADIUS.sheet,
    bottom: 0,
    left: -SIDE_MARGIN,
    right: -SIDE_MARGIN,
  },
  bar: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.sheet,
  },
  // Sized by its label, so that the longest one is not truncated.
  narrowTab: { flexBasis: 'auto', flexShrink: 1 },
  label: { fontSize: 11 },
});
