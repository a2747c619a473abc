import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hidden from screen readers, which use the sheet's close button. */
export function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
});
