import { beforeEach, expect, it } from 'vitest';

import { createPlaces, fetchPlaces, KYIV, LVIV } from '../support/placeFactories.js';

const NEAR_KYIV = { lat: KYIV.lat, lng: KYIV.lng };
const NEAR_LVIV = { lat: LVIV.lat, lng: LVIV.lng };

beforeEach(() =>
  createPlaces([
    { placeType: 'city', name: 'Київ', aliases: ['Киев'] },
    { placeType: 'city', name: 'Львів', ...LVIV },
    { name: 'вулиця Хрещатик' },
    { name: 'Солом’янська вулиця' },
    { name: 'вулиця Антоновича', aliases: ['вулиця Горького'] },
    { name: 'вулиця Івана Франка' },
    { name: 'вулиця Івана Франка', ...LVIV },
    { name: 'вулиця Шевченка', ...LVIV },
    { name: 'проспект Шевченка', ...LVIV },
    { name: 'Київська вулиця', ...LVIV },
    { name: 'Садова вулиця' },
    { name: '5-та Садова вулиця' },
  ]),
);

it.each([
  ['Київ Хрещатик', 'вулиця Хрещатик'],
  ['хрещ', 'вулиця Хрещатик'],
  ['01001, м. Київ, вул.Хрещатик, буд. 22, кв. 5', 'вулиця Хрещатик'],
  ['Khreschatyk street, Kiev', 'вулиця Хрещатик'],
  ['хрешатик', 'вулиця Хрещатик'],
  ['хреатик', 'вулиця Хрещатик'],
  ['хреащтик', 'вулиця Хрещатик'],
  ['хрещатник', 'вулиця Хрещатик'],
  ['солом’янська', 'Солом’янська вулиця'],
  ["солом'янська", 'Солом’янська вулиця'],
  ['соломʼянська', 'Солом’янська вулиця'],
  ['горького київ', 'вулиця Антоновича'],
  ['просп. Шевченка', 'проспект Шевченка'],
  ['вул. Т. Шевченка', 'вулиця Шевченка'],
  ['проспект Тараса Шевченка, Львів', 'проспект Шевченка'],
  ['садова 5', 'Садова вулиця'],
  ['5-та садова', '5-та Садова вулиця'],
  ['ль', 'Львів'],
])('for "%s" returns %s first', async (q, expectedName) => {
  const [place] = await fetchPlaces({ q });

  expect(place.name).toBe(expectedName);
});

it.each([
  ['the named city over the nearest', { q: 'франка львів', ...NEAR_KYIV }, 'Львів'],
  ['the named region over the nearest', { q: 'франка, Львівська обл.', ...NEAR_KYIV }, 'Львів'],
  ['the nearest city over the largest', { q: 'франка', ...NEAR_LVIV }, 'Львів'],
  ['the largest city without an origin', { q: 'франка' }, 'Київ'],
  ['a city over a nearby street that is named after it', { q: 'київ', ...NEAR_LVIV }, 'Київ'],
])('prefers %s', async (_description, query, expectedCity) => {
  const [place] = await fetchPlaces(query);

  expect(place.city).toBe(expectedCity);
});

it.each([
  ['Хрещатик 22, Київ', '22'],
  ['Хрещатик 22-Б', '22-Б'],
  ['кв. 3, Хрещатик 7/11', '7/11'],
  ['5-та Садова 12а', '12а'],
  ['5-та Садова', null],
])('reads the house number of "%s" as %s', async (q, expectedHouseNumber) => {
  const [place] = await fetchPlaces({ q });

  expect(place.houseNumber).toBe(expectedHouseNumber);
});

it.each([
  'вул. Садова 3, Львів',
  'вул. Степана Бандери 3, Львів',
  'Львів, вул. Героїв Небесної Сотні 3',
  'вул. Івана Мазепи 3, Львів',
])('returns the city as a partial match for the unlisted street of "%s"', async (q) => {
  const [place] = await fetchPlaces({ q, ...NEAR_KYIV });

  expect(place).toMatchObject({ placeType: 'city', name: 'Львів', isPartialMatch: true });
});

it('prefers the named city to a street of the same name in another city', async () => {
  await createPlaces([{ ...LVIV, placeType: 'city', name: 'Стрий', city: 'Стрий' }]);

  const [place] = await fetchPlaces({ q: 'вул. Івана Франка 3, Стрий', ...NEAR_KYIV });

  expect(place.name).toBe('Стрий');
});

it('does not take one word of a street name for a city of two words', async () => {
  await createPlaces([{ placeType: 'city', name: 'Нова Каховка', city: 'Нова Каховка' }]);

  const [place] = await fetchPlaces({ q: 'вул. Нова Дорога 3, Львів', ...NEAR_KYIV });

  expect(place.name).toBe('Львів');
});

it('does not return former names', async () => {
  expect(JSON.stringify(await fetchPlaces({ q: 'горького' }))).not.toMatch(/горького|horkoho/i);
});

it('returns only cities with placeType=city', async () => {
  expect(await fetchPlaces({ q: 'київ', placeType: 'city' })).toMatchObject([{ name: 'Київ' }]);
});

it('lists the largest cities without a query', async () => {
  expect(await fetchPlaces({})).toMatchObject([{ name: 'Київ' }, { name: 'Львів' }]);
});

it.each(['вул.', '22', "&|!():*'\\", 'ґґґжжж щщщююю', '北京'])(
  'returns no places for "%s"',
  async (q) => {
    expect(await fetchPlaces({ q })).toEqual([]);
  },
);
