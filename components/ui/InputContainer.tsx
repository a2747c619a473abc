import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface InputContainerProps {
  isFocused?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The filled box of an input. Its border indicates focus and errors. */
export function InputContainer({
  isFocused,
  hasError,
  style,
  children,
}: InputContainerProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surfaceVariant, borderColor: colors.inputBorder },
        isFocused && { borderColor: colors.text },
        hasError && { borderColor: colors.error },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
