import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Stack } from '@/components/ui/Stack';
import { RADIUS, SCREEN_PADDING, SHADOW, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useBottomInset } from '@/hooks/useBottomInset';

const MAX_HEIGHT_RATIO = 0.62;

/** Unlike `Sheet` it is not modal: the map and the tab bar stay usable. */
export function PreviewSheet({
  onDismiss,
  children,
}: PropsWithChildren<{ onDismiss: () => void }>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const bottomInset = useBottomInset();

  return (
    <BottomSheet
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onClose={onDismiss}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // The library's background and handle have untranslated accessibility labels.
      backgroundComponent={null}
      handleComponent={null}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView>
        <Stack
          role="dialog"
          aria-label={t('discover.preview.title')}
          onAccessibilityEscape={onDismiss}
          style={[styles.content, { paddingBottom: bottomInset + SPACING.lg }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          {children}
        </Stack>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  handle: { alignSelf: 'center', width: 48, height: 4, borderRadius: RADIUS.full },
  content: { paddingTop: SPACING.sm, paddingHorizontal: SCREEN_PADDING },
});
