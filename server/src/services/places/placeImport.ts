import { and, eq, sql } from 'drizzle-orm';
import { chunk, sortBy, uniqBy } from 'es-toolkit';

import { formatSearchNames, parseSearchNames } from './addressTerms.js';
import type { PlaceRecord } from './placeFiles.js';
import { createPlaceVector } from './placeLexemes.js';
import { addToVocabulary } from './spelling.js';
import type { Database } from '../../config/database.js';
import { places, placeWords } from '../../models/places.js';
import { insertRowsInBulk } from '../../utils/bulkInsert.js';

const INSERT_BATCH_SIZE = 10_000;

type ImportedPlace = PlaceRecord & { isApproximate?: boolean };
type PlaceValues = typeof places.$inferInsert;

function getCityKey({ city, region }: Pick<PlaceRecord, 'city' | 'region'>): string {
  return `${city}|${region}`;
}

async function deleteReplacedPlaces(database: Database, records: PlaceRecord[]): Promise<void> {
  const scopes = uniqBy(records, (record) => record.placeType + getCityKey(record)).map(
    ({ placeType, city, region }) => ({ type: placeType, city, region }),
  );
  const scopeTable = sql`json_to_recordset(${JSON.stringify(scopes)}) as scopes (type place_type, city text, region text)`;
  await database
    .delete(places)
    .where(
      sql`(${places.placeType}, ${places.city}, ${places.region}) in (select * from ${scopeTable})`,
    );
  // A file may spell a region differently from the bundled data.
  await database
    .delete(places)
    .where(
      and(
        eq(places.isApproximate, true),
        sql`(${places.placeType}, ${places.city}) in (select type, city from ${scopeTable})`,
      ),
    );
}

/** Returns the search names of the stored and the imported cities, by city key. */
async function loadCityNames(
  database: Database,
  records: PlaceRecord[],
): Promise<Map<string, string>> {
  const storedCities = await database
    .select({ city: places.city, region: places.region, searchNames: places.searchNames })
    .from(places)
    .where(eq(places.placeType, 'city'));
  const importedCities = records
    .filter((record) => record.placeType === 'city')
    .map(({ city, region, name, aliases }) => ({
      city,
      region,
      searchNames: formatSearchNames([name, ...aliases]),
    }));
  return new Map(
    [...storedCities, ...importedCities].map((city) => [getCityKey(city), city.searchNames]),
  );
}

function createPlaceValues(
  { aliases, isApproximate = false, ...fields }: ImportedPlace,
  cityNamesByKey: Map<string, string>,
): PlaceValues {
  const searchNames = formatSearchNames([fields.name, ...aliases]);
  const searchCityNames =
    cityNamesByKey.get(getCityKey(fields)) ?? formatSearchNames([fields.city]);
  const names = parseSearchNames(searchNames);
  return {
    ...fields,
    isApproximate,
    searchNames,
    searchCityNames,
    searchVector: createPlaceVector(names, parseSearchNames(searchCityNames)),
    nameWordCount: Math.min(...names.map(({ words, numbers }) => words.length + numbers.length)),
  };
}

/**
 * Stores `records` in one transaction. They replace the stored places of the same type, city and
 * region, so a repeated import changes nothing and files of different regions add up.
 */
export async function importPlaces(
  database: Database,
  records: ImportedPlace[],
  reportProgress?: (importedCount: number) => void,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // Blocks a parallel import, but no search.
    await transaction.execute(sql`lock table ${places} in exclusive mode`);
    await deleteReplacedPlaces(transaction, records);
    const cityNamesByKey = await loadCityNames(transaction, records);
    const vocabulary = new Set<string>();
    let importedCount = 0;

    // In name order, the thousands of streets that share a name occupy few table pages.
    for (const batch of chunk(sortBy(records, ['name']), INSERT_BATCH_SIZE)) {
      const rows = batch.map((record) => createPlaceValues(record, cityNamesByKey));
      await insertRowsInBulk(transaction, places, rows);
      const names = rows.flatMap((row) =>
        parseSearchNames(`${row.searchNames}|${row.searchCityNames}`),
      );
      for (const word of names.flatMap(({ words }) => words)) vocabulary.add(word);
      importedCount += rows.length;
      reportProgress?.(importedCount);
    }
    await addToVocabulary(transaction, [...vocabulary]);
  });
}

/** Updates the planner's statistics at once, rather than at the next autovacuum run. */
export async function analyzePlaces(database: Database): Promise<void> {
  await database.execute(sql`vacuum analyze ${places}, ${placeWords}`);
}
