import { and, eq, lt, notExists, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { matchesFilters, matchesGroupFilters } from './listingFilters.js';
import type { Database } from '../../config/database.js';
import { type ClubRow, clubs } from '../../models/clubs.js';
import { clubListings } from '../../models/discover.js';
import type { ClubSort, SearchStrategy } from '../../schemas/discover.js';
import type { GeoPoint } from '../../utils/geometry.js';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../utils/queries.js';

// A page is read with one of two strategies, because the planner cannot estimate correlated filters
// and a wrong estimate costs a scan of the whole table:
// - `ordered` reads the sort's index from the cursor on and stops after MAX_SCANNED_ROW_COUNT rows.
//   It fills a page when matches are frequent.
// - `filtered` finds every match through the filters' indexes and sorts them. It is always
//   complete, and fast when matches are rare.

const { placeholder } = sql;

export const CLUB_PAGE_SIZE = 24;
const MAX_SCANNED_ROW_COUNT = 2_000;

export interface ListingPageRow
  extends
    GeoPoint,
    Pick<ClubRow, 'id' | 'name' | 'categories' | 'activityAreas' | 'format' | 'currency'> {
  ageMin: number;
  ageMax: number;
  coverPhotoId: string | null;
  priceKey: number;
  sortKey: number;
}

interface PageQuery {
  execute(parameters: Record<string, unknown>): Promise<ListingPageRow[]>;
}

const SORT_KEYS = {
  distance: sql<number>`(${clubListings.mercatorPoint} <-> point(${placeholder('x')}, ${placeholder('y')}))`,
  price: sql<number>`${clubListings.priceKey}`,
};

/** A GiST index cannot break ties by id; `with ties` passes all of them to the outer sort. */
function createIndexOrder(sort: ClubSort): SQL {
  const columns = sort === 'distance' ? sql`sort_key` : sql`sort_key, ${clubListings.clubId}`;
  return sql`${columns} fetch first ${sql.raw(String(MAX_SCANNED_ROW_COUNT))} rows with ties`;
}

function buildPageQuery(database: Database, sort: ClubSort, strategy: SearchStrategy): PageQuery {
  const isOrdered = strategy === 'ordered';
  // Adding zero hides the sort's index from the planner.
  const sortKey = isOrdered ? SORT_KEYS[sort] : sql<number>`${SORT_KEYS[sort]} + 0`;
  const isAfterCursor = sql`(${sortKey}, ${clubListings.clubId}) > (${placeholder('sortKey')}, ${placeholder('clubId')})`;

  const candidates = database
    .select({
      clubId: clubListings.clubId,
      lat: clubListings.lat,
      lng: clubListings.lng,
      ageMin: clubListings.clubAgeMin,
      ageMax: clubListings.clubAgeMax,
      coverPhotoId: clubListings.coverPhotoId,
      priceKey: clubListings.priceKey,
      priceRank: clubListings.priceRank,
      sortKey: sortKey.as('sort_key'),
      isMatch: (isOrdered ? matchesFilters : sql`true`).as('is_match'),
    })
    .from(clubListings)
    .where(isOrdered ? isAfterCursor : and(isAfterCursor, matchesFilters))
    .orderBy(isOrdered ? createIndexOrder(sort) : sql`sort_key, ${clubListings.clubId}`)
    .as('candidates');

  const cheaperListings = alias(clubListings, 'cheaper_listings');
  const cheaperMatches = database
    .select({ clubId: cheaperListings.clubId })
    .from(cheaperListings)
    .where(
      and(
        eq(cheaperListings.clubId, candidates.clubId),
        lt(cheaperListings.priceRank, candidates.priceRank),
        matchesGroupFilters(cheaperListings),
      ),
    );

  return (
    database
      .select({
        id: clubs.id,
        name: clubs.name,
        categories: clubs.categories,
        activityAreas: clubs.activityAreas,
        format: clubs.format,
        currency: clubs.currency,
        lat: candidates.lat,
        lng: candidates.lng,
        ageMin: candidates.ageMin,
        ageMax: candidates.ageMax,
        coverPhotoId: candidates.coverPhotoId,
        priceKey: candidates.priceKey,
        sortKey: candidates.sortKey,
      })
      .from(candidates)
      .innerJoin(clubs, eq(clubs.id, candidates.clubId))
      .where(
        and(sql`${candidates.isMatch}`, or(eq(candidates.priceRank, 0), notExists(cheaperMatches))),
      )
      // The limit is a literal: with a parameter, PostgreSQL would never reuse the statement's plan.
      .orderBy(
        sql`${candidates.sortKey}, ${candidates.clubId} limit ${sql.raw(String(CLUB_PAGE_SIZE + 1))}`,
      )
      .prepare(isOrdered ? `list_clubs_by_${sort}` : UNNAMED_STATEMENT)
  );
}

/** Each query yields up to `CLUB_PAGE_SIZE + 1` clubs, each with its cheapest matching group. */
export const PAGE_QUERIES = {
  distance: {
    ordered: definePreparedQuery((database) => buildPageQuery(database, 'distance', 'ordered')),
    filtered: definePreparedQuery((database) => buildPageQuery(database, 'distance', 'filtered')),
  },
  price: {
    ordered: definePreparedQuery((database) => buildPageQuery(database, 'price', 'ordered')),
    filtered: definePreparedQuery((database) => buildPageQuery(database, 'price', 'filtered')),
  },
};
