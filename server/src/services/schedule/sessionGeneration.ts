import {
  and,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { type GenerationRange, getSlotStart, insertSlotSessions } from './slotSessions.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { clubs } from '../../models/clubs.js';
import { groups, scheduleSlots } from '../../models/groups.js';
import { sessionHorizons, sessions } from '../../models/sessions.js';
import { addDays, getDateInZone, getEarliestCurrentDate } from '../../utils/dates.js';
import { getClubDate } from '../conditions.js';
import { lockGroups, lockMatchingSessions } from '../locks.js';

const HORIZON_DAYS = 12 * 7;
const GROUP_BATCH_SIZE = 500;

const slotDateWeekday = sql`extract(isodow from ${sessions.slotDate})`;

function isFutureSessionOf({ clock }: AppContext, groupIds: string[]): SQL | undefined {
  const now = clock.getNow();
  return and(
    inArray(sessions.groupId, groupIds),
    gte(sessions.date, getEarliestCurrentDate(now)),
    gt(sessions.startsAt, now),
  );
}

/** Deletes planned sessions that the schedule no longer has, or cancels them if they have marks. */
async function removeObsoleteSessions(context: AppContext, groupIds: string[]): Promise<void> {
  const { database } = context;
  const hasLostSlot = and(
    isNotNull(sessions.slotDate),
    isNull(sessions.originalStartsAt),
    or(isNull(sessions.slotId), ne(scheduleSlots.weekday, slotDateWeekday)),
  );
  const obsoleteSessions = await database
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .leftJoin(scheduleSlots, eq(scheduleSlots.id, sessions.slotId))
    .where(
      and(
        isFutureSessionOf(context, groupIds),
        eq(sessions.status, 'planned'),
        or(isNotNull(groups.archivedAt), hasLostSlot),
      ),
    );
  if (obsoleteSessions.length === 0) return;

  const isObsolete = inArray(
    sessions.id,
    obsoleteSessions.map(({ id }) => id),
  );
  const hasMarks = exists(
    database.select().from(attendance).where(eq(attendance.sessionId, sessions.id)),
  );
  await database.delete(sessions).where(and(isObsolete, not(hasMarks)));
  await database.update(sessions).set({ status: 'cancelled' }).where(isObsolete);
}

/** Applies each slot's time and duration to its future sessions, except moved and held ones. */
async function updateSessionTimes(context: AppContext, groupIds: string[]): Promise<void> {
  const startsAt = getSlotStart(sessions.slotDate);
  await context.database
    .update(sessions)
    .set({ startsAt, durationMin: sql`${scheduleSlots.durationMin}` })
    .from(scheduleSlots)
    .innerJoin(groups, eq(groups.id, scheduleSlots.groupId))
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .where(
      and(
        isFutureSessionOf(context, groupIds),
        eq(scheduleSlots.id, sessions.slotId),
        eq(scheduleSlots.weekday, slotDateWeekday),
        isNull(sessions.originalStartsAt),
        ne(sessions.status, 'held'),
        gt(startsAt, context.clock.getNow().toISOString()),
      ),
    );
}

/** Generates up to the horizon, either from today or only after the stored horizon. */
async function generateSessions(
  context: AppContext,
  groupIds: string[],
  startFrom: 'today' | 'storedHorizon',
): Promise<void> {
  const { database, clock } = context;
  const groupRows = await database
    .select({ groupId: groups.id, timeZone: clubs.timeZone, horizonDate: sessionHorizons.endDate })
    .from(groups)
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .leftJoin(sessionHorizons, eq(sessionHorizons.groupId, groups.id))
    .where(inArray(groups.id, groupIds));
  if (groupRows.length === 0) return;

  const ranges = groupRows.map(({ groupId, timeZone, horizonDate }): GenerationRange => {
    const today = getDateInZone(clock.getNow(), timeZone);
    const startDate =
      startFrom === 'storedHorizon' && horizonDate ? addDays(horizonDate, 1) : today;
    return { groupId, startDate, endDate: addDays(today, HORIZON_DAYS) };
  });
  await insertSlotSessions(context, ranges);
  await database
    .insert(sessionHorizons)
    .values(ranges.map(({ groupId, endDate }) => ({ groupId, endDate })))
    .onConflictDoUpdate({
      target: sessionHorizons.groupId,
      set: { endDate: sql`excluded.end_date` },
    });
}

/**
 * Brings the groups' future sessions in line with their slots, 12 weeks ahead. Call it in the
 * transaction that inserts, updates or deletes slots, archives a group or changes a club's zone.
 */
export async function syncGroupSessions(context: AppContext, groupIds: string[]): Promise<void> {
  await lockGroups(context, groupIds);
  // Waits for marks that are being saved, so that their sessions are not deleted as unmarked.
  await lockMatchingSessions(context, isFutureSessionOf(context, groupIds));
  await removeObsoleteSessions(context, groupIds);
  await updateSessionTimes(context, groupIds);
  await generateSessions(context, groupIds, 'today');
}

async function listGroupsBehindHorizon(
  { database, clock }: AppContext,
  afterGroupId?: string,
): Promise<string[]> {
  const groupRows = await database
    .select({ id: groups.id })
    .from(groups)
    .innerJoin(clubs, eq(clubs.id, groups.clubId))
    .leftJoin(
      sessionHorizons,
      // Without the repeated bound, a merge join reads the horizons from the start for each batch.
      and(
        eq(sessionHorizons.groupId, groups.id),
        afterGroupId ? gt(sessionHorizons.groupId, afterGroupId) : undefined,
      ),
    )
    .where(
      and(
        afterGroupId ? gt(groups.id, afterGroupId) : undefined,
        isNull(groups.archivedAt),
        eq(groups.groupType, 'group'),
        or(
          isNull(sessionHorizons.endDate),
          lt(
            sessionHorizons.endDate,
            sql`${getClubDate(clock.getNow())} + ${HORIZON_DAYS}::integer`,
          ),
        ),
      ),
    )
    .orderBy(groups.id)
    .limit(GROUP_BATCH_SIZE);
  return groupRows.map(({ id }) => id);
}

/** Generates the days that have come within 12 weeks since the last run, one batch a transaction. */
export async function extendSessionHorizons(context: AppContext): Promise<void> {
  let groupIds = await listGroupsBehindHorizon(context);
  while (groupIds.length > 0) {
    await runInTransaction(context, async (transactionContext) => {
      await lockGroups(transactionContext, groupIds);
      await generateSessions(transactionContext, groupIds, 'storedHorizon');
    });
    groupIds = await listGroupsBehindHorizon(context, groupIds.at(-1));
  }
}
