import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/theme';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const MIN_TILE_WIDTH = 150;

interface MenuTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Place tiles in `<Inline wrap align="stretch">`: two columns, or one where labels would not fit. */
export function MenuTile({ icon, label, onPress }: MenuTileProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      variant="filled"
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * Math.max(fontScale, 1) }]}
    >
      <Icon name={icon} tone="primary" />
      <Text variant="bodyBold" style={styles.label}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  label: { flex: 1 },
});
