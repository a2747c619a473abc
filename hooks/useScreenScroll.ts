import { use, useEffect } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ViewStyle } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/theme';
import { ScreenFrameContext } from '@/context/screenFrame';

import { useBottomInset } from './useBottomInset';

/**
 * Exceeds the height that the header loses. Collapsing enlarges the viewport and can reduce the
 * scroll offset by that height; with a smaller threshold the header would expand again at once.
 */
const HEADER_COLLAPSE_OFFSET = 150;

interface ScreenScrollProps {
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollEventThrottle: number;
  keyboardShouldPersistTaps: 'handled';
  contentContainerStyle: ViewStyle;
  tabIndex: 0;
}

/** Returns the props of a screen's main scroll view: padding, bottom inset and header collapse. */
export function useScreenScroll(): ScreenScrollProps {
  const { hasFooter, setIsScrolled } = use(ScreenFrameContext);
  const bottomInset = useBottomInset();

  // The scroll view that replaces this one starts at offset 0.
  useEffect(() => () => setIsScrolled?.(false), [setIsScrolled]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    // Excludes overscroll past the end on iOS.
    const offset = Math.min(contentOffset.y, contentSize.height - layoutMeasurement.height);
    if (offset > HEADER_COLLAPSE_OFFSET) setIsScrolled?.(true);
    else if (offset < 1) setIsScrolled?.(false);
  }

  return {
    onScroll: handleScroll,
    scrollEventThrottle: 16,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: SCREEN_PADDING,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.xl + (hasFooter ? 0 : bottomInset),
    },
  };
}
