import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import type { IconName } from '@/constants/icons';
import { OPACITY } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Row } from './Row';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    // The row extends the touch target; screen readers operate the switch itself.
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <Row
        title={label}
        subtitle={description}
        icon={icon}
        trailing={
          // Consumes the press, so that the row does not toggle the value a second time.
          <Pressable accessible={false} tabIndex={-1}>
            <Switch
              aria-label={label}
              value={value}
              onValueChange={onChange}
              disabled={disabled}
              color={colors.primary}
            />
          </Pressable>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
});
