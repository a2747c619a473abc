import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/theme';

import { Inline } from './Inline';
import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string | number | ReactElement;
  tone?: Tone;
}

export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <Inline gap="md" align="flex-start" style={styles.row}>
      <Text tone="secondary" style={styles.label}>
        {label}
      </Text>
      <Inline fill justify="flex-end">
        {typeof value === 'object' ? (
          value
        ) : (
          <Text variant="bodyBold" tone={tone} align="right" style={styles.value}>
            {value}
          </Text>
        )}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.xxs },
  label: { maxWidth: '50%' },
  value: { flex: 1, minWidth: 0 },
});
