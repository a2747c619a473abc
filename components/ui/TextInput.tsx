import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type ViewStyle,
} from 'react-native';

import { FONT_FAMILY } from '@/constants/fonts';
import type { IconName } from '@/constants/icons';
import { SHADOW, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { FieldLayout } from './FieldLayout';
import { Icon } from './Icon';
import { InputContainer } from './InputContainer';
import { Text } from './Text';

export interface TextInputProps extends Omit<NativeTextInputProps, 'style' | 'editable'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** A unit after the value. */
  suffix?: string;
  /** A control after the value. */
  trailing?: ReactNode;
  /** Raises the input over a map or a photo. */
  floating?: boolean;
  /** Makes a `multiline` input twice as high, for a document. */
  expanded?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({
  label,
  hideLabel,
  hint,
  error,
  icon,
  suffix,
  trailing,
  floating,
  expanded,
  disabled = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldLayout label={hideLabel ? undefined : label} hint={hint} error={error} style={style}>
      <InputContainer
        isFocused={isFocused}
        hasError={Boolean(error)}
        style={floating && [styles.floating, { backgroundColor: colors.surface }]}
      >
        {icon && <Icon name={icon} size={22} tone="secondary" style={styles.icon} />}
        <NativeTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.primaryText}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            expanded && styles.expanded,
            { color: disabled ? colors.secondaryText : colors.text },
          ]}
          {...inputProps}
        />
        {suffix ? (
          <Text tone="secondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </InputContainer>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILY.body,
    fontSize: TYPOGRAPHY.body.fontSize,
    // `InputContainer` draws the focus outline.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 200, paddingTop: SPACING.md, textAlignVertical: 'top' },
  expanded: { minHeight: 224, maxHeight: 224 },
  floating: { boxShadow: SHADOW.floating },
  icon: { marginLeft: SPACING.md },
  suffix: { marginRight: SPACING.md },
});
