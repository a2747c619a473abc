import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

interface InlineProps extends StackProps {
  wrap?: boolean;
}

/** Lays out children horizontally. */
export function Inline({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: InlineProps): ReactElement {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
