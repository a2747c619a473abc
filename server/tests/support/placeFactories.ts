import { requestAnonymously, testServer } from './testServer.js';
import { importPlaces } from '../../src/services/places/placeImport.js';

export const KYIV = { city: 'Київ', region: 'Київ', lat: 50.45, lng: 30.52, population: 2_800_000 };
export const LVIV = {
  city: 'Львів',
  region: 'Львівська область',
  lat: 49.84,
  lng: 24.03,
  population: 700_000,
};

/** Imports one place, by default a street in Kyiv, for each item of `placeValues`. */
export function createPlaces(placeValues) {
  const defaults = { ...KYIV, placeType: 'street', nameEn: '', aliases: [], timeZone: null };
  return importPlaces(
    testServer.context.database,
    placeValues.map((values) => ({ ...defaults, ...values })),
  );
}

export async function fetchPlaces(query) {
  const response = await requestAnonymously().get('/places').query(query).expect(200);
  return response.body.items;
}
