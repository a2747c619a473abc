import type { ListClubsParams } from '@/api/generated/api.schemas';

/** The request parameters that the list, the map and the preview share. */
export type ClubSearchParams = Omit<ListClubsParams, 'bbox' | 'lat' | 'lng' | 'sort' | 'cursor'>;

export interface ClubFilters extends Omit<ClubSearchParams, 'q'> {
  /** The participant whose age is in `age`, if it was chosen that way. */
  participantId?: string;
}

export interface FilterControlProps {
  filters: ClubFilters;
  /** Merges `changes` into the filters; an undefined value removes a filter. */
  onChange: (changes: ClubFilters) => void;
}

export const NO_PRICE_FILTER: ClubFilters = {
  priceUnit: undefined,
  minPriceMinor: undefined,
  maxPriceMinor: undefined,
};

export function countActiveFilters({
  age,
  categories,
  activityAreas,
  format,
  weekdays,
  priceUnit,
}: ClubFilters): number {
  return [age, categories, activityAreas, format, weekdays, priceUnit].filter(
    (value) => value !== undefined,
  ).length;
}

/** Adds or removes `value`. Returns undefined instead of an empty list. */
export function toggleFilterValue<Value>(values: Value[] = [], value: Value): Value[] | undefined {
  const newValues = values.includes(value)
    ? values.filter((item) => item !== value)
    : [...values, value].sort();
  return newValues.length > 0 ? newValues : undefined;
}
