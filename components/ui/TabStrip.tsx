import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_WINDOW_WIDTH = 360;

interface TabStripProps<TValue extends string> {
  tabs: readonly { value: TValue; label: string }[];
  value: TValue;
  onChange: (value: NoInfer<TValue>) => void;
}

/** Fills the width, and scrolls when the labels do not fit. */
export function TabStrip<TValue extends string>({
  tabs,
  value,
  onChange,
}: TabStripProps<TValue>): ReactElement {
  const { colors } = useAppTheme();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const scrollViewRef = useRef<ScrollView>(null);
  const isSelectionInSecondHalf = tabs.findIndex((tab) => tab.value === value) >= tabs.length / 2;

  useEffect(() => {
    if (isSelectionInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isSelectionInSecondHalf]);

  return (
    <View style={{ backgroundColor: colors.darkSurface }}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View role="tablist" style={[styles.tabList, isNarrow && styles.narrowTabList]}>
          {tabs.map((tab) => {
            const isSelected = tab.value === value;
            return (
              <Touchable
                key={tab.value}
                role="tab"
                aria-label={tab.label}
                aria-selected={isSelected}
                onPress={() => onChange(tab.value)}
                style={styles.tab}
              >
                <Text
                  variant="label"
                  style={isNarrow && styles.narrowLabel}
                  tone={isSelected ? 'onDark' : 'onDarkSecondary'}
                >
                  {tab.label}
                </Text>
                {isSelected && (
                  <View style={[styles.indicator, { backgroundColor: colors.accent }]} />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: 10 },
  tab: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  narrowTabList: { paddingHorizontal: SPACING.xs },
  narrowLabel: { fontSize: 14 },
  indicator: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4 },
});
