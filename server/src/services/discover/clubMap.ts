import { and, count, eq, gte, lt, type SQL, sql, type SQLWrapper, sum } from 'drizzle-orm';
import { round, sumBy } from 'es-toolkit';

import { floorToGrid, STORED_CELL_SIZE_DEGREES } from './gridCells.js';
import { createFilterParameters, matchesFilters } from './listingFilters.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { clubGridCells, clubListings } from '../../models/discover.js';
import type { ClubMap, ClubMapQuery } from '../../schemas/discover.js';
import type { BoundingBox } from '../../utils/geometry.js';
import { definePreparedQuery, UNNAMED_STATEMENT } from '../../utils/queries.js';

const { placeholder } = sql;

const MAX_PIN_COUNT = 500;
const MAX_CELLS_PER_SIDE = 24;
const MIN_CELL_SIZE_DEGREES = 2 ** -14;
const COORDINATE_DECIMALS = 5;

function getCellIndex(degrees: SQLWrapper): SQL {
  return sql`floor(${degrees} / ${placeholder('cellSizeDegrees')})`;
}

const getStoredCellsQuery = definePreparedQuery((database) =>
  database
    .select({
      latSum: sum(clubGridCells.latSum).mapWith(Number),
      lngSum: sum(clubGridCells.lngSum).mapWith(Number),
      clubCount: sum(clubGridCells.clubCount).mapWith(Number),
    })
    .from(clubGridCells)
    .where(
      and(
        gte(clubGridCells.south, placeholder('south')),
        lt(clubGridCells.south, placeholder('north')),
        gte(clubGridCells.west, placeholder('west')),
        lt(clubGridCells.west, placeholder('east')),
      ),
    )
    .groupBy(getCellIndex(clubGridCells.south), getCellIndex(clubGridCells.west))
    .prepare(UNNAMED_STATEMENT),
);

const getListingQueries = definePreparedQuery((database) => {
  const matches = database
    .selectDistinct({ clubId: clubListings.clubId, lat: clubListings.lat, lng: clubListings.lng })
    .from(clubListings)
    .where(matchesFilters)
    .as('matches');
  return {
    cells: database
      .select({
        latSum: sum(matches.lat).mapWith(Number),
        lngSum: sum(matches.lng).mapWith(Number),
        clubCount: count(),
      })
      .from(matches)
      .groupBy(getCellIndex(matches.lat), getCellIndex(matches.lng))
      .prepare(UNNAMED_STATEMENT),
    pins: database
      .select({
        id: clubs.id,
        name: clubs.name,
        categories: clubs.categories,
        activityAreas: clubs.activityAreas,
        lat: matches.lat,
        lng: matches.lng,
      })
      .from(matches)
      .innerJoin(clubs, eq(clubs.id, matches.clubId))
      // The client's clusters depend on the order of the pins.
      .orderBy(matches.clubId)
      .prepare(UNNAMED_STATEMENT),
  };
});

function chooseCellSize({ west, south, east, north }: BoundingBox): number {
  const minSize = Math.max(east - west, north - south) / MAX_CELLS_PER_SIDE;
  return Math.max(2 ** Math.ceil(Math.log2(minSize)), MIN_CELL_SIZE_DEGREES);
}

/** Whole cells keep their counts while the user pans. */
function expandToWholeCells(box: BoundingBox, cellSizeDegrees: number): BoundingBox {
  return {
    west: floorToGrid(box.west, cellSizeDegrees),
    south: floorToGrid(box.south, cellSizeDegrees),
    east: floorToGrid(box.east, cellSizeDegrees) + cellSizeDegrees,
    north: floorToGrid(box.north, cellSizeDegrees) + cellSizeDegrees,
  };
}

export async function getClubMap({ database }: AppContext, query: ClubMapQuery): Promise<ClubMap> {
  const parameters = createFilterParameters(query);
  const cellSizeDegrees = chooseCellSize(query.bbox);
  const isUnfiltered = parameters.tsquery === null && parameters.age === null && !query.priceUnit;
  const cellsQuery =
    isUnfiltered && cellSizeDegrees >= STORED_CELL_SIZE_DEGREES
      ? getStoredCellsQuery(database)
      : getListingQueries(database).cells;
  const cellRows = await cellsQuery.execute({
    ...parameters,
    ...expandToWholeCells(query.bbox, cellSizeDegrees),
    cellSizeDegrees,
  });

  if (sumBy(cellRows, (row) => row.clubCount) <= MAX_PIN_COUNT) {
    return {
      pins: await getListingQueries(database).pins.execute({ ...parameters }),
      cells: [],
      cellSizeDegrees,
    };
  }
  const cells = cellRows.map(({ latSum, lngSum, clubCount }) => ({
    lat: round(latSum / clubCount, COORDINATE_DECIMALS),
    lng: round(lngSum / clubCount, COORDINATE_DECIMALS),
    clubCount,
  }));
  return { pins: [], cells, cellSizeDegrees };
}
