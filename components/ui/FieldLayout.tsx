import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './Text';

export interface FieldLayoutProps {
  label?: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Places a label above a control, and its error or hint below. */
export function FieldLayout({
  label,
  hint,
  error,
  style,
  children,
}: FieldLayoutProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="captionBold">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
