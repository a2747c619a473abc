import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';

import { tsvector } from './tsvector.js';

export const placeTypeEnum = pgEnum('place_type', ['city', 'street']);

export const places = pgTable(
  'places',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    placeType: placeTypeEnum().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** A street has its city's population. */
    population: integer().notNull(),
    nameWordCount: integer().notNull(),
    /** True for the bundled, model-written streets. */
    isApproximate: boolean().notNull(),
    searchVector: tsvector().notNull(),
    /** The normalized name, then its aliases, separated by `|`. */
    searchNames: text().notNull(),
    /** The normalized name of the city, then its aliases, separated by `|`. */
    searchCityNames: text().notNull(),
    name: text().notNull(),
    nameEn: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    timeZone: text(),
  },
  (table) => [
    // Every search would read a GIN pending list in full.
    index('places_search_idx').using('gin', table.searchVector).with({ fastupdate: 'off' }),
    index('places_city_population_idx')
      .on(table.population)
      .where(sql`${table.placeType} = 'city'`),
  ],
);

/** The vocabulary of `places`. Two words are about one typo apart when they share a variant. */
export const placeWords = pgTable(
  'place_words',
  {
    word: text().primaryKey(),
    deletionVariants: text().array().notNull(),
  },
  (table) => [
    index('place_words_variants_idx')
      .using('gin', table.deletionVariants)
      .with({ fastupdate: 'off' }),
  ],
);

export type PlaceRow = typeof places.$inferSelect;
