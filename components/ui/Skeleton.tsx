import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** One block of a loading placeholder. Compose blocks inside a `SkeletonGroup`. */
export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADIUS.chip,
}: SkeletonProps): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View
      style={{ width, height, borderRadius: radius, backgroundColor: colors.neutralContainer }}
    />
  );
}
