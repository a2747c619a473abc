import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { TYPOGRAPHY } from '@/constants/theme';

import { Text } from './Text';

const MAX_LARGE_VALUE_LENGTH = 9;

interface FigureProps {
  label: string;
  value: string;
  tone?: Tone;
}

/** A label over a large amount. Place several in `<Inline wrap>`. */
export function Figure({ label, value, tone }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Text
        variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'headline' : 'title'}
        tone={tone}
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { minWidth: '48%' },
  value: { lineHeight: TYPOGRAPHY.title.lineHeight },
});
