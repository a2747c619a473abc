import { ACTIVITY_NAMES } from '../../locales/activities.js';
import { discover } from '../../locales/discover.js';
import type { ClubRow } from '../../models/clubs.js';
import type { ClubFilters } from '../../schemas/discover.js';
import { extractSearchWords } from '../../utils/searchWords.js';

// Words and facets share one `tsvector`, so that one GIN index intersects any combination of them.
// A facet's prefix contains `=`, which no word does.

const FACET_PREFIXES = { category: '=c', activity: '=a', format: '=f', weekday: '=d' };
const NAMES_BY_ACTIVITY = new Map(
  Object.entries(ACTIVITY_NAMES).map(([activity, { en, uk }]) => [activity, `${en} ${uk}`]),
);

type SearchableClub = Pick<ClubRow, 'name' | 'categories' | 'activityAreas' | 'format'>;

function createFacetLexemes(
  facet: keyof typeof FACET_PREFIXES,
  values: (string | number)[] = [],
): string[] {
  return values.map((value) => FACET_PREFIXES[facet] + extractSearchWords(String(value)).join(''));
}

export function createClubLexemes({
  name,
  categories,
  activityAreas,
  format,
}: SearchableClub): string[] {
  const texts = [
    name,
    ...activityAreas.map((activity) => NAMES_BY_ACTIVITY.get(activity) ?? activity),
    ...categories.flatMap((category) => [
      discover.en.categories[category],
      discover.uk.categories[category],
    ]),
  ];
  return [
    ...extractSearchWords(texts.join(' ')),
    ...createFacetLexemes('category', categories),
    ...createFacetLexemes('activity', activityAreas),
    ...createFacetLexemes(
      'format',
      format === 'mixed' ? [format, 'group', 'individual'] : [format],
    ),
  ];
}

export function createWeekdayLexemes(weekdays: number[] | undefined): string[] {
  return createFacetLexemes('weekday', weekdays);
}

/** Returns a `tsquery` that requires every word and one value of each facet, or null for no condition. */
export function createListingTsquery(filters: ClubFilters): string | null {
  const wordTerms = extractSearchWords(filters.q ?? '').map((word) => `${word}:*`);
  const facetTerms = [
    createFacetLexemes('category', filters.categories),
    createFacetLexemes('activity', filters.activityAreas),
    createFacetLexemes('format', filters.format && [filters.format]),
    createWeekdayLexemes(filters.weekdays),
  ]
    .filter((lexemes) => lexemes.length > 0)
    .map((lexemes) => `(${lexemes.join(' | ')})`);
  return [...wordTerms, ...facetTerms].join(' & ') || null;
}
