import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { describe, expect, it } from 'vitest';

import { places } from '../../src/models/places.js';
import { loadBundledPlaces } from '../../src/services/places/bundledPlaces.js';
import { findTimeZone } from '../../src/services/places/nearestCity.js';
import { readPlaceFile } from '../../src/services/places/placeFiles.js';
import { importPlaces } from '../../src/services/places/placeImport.js';
import { createPlaces, fetchPlaces, LVIV } from '../support/placeFactories.js';
import { testServer } from '../support/testServer.js';

const CSV_TEXT = `place_type,name,name_en,aliases,city,region,lat,lng,population,time_zone
street,вулиця Хрещатик,vulytsia Khreshchatyk,,Київ,Київ,50.5,30.5,2800000,
`;

async function importFile(content) {
  const filePath = join(testServer.context.environment.UPLOAD_DIRECTORY, 'places');
  await writeFile(filePath, content);
  await importPlaces(testServer.context.database, await readPlaceFile(filePath));
}

describe('import', () => {
  it.each([
    ['a plain file', CSV_TEXT],
    ['a file with a byte order mark', `\uFEFF${CSV_TEXT}`],
    ['a gzipped file', gzipSync(CSV_TEXT)],
  ])('reads %s', async (_description, content) => {
    await importFile(content);

    expect(await fetchPlaces({ q: 'хрещатик' })).toMatchObject([
      { nameEn: 'vulytsia Khreshchatyk', lat: 50.5 },
    ]);
  });

  it('stores a row once when the file is imported twice', async () => {
    await importFile(CSV_TEXT);

    await importFile(CSV_TEXT);

    expect(await fetchPlaces({ q: 'хрещатик' })).toHaveLength(1);
  });

  it('replaces the approximate streets of the city', async () => {
    await createPlaces([{ name: 'вулиця Хрещатик', region: 'м. Київ', isApproximate: true }]);

    await importFile(CSV_TEXT);

    expect(await fetchPlaces({ q: 'хрещатик' })).toMatchObject([{ lat: 50.5 }]);
  });

  it('keeps the streets of cities that the file lacks', async () => {
    await createPlaces([{ name: 'площа Ринок', ...LVIV }]);

    await importFile(CSV_TEXT);

    expect(await fetchPlaces({ q: 'ринок' })).toHaveLength(1);
  });

  it('names the row and the column of an invalid value', async () => {
    await expect(importFile(`${CSV_TEXT}street,Нова,,,Київ,Київ,,30.5,0,\n`)).rejects.toThrow(
      /rowNumber=3.*lat/s,
    );
  });
});

describe('bundled places', () => {
  it('has Khreshchatyk first for each spelling', async () => {
    await loadBundledPlaces(testServer.context.database);

    for (const q of ['вул. Хрещатик 22, Київ', 'kyiv khreshchatyk', 'хрещатік київ']) {
      const [place] = await fetchPlaces({ q });
      expect(place).toMatchObject({ name: 'вулиця Хрещатик', city: 'Київ' });
    }
  });

  it('does not restore approximate streets after an import', async () => {
    const { database } = testServer.context;
    await loadBundledPlaces(database);
    await importFile(CSV_TEXT);
    const placeCount = await database.$count(places);

    await loadBundledPlaces(database);

    expect(await database.$count(places)).toBe(placeCount);
  });
});

describe('findTimeZone', () => {
  it('returns the zone of the nearest city', async () => {
    await createPlaces([
      { placeType: 'city', name: 'Львів', ...LVIV, timeZone: 'Europe/Kyiv' },
      {
        placeType: 'city',
        name: 'Kraków',
        city: 'Kraków',
        lat: 50.06,
        lng: 19.94,
        timeZone: 'Europe/Warsaw',
      },
    ]);

    expect(await findTimeZone(testServer.context, { lat: 50, lng: 20.5 })).toBe('Europe/Warsaw');
  });

  it('returns Europe/Kyiv without any city', async () => {
    expect(await findTimeZone(testServer.context, { lat: 50, lng: 20.5 })).toBe('Europe/Kyiv');
  });
});
