import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';

import { FieldLayout, type FieldLayoutProps } from './FieldLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputContainer } from './InputContainer';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerInputProps extends Omit<FieldLayoutProps, 'children'> {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  disabled?: boolean;
}

/** A button that looks like an input and opens a picker, a sheet or a screen. */
export function PickerInput({
  valueText,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
  ...layoutProps
}: PickerInputProps): ReactElement {
  const { t } = useTranslation();
  const { label, error } = layoutProps;
  const isClearable = onClear !== undefined && Boolean(valueText) && !disabled;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldLayout {...layoutProps}>
      <InputContainer hasError={Boolean(error)}>
        <Touchable
          aria-label={valueText ? `${label}: ${valueText}` : label}
          disabled={disabled}
          onPress={handlePress}
          style={styles.button}
        >
          <Text tone={valueText ? 'default' : 'secondary'} numberOfLines={2} style={styles.value}>
            {valueText || placeholder}
          </Text>
          {!isClearable && <Icon name={icon} size={22} tone="secondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            tone="secondary"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputContainer>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  value: { flex: 1 },
});
