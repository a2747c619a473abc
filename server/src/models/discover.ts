import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  point,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { tsvector } from './tsvector.js';

/** Derived by `refreshClubListings`: one row for each current group of a club that Discover shows. */
export const clubListings = pgTable(
  'club_listings',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    mercatorPoint: point({ mode: 'xy' }).notNull(),
    /** The price and its unit as one sortable number: see `encodePriceKey`. */
    priceKey: doublePrecision().notNull(),
    /** The group's index among its club's groups in `priceKey` order. */
    priceRank: smallint().notNull(),
    ageMin: smallint().notNull(),
    ageMax: smallint().notNull(),
    clubAgeMin: smallint().notNull(),
    clubAgeMax: smallint().notNull(),
    /** The club's words, and a lexeme for each category, activity, format and weekday. */
    searchVector: tsvector().notNull(),
    coverPhotoId: uuid(),
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.priceRank] }),
    index('club_listings_distance_idx')
      .using('gist', table.mercatorPoint)
      .where(sql`${table.priceRank} = 0`),
    index('club_listings_price_idx').on(table.priceKey, table.clubId),
    index('club_listings_box_idx').on(table.lat, table.lng),
    index('club_listings_age_idx').on(table.ageMin, table.ageMax),
    index('club_listings_search_idx').using('gin', table.searchVector).with({ fastupdate: 'off' }),
  ],
);

/** Derived from `clubListings`: the clubs in each non-empty cell of a fixed grid. */
export const clubGridCells = pgTable(
  'club_grid_cells',
  {
    south: doublePrecision().notNull(),
    west: doublePrecision().notNull(),
    latSum: doublePrecision().notNull(),
    lngSum: doublePrecision().notNull(),
    clubCount: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.south, table.west] })],
);
