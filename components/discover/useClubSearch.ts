import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { SEARCH_DEBOUNCE_MS } from '@/constants/discover';

import { type ClubFilters, type ClubSearchParams, countActiveFilters } from './clubFilters';

export interface ClubSearch {
  text: string;
  filters: ClubFilters;
  /** The filters with the debounced text. */
  params: ClubSearchParams;
  hasConditions: boolean;
  setText: (text: string) => void;
  changeFilters: (changes: ClubFilters) => void;
  clearSearch: () => void;
}

/** The search text and the filters that the list and the map share. */
export function useClubSearch(): ClubSearch {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<ClubFilters>({});
  const [debouncedText] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const { participantId, ...filterParams } = filters;
  // Clearing the text applies without the delay.
  const q = text && debouncedText ? debouncedText : undefined;

  return {
    text,
    filters,
    params: { ...filterParams, q },
    hasConditions: q !== undefined || countActiveFilters(filters) > 0,
    setText,
    changeFilters: (changes) =>
      setFilters((previousFilters) => ({ ...previousFilters, ...changes })),
    clearSearch: () => {
      setText('');
      setFilters({});
    },
  };
}
