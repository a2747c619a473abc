import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle } from 'react-native-svg';

import { useAdapters } from '@/context/adapters';
import { useLocationStore } from '@/context/location';
import { useAppTheme } from '@/hooks/useAppTheme';

const MARKER_SIZE = 32;

export function DevicePositionMarker(): ReactElement | null {
  const { t } = useTranslation();
  const { MapMarker } = useAdapters();
  const { colors } = useAppTheme();
  const devicePosition = useLocationStore((state) => state.devicePosition);
  if (!devicePosition) return null;

  return (
    <MapMarker {...devicePosition} size={MARKER_SIZE} label={t('discover.location.devicePosition')}>
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-16 -16 32 32">
        <Circle r={16} fill={colors.accent} opacity={0.22} />
        <Circle r={7} fill={colors.accent} stroke={colors.onPrimary} strokeWidth={2.5} />
      </Svg>
    </MapMarker>
  );
}
