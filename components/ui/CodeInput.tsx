import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput as NativeTextInput, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

import { FieldLayout } from './FieldLayout';
import { Inline } from './Inline';
import { InputContainer } from './InputContainer';
import { Text } from './Text';

const CODE_LENGTH = 6;

interface CodeInputProps {
  label: string;
  value: string;
  onChangeText: (code: string) => void;
  /** Called after `onChangeText` when the last digit is entered. */
  onComplete?: (code: string) => void;
  error?: string;
  autoFocus?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** Six boxes under one invisible input, so that paste and one-time-code autofill work. */
export function CodeInput({
  label,
  value,
  onChangeText,
  onComplete,
  error,
  autoFocus,
  ref,
}: CodeInputProps): ReactElement {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  function handleChangeText(text: string): void {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === CODE_LENGTH) onComplete?.(code);
  }

  return (
    <FieldLayout label={label} error={error}>
      <View>
        <Inline aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <InputContainer
              key={index}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
              style={styles.box}
            >
              <Text variant="headline">{value[index]}</Text>
            </InputContainer>
          ))}
        </Inline>
        <NativeTextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        />
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: 58, justifyContent: 'center' },
  // iOS does not deliver touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
