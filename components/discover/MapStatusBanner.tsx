import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { QueryBanner } from '@/components/ui/QueryBanner';
import { type QueryResult, useQueryState } from '@/hooks/useQueryState';

import { CompactBanner } from './CompactBanner';
import type { ClubSearch } from './useClubSearch';

interface MapStatusBannerProps {
  query: QueryResult<unknown>;
  search: ClubSearch;
  hasVisibleClubs: boolean;
  onZoomOut: () => void;
}

/** The loading, error, offline and empty states of the map's pins. */
export function MapStatusBanner({
  query,
  search,
  hasVisibleClubs,
  onZoomOut,
}: MapStatusBannerProps): ReactElement {
  const { t } = useTranslation();
  const { status } = useQueryState(query);

  if (status === 'error') {
    const action = { label: t('common.retry'), onPress: () => void query.refetch() };
    return (
      <CompactBanner
        floating
        icon="cloud-off-outline"
        message={t('discover.mapError')}
        action={action}
      />
    );
  }
  if (hasVisibleClubs) return <QueryBanner query={query} />;
  if (status === 'loading' || query.isPlaceholderData)
    return <ActivityIndicator aria-label={t('common.loading')} />;

  return (
    <CompactBanner
      floating
      icon="map-search-outline"
      message={t(search.hasConditions ? 'discover.empty.title' : 'discover.empty.area')}
      action={
        search.hasConditions
          ? { label: t('discover.filters.clear'), onPress: search.clearSearch }
          : { label: t('discover.empty.zoomOut'), onPress: onZoomOut }
      }
    />
  );
}
