import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

interface StatTileProps {
  icon: IconName;
  value: string | number;
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

/** Place tiles in `<Inline wrap align="stretch">`: a long value moves its tile to the next line. */
export function StatTile({ icon, value, label, tone, onPress }: StatTileProps): ReactElement {
  return (
    <Card variant="filled" aria-label={`${label}: ${value}`} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={20} tone="secondary" />
      <Text variant="headline" tone={tone} numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '24%', gap: 0, paddingVertical: 10, borderRadius: RADIUS.control },
});
