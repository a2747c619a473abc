import { and, eq, getTableColumns, lte, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { matchesFilters, matchesGroupFilters, mayMatchFilters } from './listingFilters.js';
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
const MAX_SCANNED_ROW_COUNT = 2_500;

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

interface CandidateClauses {
  sortKey: SQL<number>;
  condition?: SQL;
  order: SQL;
  isMatch: SQL;
  /** The candidates are each club's first row, which stands for all its groups. */
  isPerClub?: boolean;
}

function createCandidateClauses(sort: ClubSort, strategy: SearchStrategy): CandidateClauses {
  const sortKey = SORT_KEYS[sort];
  const order = sql`sort_key, ${clubListings.clubId}`;
  if (strategy === 'filtered') {
    // Adding zero hides the sort's index from the planner.
    return { sortKey: sql`${sortKey} + 0`, condition: matchesFilters, order, isMatch: sql`true` };
  }
  // A GiST index cannot break ties by id; `with ties` passes all of them to the outer sort.
  const scanLimit = sql.raw(`fetch first ${MAX_SCANNED_ROW_COUNT} rows with ties`);
  if (sort === 'price')
    return { sortKey, order: sql`${order} ${scanLimit}`, isMatch: matchesFilters };
  return {
    sortKey,
    condition: sql`${clubListings.priceRank} = 0`,
    order: sql`sort_key ${scanLimit}`,
    isMatch: mayMatchFilters,
    isPerClub: true,
  };
}

function buildPageQuery(database: Database, sort: ClubSort, strategy: SearchStrategy): PageQuery {
  const { sortKey, condition, order, isMatch, isPerClub } = createCandidateClauses(sort, strategy);
  const isAfterCursor = sql`(${sortKey}, ${clubListings.clubId}) > (${placeholder('sortKey')}, ${placeholder('clubId')})`;

  const candidates = database
    .select({
      clubId: clubListings.clubId,
      lat: clubListings.lat,
      lng: clubListings.lng,
      ageMin: clubListings.clubAgeMin,
      ageMax: clubListings.clubAgeMax,
      coverPhotoId: clubListings.coverPhotoId,
      priceRank: clubListings.priceRank,
      sortKey: sortKey.as('sort_key'),
      isMatch: isMatch.as('is_match'),
    })
    .from(clubListings)
    .where(and(isAfterCursor, condition))
    .orderBy(order)
    .as('candidates');

  // The limits are literals: with parameters, PostgreSQL would not reuse the statement's plan.
  const groupListings = alias(clubListings, 'group_listings');
  // Adding zero hides the price index, which would be scanned once for each candidate.
  const isGroupMatch = matchesGroupFilters({
    ...getTableColumns(groupListings),
    priceKey: sql`${groupListings.priceKey} + 0`,
  });
  const cheapestMatch = database
    .select({ priceKey: groupListings.priceKey, priceRank: groupListings.priceRank })
    .from(groupListings)
    .where(and(eq(groupListings.clubId, candidates.clubId), isGroupMatch))
    .orderBy(sql`${groupListings.priceRank} limit 1`)
    .as('cheapest_match');

  return database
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
      priceKey: cheapestMatch.priceKey,
      sortKey: candidates.sortKey,
    })
    .from(candidates)
    .crossJoinLateral(cheapestMatch)
    .innerJoin(clubs, eq(clubs.id, candidates.clubId))
    .where(
      and(
        sql`${candidates.isMatch}`,
        isPerClub ? undefined : lte(candidates.priceRank, cheapestMatch.priceRank),
      ),
    )
    .orderBy(
      sql`${candidates.sortKey}, ${candidates.clubId} limit ${sql.raw(String(CLUB_PAGE_SIZE + 1))}`,
    )
    .prepare(strategy === 'ordered' ? `list_clubs_by_${sort}` : UNNAMED_STATEMENT);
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
