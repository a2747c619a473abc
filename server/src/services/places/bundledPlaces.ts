import { readPlaceFile } from './placeFiles.js';
import { importPlaces } from './placeImport.js';
import type { Database } from '../../config/database.js';
import { places } from '../../models/places.js';

const DATA_DIRECTORY = new URL('../../../data/', import.meta.url);

/** Loads the bundled cities and streets, unless the database already has places. */
export async function loadBundledPlaces(database: Database): Promise<void> {
  const [storedPlace] = await database.select({ id: places.id }).from(places).limit(1);
  if (storedPlace) return;
  const cities = await readPlaceFile(new URL('ukraine-cities.csv', DATA_DIRECTORY));
  const streets = await readPlaceFile(new URL('approximate-streets.csv', DATA_DIRECTORY));
  await importPlaces(database, [
    ...cities,
    ...streets.map((street) => ({ ...street, isApproximate: true })),
  ]);
}
