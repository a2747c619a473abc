import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Stack } from './Stack';
import { Text } from './Text';

export interface SheetContentProps {
  title: string;
  onDismiss: () => void;
  /** Pinned under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A dynamically sized sheet takes the height of its scroll content. The title and the footer
 * therefore overlay the scroll view, and spacers add their heights to the content.
 */
export function SheetContent({
  title,
  onDismiss,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(64);
  const [footerHeight, setFooterHeight] = useState(0);
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.divider };

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={[styles.container, surfaceStyle]}
    >
      <View
        onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
        style={[styles.overlay, styles.header, surfaceStyle]}
      >
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <Inline>
          <Text role="heading" variant="section" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" tone="secondary" label={t('common.close')} onPress={onDismiss} />
        </Inline>
      </View>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
        <View style={{ height: headerHeight }} />
        <Stack style={styles.content}>{children}</Stack>
        <View style={{ height: footer ? footerHeight : insets.bottom }} />
      </BottomSheetScrollView>
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[
            styles.overlay,
            styles.footer,
            surfaceStyle,
            { paddingBottom: insets.bottom + SPACING.md },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  overlay: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  header: {
    top: 0,
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 10,
  },
  handle: { alignSelf: 'center', width: 48, height: 4, borderRadius: RADIUS.full },
  title: { flex: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xl },
  footer: {
    bottom: 0,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
