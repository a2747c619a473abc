import { and, between, eq, getTableColumns, gte, inArray, isNull, ne, or, sql } from 'drizzle-orm';

import { syncGroupSessions } from './sessionGeneration.js';
import { insertSlotSessions } from './slotSessions.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { type HolidayRow, holidays } from '../../models/holidays.js';
import { type SessionRow, sessions } from '../../models/sessions.js';
import type { CreatedHoliday, CreateHolidayInput, HolidayList } from '../../schemas/holidays.js';
import { NotFoundError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { cancelLessonsInRange } from '../lessons/lessonCancellation.js';
import { lockGroups, lockMatchingSessions } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

type DatedRow = Pick<SessionRow, 'id' | 'date'>;

async function lockCoveredGroups(
  context: AppContext,
  clubId: string,
  groupId?: string | null,
): Promise<GroupRow[]> {
  const groupRows = await context.database
    .select({ id: groups.id })
    .from(groups)
    .where(and(eq(groups.clubId, clubId), groupId ? eq(groups.id, groupId) : undefined));
  if (groupId && groupRows.length === 0) throw new NotFoundError('group', groupId);
  return lockGroups(
    context,
    groupRows.map(({ id }) => id),
  );
}

async function cancelCoveredSessions(
  context: AppContext,
  holiday: HolidayRow,
  groupIds: string[],
): Promise<SessionRow[]> {
  const { startDate, endDate } = holiday;
  // A range beyond the generated weeks has no sessions yet that families could see or be told about.
  await insertSlotSessions(
    context,
    groupIds.map((groupId) => ({ groupId, startDate, endDate })),
  );
  const isCovered = and(
    inArray(sessions.groupId, groupIds),
    between(sessions.date, startDate, endDate),
    eq(sessions.status, 'planned'),
  );
  await lockMatchingSessions(context, isCovered);
  await context.database
    .update(sessions)
    .set({ status: 'cancelled', cancelReason: holiday.reason, holidayId: holiday.id })
    .where(isCovered);
  return context.database.select().from(sessions).where(eq(sessions.holidayId, holiday.id));
}

/** Publishes one event for everything that the holiday cancelled from today on. */
async function publishHoliday(
  context: AppContext,
  { clubId, startDate, endDate }: HolidayRow,
  cancelledSessions: DatedRow[],
  cancelledLessons: DatedRow[],
): Promise<void> {
  const { today } = await getClubSettings(context, clubId);
  const listUpcomingIds = (rows: DatedRow[]): string[] =>
    rows.filter(({ date }) => date >= today).map(({ id }) => id);
  const sessionIds = listUpcomingIds(cancelledSessions);
  const lessonIds = listUpcomingIds(cancelledLessons);
  if (sessionIds.length + lessonIds.length === 0) return;
  await publishEvents(context, [
    { type: 'session_range_cancelled', clubId, sessionIds, lessonIds, startDate, endDate },
  ]);
}

/** Cancels the planned sessions of a date range. They have no visits, so billing is unaffected. */
export function createHoliday(
  appContext: AppContext,
  clubId: string,
  { includesLessons, reason, ...input }: CreateHolidayInput,
): Promise<CreatedHoliday> {
  return runInTransaction(appContext, async (context) => {
    const groupRows = await lockCoveredGroups(context, clubId, input.groupId);
    const holiday = getSingleRow(
      await context.database
        .insert(holidays)
        .values({ ...input, clubId, reason: reason || null, createdAt: context.clock.getNow() })
        .returning(),
    );
    const cancelledSessions = await cancelCoveredSessions(
      context,
      holiday,
      groupRows.map(({ id }) => id),
    );
    const cancelledLessons = includesLessons
      ? await cancelLessonsInRange(context, clubId, input, reason)
      : [];
    await publishHoliday(context, holiday, cancelledSessions, cancelledLessons);
    return {
      ...holiday,
      groupName: input.groupId ? getSingleRow(groupRows).name : null,
      cancelledCount: cancelledSessions.length + cancelledLessons.length,
    };
  });
}

/** Lists the holidays that have not ended. */
export async function listHolidays(context: AppContext, clubId: string): Promise<HolidayList> {
  const { today } = await getClubSettings(context, clubId);
  const items = await context.database
    .select({ ...getTableColumns(holidays), groupName: groups.name })
    .from(holidays)
    .leftJoin(groups, eq(groups.id, holidays.groupId))
    .where(and(eq(holidays.clubId, clubId), gte(holidays.endDate, today)))
    .orderBy(holidays.startDate, holidays.id);
  return { items };
}

/** Assigns the holiday's sessions to another holiday that covers them too. */
async function reassignOverlappingSessions(
  { database }: AppContext,
  holidayId: string,
): Promise<void> {
  await database
    .update(sessions)
    .set({ holidayId: sql`${holidays.id}`, cancelReason: sql`${holidays.reason}` })
    .from(holidays)
    .where(
      and(
        eq(sessions.holidayId, holidayId),
        ne(holidays.id, holidayId),
        eq(holidays.clubId, sessions.clubId),
        or(isNull(holidays.groupId), eq(holidays.groupId, sessions.groupId)),
        between(sessions.date, holidays.startDate, holidays.endDate),
      ),
    );
}

/** Deletes a holiday and restores the sessions that it cancelled, from today on. */
export function deleteHoliday(appContext: AppContext, holidayId: string): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    const { database } = context;
    const [holiday] = await database.select().from(holidays).where(eq(holidays.id, holidayId));
    if (!holiday) throw new NotFoundError('holiday', holidayId);
    const groupRows = await lockCoveredGroups(context, holiday.clubId, holiday.groupId);
    const { today } = await getClubSettings(context, holiday.clubId);
    await lockMatchingSessions(
      context,
      or(
        eq(sessions.holidayId, holidayId),
        and(
          inArray(
            sessions.groupId,
            groupRows.map(({ id }) => id),
          ),
          gte(sessions.date, today),
        ),
      ),
    );

    await reassignOverlappingSessions(context, holidayId);
    const restoredSessions = await database
      .update(sessions)
      .set({ status: 'planned', cancelReason: null })
      .where(and(eq(sessions.holidayId, holidayId), gte(sessions.date, today)))
      .returning({ groupId: sessions.groupId });
    await database.delete(holidays).where(eq(holidays.id, holidayId));

    const groupIds = [...new Set(restoredSessions.map(({ groupId }) => groupId))];
    // Drops the restored sessions whose slot was changed or deleted while they were cancelled.
    await syncGroupSessions(context, groupIds);
    await publishEvents(
      context,
      groupIds.map((groupId) => ({ type: 'group_schedule_changed', groupId })),
    );
  });
}
