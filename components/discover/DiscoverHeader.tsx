import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubListing } from '@/api/generated/api.schemas';
import { InboxButton } from '@/components/notifications/InboxButton';
import { Header } from '@/components/ui/Header';
import { NEARBY_RADIUS_METERS } from '@/constants/discover';
import { useSearchOrigin } from '@/context/location';
import { useCityName } from '@/hooks/useCityName';
import { containsPoint, createBoundsAround } from '@/utils/geometry';

interface DiscoverHeaderProps {
  loadedClubs: ClubListing[];
  hasNextPage: boolean;
  collapsed: boolean;
}

export function DiscoverHeader({
  loadedClubs,
  hasNextPage,
  collapsed,
}: DiscoverHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCityName = useCityName();
  const origin = useSearchOrigin();

  function formatSubtitle(): string {
    const location =
      'name' in origin
        ? t('discover.subtitle.nearCity', { city: getCityName(origin) })
        : t('discover.subtitle.nearYou');
    const nearbyBounds = createBoundsAround(origin, NEARBY_RADIUS_METERS);
    const count = loadedClubs.filter((club) => containsPoint(nearbyBounds, club)).length;
    if (count === 0) return t('discover.subtitle.unknownCount', { location });
    return hasNextPage && count === loadedClubs.length
      ? t('discover.subtitle.minimumCount', { total: count, location })
      : t('discover.subtitle.count', { count, location });
  }

  return (
    <Header
      title={t('discover.title')}
      subtitle={formatSubtitle()}
      onSubtitlePress={() => navigation.navigate('CityPicker')}
      watermarkText={t('discover.watermark')}
      collapsed={collapsed}
      actions={<InboxButton />}
    />
  );
}
