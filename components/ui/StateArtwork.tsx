import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

import { Icon } from './Icon';
import { Stack } from './Stack';

const WIDTH = 200;
const HEIGHT = 132;

interface StateArtworkProps {
  icon: IconName;
  compact?: boolean;
}

/** An icon on the brand hexagon, over diagonal stripes. */
export function StateArtwork({ icon, compact = false }: StateArtworkProps): ReactElement {
  const { colors } = useAppTheme();
  const scale = compact ? 0.6 : 1;

  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon points="0,104 128,0 160,10" fill={colors.primaryContainer} />
        <Polygon points="62,132 186,56 196,82" fill={colors.primaryContainer} />
        <Polygon points="8,130 178,10 198,38" fill={colors.accent} />
        <Polygon points="100,14 145,40 145,92 100,118 55,92 55,40" fill={colors.inverseSurface} />
      </Svg>
      <Stack align="center" justify="center" style={StyleSheet.absoluteFill}>
        <Icon name={icon} size={48 * scale} tone="inverse" />
      </Stack>
    </View>
  );
}
