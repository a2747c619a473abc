import { type ReactElement, useState } from 'react';

import type { ClubSort } from '@/api/generated/api.schemas';
import { ClubListView } from '@/components/discover/ClubListView';
import { ClubMapView } from '@/components/discover/ClubMapView';
import { useClubSearch } from '@/components/discover/useClubSearch';
import { useLocationRefresh } from '@/hooks/useLocationRefresh';

export function DiscoverScreen(): ReactElement {
  const search = useClubSearch();
  const [sort, setSort] = useState<ClubSort>('distance');
  const [isMapVisible, setIsMapVisible] = useState(false);
  useLocationRefresh();

  return isMapVisible ? (
    <ClubMapView search={search} onShowList={() => setIsMapVisible(false)} />
  ) : (
    <ClubListView
      search={search}
      sort={sort}
      onSortChange={setSort}
      onShowMap={() => setIsMapVisible(true)}
    />
  );
}
