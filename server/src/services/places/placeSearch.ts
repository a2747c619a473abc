import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';

import { type AddressTerms, parseAddress } from './addressTerms.js';
import { calculateDistanceKilometers } from './placeDistance.js';
import { createMatchTsquery, createRankingTsqueries } from './placeLexemes.js';
import { isFullyNamed, type MatchablePlace, matchPlace, PENALTIES } from './placeMatching.js';
import { type Corrections, findCorrections } from './spelling.js';
import type { AppContext } from '../../config/context.js';
import type { Database } from '../../config/database.js';
import { places } from '../../models/places.js';
import type { Place, PlaceList, PlaceQuery } from '../../schemas/places.js';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../utils/queries.js';

const { placeholder } = sql;

const MAX_RESULT_COUNT = 10;
const MAX_CANDIDATE_COUNT = 30;
/** A shorter prefix starts the names of tens of thousands of streets. */
const MIN_STREET_QUERY_LENGTH = 3;
const NO_CORRECTIONS: Corrections = new Map();

const PLACE_COLUMNS = {
  id: places.id,
  placeType: places.placeType,
  name: places.name,
  nameEn: places.nameEn,
  city: places.city,
  region: places.region,
  lat: places.lat,
  lng: places.lng,
};

const distanceKilometers = calculateDistanceKilometers(placeholder('lat'), placeholder('lng'));
const populationMagnitude = sql`log(${places.population}::float8 + 1)`;

/**
 * Grows with the distance, or falls with the population when the request has no origin. A large
 * city also ranks above nearby streets that are named after it.
 */
const locationPenalty = sql<number>`(coalesce(ln(1 + ${distanceKilometers} / 5), -0.15 * ${populationMagnitude})
  - case when ${places.placeType} = 'city' then 2.2 * greatest(${populationMagnitude} - 3.5, 0) else 0 end)`;

function addPenaltyOnMatch(tsqueryName: string, penalty: number): SQL {
  return sql`case when ${places.searchVector} @@ ${placeholder(tsqueryName)}::tsquery then ${penalty}::float8 else 0 end`;
}

/** Approximates `matchPlace`, to choose the candidates that it ranks. */
const estimatedMatchPenalty = sql`(${places.nameWordCount} * ${PENALTIES.omittedWord}::float8
  + ${addPenaltyOnMatch('cityTsquery', PENALTIES.namedCity)}
  + ${addPenaltyOnMatch('exactTsquery', -PENALTIES.prefix)}
  + ${addPenaltyOnMatch('numberTsquery', -PENALTIES.numberMismatch)}
  + ${addPenaltyOnMatch('streetTypeTsquery', -PENALTIES.streetTypeMismatch)})`;

const getCandidatesQuery = definePreparedQuery((database) =>
  database
    .select({
      ...PLACE_COLUMNS,
      searchNames: places.searchNames,
      searchCityNames: places.searchCityNames,
      locationPenalty,
    })
    .from(places)
    .where(
      and(
        sql`${places.searchVector} @@ ${placeholder('matchTsquery')}::tsquery`,
        sql`(${placeholder('placeType')}::place_type is null or ${places.placeType} = ${placeholder('placeType')})`,
      ),
    )
    .orderBy(sql`${locationPenalty} + ${estimatedMatchPenalty}`, desc(places.population))
    .limit(MAX_CANDIDATE_COUNT)
    .prepare(UNNAMED_STATEMENT),
);

async function listLargestCities(database: Database): Promise<Place[]> {
  const cities = await database
    .select(PLACE_COLUMNS)
    .from(places)
    .where(eq(places.placeType, 'city'))
    .orderBy(desc(places.population))
    .limit(MAX_RESULT_COUNT);
  return cities.map((city) => ({ ...city, houseNumber: null, isPartialMatch: false }));
}

/** Tries the words as typed, then with spelling corrections, then without any one of them. */
async function findPlaces(
  database: Database,
  address: AddressTerms,
  query: PlaceQuery,
): Promise<Place[]> {
  const { words } = address;
  const isShortQuery = words.join('').length < MIN_STREET_QUERY_LENGTH;
  const parameters = {
    ...createRankingTsqueries(address),
    lat: query.lat ?? null,
    lng: query.lng ?? null,
    placeType: query.placeType ?? (isShortQuery ? 'city' : null),
  };

  async function rankPlaces(
    wordSets: string[][],
    corrections: Corrections,
    placeType = parameters.placeType,
  ): Promise<(Place & MatchablePlace)[]> {
    const matchTsquery = wordSets
      .map((wordSet) => createMatchTsquery(wordSet, corrections))
      .join(' | ');
    const candidates = await getCandidatesQuery(database).execute({
      ...parameters,
      placeType,
      matchTsquery,
    });
    const matches = candidates.flatMap((place) => {
      const match = matchPlace(place, address, corrections);
      return match ? [{ place, match }] : [];
    });
    return sortBy(matches, [({ place, match }) => place.locationPenalty + match.penalty])
      .slice(0, MAX_RESULT_COUNT)
      .map(({ place, match }) => ({ ...place, ...match }));
  }

  const exactPlaces = await rankPlaces([words], NO_CORRECTIONS);
  if (exactPlaces.some((place) => !place.isPartialMatch)) return exactPlaces;

  const corrections = await findCorrections(database, words);
  const correctedPlaces = await rankPlaces([words], corrections);
  if (correctedPlaces.length > 0 || words.length === 1) return correctedPlaces;

  const partialPlaces = await rankPlaces(
    words.map((_word, index) => words.toSpliced(index, 1)),
    corrections,
  );
  if (words.length === 2 || query.placeType === 'street') return partialPlaces;

  // An unlisted street with a name of several words must still yield its city.
  const cities = await rankPlaces(
    words.map((word) => [word]),
    NO_CORRECTIONS,
    'city',
  );
  const namedPlaces = [...partialPlaces, ...cities].filter((place) => isFullyNamed(place, address));
  return uniqBy([...namedPlaces, ...partialPlaces], ({ id }) => id).slice(0, MAX_RESULT_COUNT);
}

export async function searchPlaces(
  { database }: Pick<AppContext, 'database'>,
  query: PlaceQuery,
): Promise<PlaceList> {
  if (!query.q && query.placeType !== 'street') return { items: await listLargestCities(database) };
  const address = parseAddress(query.q ?? '');
  return { items: address.words.length > 0 ? await findPlaces(database, address, query) : [] };
}
