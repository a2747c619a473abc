import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingToken } from '@/constants/theme';

export interface StackProps extends ViewProps {
  gap?: SpacingToken | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays out children vertically. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
