import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ClubSort } from '@/api/generated/api.schemas';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListScreen } from '@/components/ui/ListScreen';
import { TabStrip } from '@/components/ui/TabStrip';
import { NEARBY_RADIUS_METERS } from '@/constants/discover';
import { useSearchOrigin } from '@/context/location';
import { useClubListings } from '@/hooks/useClubListings';
import { createBoundsAround, formatBounds } from '@/utils/geometry';

import { ClubListingCard } from './ClubListingCard';
import { ClubListingSkeleton } from './ClubListingSkeleton';
import { DiscoverHeader } from './DiscoverHeader';
import { LocationBanner } from './LocationBanner';
import { SearchControls } from './SearchControls';
import { SortChip } from './SortChip';
import type { ClubSearch } from './useClubSearch';

/** In a shorter window, the full header pushes the empty state's action under the tab bar. */
const MIN_EMPTY_STATE_WINDOW_HEIGHT = 700;

interface ClubListViewProps {
  search: ClubSearch;
  sort: ClubSort;
  onSortChange: (sort: ClubSort) => void;
  onShowMap: () => void;
}

export function ClubListView({
  search,
  sort,
  onSortChange,
  onShowMap,
}: ClubListViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const origin = useSearchOrigin();
  // The cheapest club in another city is of no use, unless it teaches online.
  const isLimitedToNearby = sort === 'price' && search.filters.format !== 'online';
  const bbox = isLimitedToNearby
    ? formatBounds(createBoundsAround(origin, NEARBY_RADIUS_METERS))
    : undefined;
  const query = useClubListings(
    { ...search.params, sort, bbox },
    { keepsPreviousData: true, skipsPersistence: search.hasConditions },
  );
  const isHeaderCollapsed =
    height < MIN_EMPTY_STATE_WINDOW_HEIGHT && query.data?.items.length === 0;
  const emptyAction = search.hasConditions
    ? { label: t('discover.filters.clear'), onPress: search.clearSearch }
    : {
        label: t('discover.location.chooseCity'),
        onPress: () => navigation.navigate('CityPicker'),
      };

  return (
    <ListScreen
      header={
        <DiscoverHeader
          loadedClubs={query.data?.items ?? []}
          hasNextPage={query.hasNextPage}
          collapsed={isHeaderCollapsed}
        />
      }
      tabStrip={
        <TabStrip
          tabs={[
            { value: 'list', label: t('discover.list') },
            { value: 'map', label: t('discover.map') },
          ]}
          value="list"
          onChange={(view) => view === 'map' && onShowMap()}
        />
      }
      listHeader={
        <>
          <SearchControls
            search={search}
            leadingChip={<SortChip sort={sort} onChange={onSortChange} />}
          />
          <LocationBanner />
        </>
      }
      query={query}
      gap="md"
      skeleton={<ClubListingSkeleton rowCount={4} />}
      emptyState={
        <EmptyState
          icon="map-search-outline"
          title={t('discover.empty.title')}
          message={t(
            search.hasConditions ? 'discover.empty.filtered' : 'discover.empty.unfiltered',
          )}
          action={emptyAction}
        />
      }
      getItems={(page) => page.items}
      keyExtractor={(club) => club.id}
      renderItem={(club) => <ClubListingCard club={club} />}
    />
  );
}
