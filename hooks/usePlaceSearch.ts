import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { PlaceList, PlaceType } from '@/api/generated/api.schemas';
import { useSearchPlaces } from '@/api/generated/places';
import { SEARCH_DEBOUNCE_MS } from '@/constants/discover';
import { useSearchOrigin } from '@/context/location';

/** Searches as the user types, and prefers places near the search origin. */
export function usePlaceSearch(text: string, placeType?: PlaceType): UseQueryResult<PlaceList> {
  const { lat, lng } = useSearchOrigin();
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return useSearchPlaces<PlaceList>(
    { q, placeType, lat, lng },
    { query: { placeholderData: keepPreviousData, meta: { skipsPersistence: true } } },
  );
}
