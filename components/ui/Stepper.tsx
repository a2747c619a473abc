import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Inline } from './Inline';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue,
}: StepperProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Inline role="group" aria-label={label}>
      <Text variant="bodyBold" style={styles.label}>
        {label}
      </Text>
      <IconButton
        variant="filled"
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(Math.max(value - step, min))}
      />
      <Text aria-live="polite" variant="section" align="center" style={styles.value}>
        {formatValue ? formatValue(value) : value}
      </Text>
      <IconButton
        variant="filled"
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(Math.min(value + step, max))}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { minWidth: MIN_TOUCH_TARGET },
});
