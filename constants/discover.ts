export const SEARCH_DEBOUNCE_MS = 250;
export const MAX_PLACE_QUERY_LENGTH = 200;

/** What the header counts as nearby, and the area of the price sort. */
export const NEARBY_RADIUS_METERS = 25_000;
