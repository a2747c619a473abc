import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationStore } from '@/context/location';
import { useCityName } from '@/hooks/useCityName';

import { CompactBanner } from './CompactBanner';

/** Says why the device's position is unknown, and leads to the city picker. */
export function LocationBanner({ isOnMap = false }: { isOnMap?: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const status = useLocationStore((state) => state.status);
  const city = useLocationStore((state) => state.city);
  const isCityInHeader = city !== null && !isOnMap;
  if (status === null || status === 'located' || isCityInHeader) return null;

  const label = city ? getCityName(city) : t('discover.location.chooseCity');
  return (
    <CompactBanner
      floating={isOnMap}
      icon="map-marker-off-outline"
      message={t(`discover.location.${status}`)}
      action={{
        label,
        'aria-label': city ? t('discover.location.changeCity', { city: label }) : label,
        onPress: () => navigation.navigate('CityPicker'),
      }}
    />
  );
}
