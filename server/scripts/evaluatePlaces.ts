// Measures how often address search has the intended street in its top three. The file must
// already be imported into DATABASE_URL. The method is described in docs/places.md.
import { parseArgs } from 'node:util';

import { groupBy } from 'es-toolkit';
import fc from 'fast-check';

import { createAddressQuery, typingStyleArbitrary } from './addressQueries.js';
import { connectDatabase } from '../src/config/database.js';
import { parseDatabaseUrl } from '../src/config/environment.js';
import { createLogger } from '../src/config/logger.js';
import { readPlaceFile } from '../src/services/places/placeFiles.js';
import { searchPlaces } from '../src/services/places/placeSearch.js';

const {
  values: options,
  positionals: [filePath],
} = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: '1' }, count: { type: 'string', default: '100' } },
});
if (!filePath) throw new Error('Usage: npm run places:evaluate -- FILE [--seed N] [--count N]');

const streets = (await readPlaceFile(filePath)).filter((place) => place.placeType === 'street');
const streetsWithAliases = streets.filter((street) => street.aliases.length > 0);
const cities = await readPlaceFile(new URL('../data/ukraine-cities.csv', import.meta.url));
const latinCityNames = new Map(cities.map((city) => [city.name, city.nameEn]));
const { database, pool } = connectDatabase(parseDatabaseUrl(process.env), createLogger('error'));

const samples = fc.sample(fc.tuple(fc.nat(), typingStyleArbitrary), {
  seed: Number(options.seed),
  numRuns: Number(options.count),
  unbiased: true,
});
const results = [];
for (const [randomIndex, style] of samples) {
  const candidates =
    style.spelling === 'alias' && streetsWithAliases.length > 0 ? streetsWithAliases : streets;
  const street = candidates[randomIndex % candidates.length];
  if (!street) throw new Error(`filePath=${filePath} has no streets`);
  const cityName = (style.spelling === 'latin' && latinCityNames.get(street.city)) || street.city;
  const q = createAddressQuery(street, cityName, style);

  const { items } = await searchPlaces({ database }, { q });
  const index = items.findIndex(
    ({ name, city, region }) =>
      name === street.name && city === street.city && region === street.region,
  );
  const isInTopThree = index >= 0 && index < 3;
  results.push({ spelling: style.spelling, isFirst: index === 0, isInTopThree });
  if (!isInTopThree) {
    console.log(
      `Missed "${q}": expected ${street.name}, ${street.city}; first was ${items[0]?.name}, ${items[0]?.city}`,
    );
  }
}
await pool.end();

console.table(
  Object.entries({ ...groupBy(results, (result) => result.spelling), all: results }).map(
    ([spelling, group]) => ({
      spelling,
      queryCount: group.length,
      firstCount: group.filter((result) => result.isFirst).length,
      topThreeCount: group.filter((result) => result.isInTopThree).length,
    }),
  ),
);
