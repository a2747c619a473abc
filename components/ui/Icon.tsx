import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { useAppTheme } from '@/hooks/useAppTheme';

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  style?: StyleProp<TextStyle>;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 24, tone = 'default', style }: IconProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[TONE_COLORS[tone]]}
      style={style}
    />
  );
}
