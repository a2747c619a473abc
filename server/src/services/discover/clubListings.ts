import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import { chunk, groupBy, sortBy, uniq } from 'es-toolkit';

import { recountGridCells } from './gridCells.js';
import { createClubLexemes, createWeekdayLexemes } from './listingLexemes.js';
import { encodePriceKey } from './priceKeys.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import type { Database } from '../../config/database.js';
import { clubPhotos, clubs } from '../../models/clubs.js';
import { clubListings } from '../../models/discover.js';
import { groups, scheduleSlots } from '../../models/groups.js';
import { insertRowsInBulk } from '../../utils/bulkInsert.js';
import { type GeoPoint, projectToMercator } from '../../utils/geometry.js';

const BATCH_SIZE = 2_000;

type ListingValues = typeof clubListings.$inferInsert;

/**
 * Serializes writers until their transactions end, because clubs share grid cells. Take it after
 * every row lock.
 */
async function lockListings(database: Database): Promise<void> {
  await database.execute(sql`select pg_advisory_xact_lock(hashtext('club_listings'))`);
}

function deleteListings(database: Database, clubIds: string[]): Promise<GeoPoint[]> {
  return database
    .delete(clubListings)
    .where(inArray(clubListings.clubId, clubIds))
    .returning({ lat: clubListings.lat, lng: clubListings.lng });
}

async function buildListings(database: Database, clubIds: string[]): Promise<ListingValues[]> {
  const clubRows = await database
    .selectDistinctOn([clubs.id], { club: clubs, coverPhotoId: clubPhotos.id })
    .from(clubs)
    .leftJoin(clubPhotos, eq(clubPhotos.clubId, clubs.id))
    .where(and(inArray(clubs.id, clubIds), eq(clubs.published, true)))
    .orderBy(clubs.id, clubPhotos.sortIndex);
  const groupRows = await database
    .select({
      clubId: groups.clubId,
      ageMin: groups.ageMin,
      ageMax: groups.ageMax,
      priceMinor: groups.priceMinor,
      priceUnit: groups.priceUnit,
      weekdays: sql<number[]>`array_remove(array_agg(${scheduleSlots.weekday}), null)`,
    })
    .from(groups)
    .leftJoin(scheduleSlots, eq(scheduleSlots.groupId, groups.id))
    .where(and(inArray(groups.clubId, clubIds), isNull(groups.archivedAt)))
    .groupBy(groups.id);
  const groupsByClubId = groupBy(sortBy(groupRows, [encodePriceKey]), (group) => group.clubId);

  return clubRows.flatMap(({ club, coverPhotoId }) => {
    const { id: clubId, lat, lng } = club;
    const clubGroups = groupsByClubId[clubId];
    if (lat === null || lng === null || !clubGroups) return [];
    const clubLexemes = createClubLexemes(club);
    const clubValues = {
      clubId,
      lat,
      lng,
      mercatorPoint: projectToMercator({ lat, lng }),
      coverPhotoId,
      clubAgeMin: Math.min(...clubGroups.map((group) => group.ageMin)),
      clubAgeMax: Math.max(...clubGroups.map((group) => group.ageMax)),
    };
    return clubGroups.map((group, priceRank) => ({
      ...clubValues,
      priceKey: encodePriceKey(group),
      priceRank,
      ageMin: group.ageMin,
      ageMax: group.ageMax,
      searchVector: [...clubLexemes, ...createWeekdayLexemes(group.weekdays)].join(' '),
    }));
  });
}

/**
 * Rebuilds what Discover searches for these clubs. Call it at the end of every transaction that
 * changes a club, its photos, groups or slots.
 */
export function refreshClubListings(context: AppContext, clubIds: string[]): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    await lockListings(database);
    for (const clubIdBatch of chunk(uniq(clubIds), BATCH_SIZE)) {
      const previousPoints = await deleteListings(database, clubIdBatch);
      const listings = await buildListings(database, clubIdBatch);
      await insertRowsInBulk(database, clubListings, listings);
      await recountGridCells(database, [...previousPoints, ...listings]);
    }
  });
}

/** Call it before deleting clubs: the foreign key's cascade would not update the grid cells. */
export function removeClubListings(context: AppContext, clubIds: string[]): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    await lockListings(database);
    await recountGridCells(database, await deleteListings(database, clubIds));
  });
}
