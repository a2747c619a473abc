import type { ReactElement, ReactNode } from 'react';
import {
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { OPACITY } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface TouchableProps extends Pick<
  PressableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-selected' | 'testID' | 'onLayout'
> {
  /** Without it the component is a plain view. */
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface with pressed feedback. Its accessible name is its text, or `aria-label`. */
export function Touchable({
  onPress,
  disabled = false,
  role = 'button',
  style,
  children,
  ...otherProps
}: TouchableProps): ReactElement {
  const { colors } = useAppTheme();

  if (!onPress) {
    return (
      <View testID={otherProps.testID} style={style}>
        {children}
      </View>
    );
  }

  return (
    <TouchableRipple
      borderless
      role={role}
      aria-disabled={disabled}
      disabled={disabled}
      rippleColor={colors.ripple}
      underlayColor={colors.ripple}
      onPress={() => onPress()}
      style={[style, disabled && styles.disabled]}
      {...otherProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
});
