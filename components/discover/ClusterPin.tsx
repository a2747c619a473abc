import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPin } from '@/components/map/MapPin';

import type { ClubCluster } from './clubClusters';

interface ClusterPinProps extends ClubCluster {
  isSelected: boolean;
  onPress: (cluster: ClubCluster) => void;
}

/** Memoized, so that a pan renders only the pins that it adds. */
export const ClusterPin = memo(function ClusterPin({
  isSelected,
  onPress,
  ...cluster
}: ClusterPinProps): ReactElement {
  const { t } = useTranslation();

  return (
    <MapPin
      lat={cluster.lat}
      lng={cluster.lng}
      icon={cluster.icon}
      clubCount={cluster.clubCount}
      label={cluster.name ?? t('discover.clubCount', { count: cluster.clubCount })}
      isSelected={isSelected}
      onPress={() => onPress(cluster)}
    />
  );
});
