import { and, count, eq, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import type { Database } from '../../config/database.js';
import { clubGridCells, clubListings } from '../../models/discover.js';
import type { GeoPoint } from '../../utils/geometry.js';

/** About 870 by 550 m in Kyiv. Cell sizes are powers of two, so cell edges are exact and nest. */
export const STORED_CELL_SIZE_DEGREES = 2 ** -7;

export function floorToGrid(degrees: number, cellSizeDegrees: number): number {
  return Math.floor(degrees / cellSizeDegrees) * cellSizeDegrees;
}

/** Counts the stored cells that contain `points` again from `clubListings`. */
export async function recountGridCells(database: Database, points: GeoPoint[]): Promise<void> {
  if (points.length === 0) return;
  const corners = uniqBy(
    points.map(({ lat, lng }) => ({
      south: floorToGrid(lat, STORED_CELL_SIZE_DEGREES),
      west: floorToGrid(lng, STORED_CELL_SIZE_DEGREES),
    })),
    ({ south, west }) => `${south},${west}`,
  );
  const cornerTable = sql`json_to_recordset(${JSON.stringify(corners)}) as corners (south float8, west float8)`;
  const { lat, lng } = clubListings;

  await database
    .delete(clubGridCells)
    .where(sql`(${clubGridCells.south}, ${clubGridCells.west}) in (select * from ${cornerTable})`);

  const totals = database
    .select({
      latSum: sql`sum(${lat})`.as('lat_sum'),
      lngSum: sql`sum(${lng})`.as('lng_sum'),
      clubCount: count().as('club_count'),
    })
    .from(clubListings)
    .where(
      and(
        eq(clubListings.priceRank, 0),
        sql`${lat} >= corners.south and ${lat} < corners.south + ${STORED_CELL_SIZE_DEGREES}`,
        sql`${lng} >= corners.west and ${lng} < corners.west + ${STORED_CELL_SIZE_DEGREES}`,
      ),
    );
  await database
    .insert(clubGridCells)
    .select(
      sql`select corners.*, totals.* from ${cornerTable}, lateral ${totals} as totals where club_count > 0`,
    );
}
