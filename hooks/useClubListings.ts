import type { UseInfiniteQueryResult } from '@tanstack/react-query';

import type { ClubListingPage, ListClubsParams } from '@/api/generated/api.schemas';
import { getListClubsQueryKey, listClubs } from '@/api/generated/discover';
import { useLocationStore, useSearchOrigin } from '@/context/location';

import { usePagedQuery } from './usePagedQuery';

/** Loads clubs with their distances from the search origin. */
export function useClubListings(
  params: ListClubsParams,
  options: { keepsPreviousData?: boolean; skipsPersistence: boolean },
): UseInfiniteQueryResult<ClubListingPage> {
  const { lat, lng } = useSearchOrigin();
  const isOriginLoaded = useLocationStore((state) => state.isHydrated);
  const requestParams = { ...params, lat, lng };

  return usePagedQuery({
    queryKey: getListClubsQueryKey(requestParams),
    fetchPage: (cursor, signal) => listClubs({ ...requestParams, cursor }, undefined, signal),
    enabled: isOriginLoaded,
    ...options,
  }).query;
}
