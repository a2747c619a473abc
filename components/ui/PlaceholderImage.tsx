import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { PLACEHOLDER_PALETTES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { hashString } from '@/utils/text';

import { Icon } from './Icon';
import { StripePattern } from './StripePattern';

interface PlaceholderImageProps {
  icon: IconName;
  /** Selects the palette: equal seeds give equal colors. */
  seed: string;
  iconSize?: number;
  /** Sets the size and the corner radius. */
  style?: StyleProp<ViewStyle>;
}

export function PlaceholderImage({
  icon,
  seed,
  iconSize = 56,
  style,
}: PlaceholderImageProps): ReactElement {
  return (
    <View aria-hidden style={[styles.image, style]}>
      <StripePattern
        palette={PLACEHOLDER_PALETTES[hashString(seed) % PLACEHOLDER_PALETTES.length]}
      />
      <Icon name={icon} size={iconSize} tone="onDark" />
    </View>
  );
}

const styles = StyleSheet.create({
  image: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
