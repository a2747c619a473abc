import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/theme';

interface ChipRowProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Wraps onto several lines. By default the row scrolls and extends over the screen padding. */
  wrap?: boolean;
  children: ReactNode;
}

export function ChipRow({ wrap = false, ...viewProps }: ChipRowProps): ReactElement {
  if (wrap) return <View style={[styles.row, styles.wrap]} {...viewProps} />;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View style={[styles.row, styles.scrollContent]} {...viewProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrap: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollContent: { paddingHorizontal: SCREEN_PADDING },
});
