import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { SheetBackdrop } from './SheetBackdrop';
import { SheetContainer } from './SheetContainer';
import { SheetContent, type SheetContentProps } from './SheetContent';

export interface SheetModalProps extends SheetContentProps {
  /** Set to false when the content handles vertical drags, as a picker wheel does. */
  draggable?: boolean;
}

/** Presented while mounted. On unmount the library animates it closed with its last content. */
export function SheetModal({ draggable = true, ...contentProps }: SheetModalProps): ReactElement {
  const { onDismiss } = contentProps;
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const handleBackPress = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The newest listener takes precedence, so subscribing again would outrank a dialog above the sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  // The sheet renders above the navigator and would otherwise cover the next screen.
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  function handleDismiss(): void {
    // The library also reports the closing animation that follows an unmount; by then the parent
    // may have opened another sheet with the same state.
    if (modalRef.current) onDismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      topInset={insets.top + SPACING.xl}
      enableContentPanningGesture={draggable}
      enableOverDrag={false}
      // Leaves horizontal drags to sliders and chip rows.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      // By default the sheet is a single accessibility element, which hides its children.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      {/* The portal host is outside the navigation container. */}
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetContent {...contentProps} />
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}
