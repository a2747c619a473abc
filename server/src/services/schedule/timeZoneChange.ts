import {
  and,
  eq,
  gt,
  isNotNull,
  isNull,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { syncGroupSessions } from './sessionGeneration.js';
import type { AppContext } from '../../config/context.js';
import { individualLessons } from '../../models/lessons.js';
import { sessions } from '../../models/sessions.js';
import { lockGroups, lockMatchingSessions, lockMemberships } from '../locks.js';

type EntryTable = typeof sessions | typeof individualLessons;

interface TimeZoneChange {
  clubId: string;
  groupIds: string[];
  previousTimeZone: string;
  timeZone: string;
}

function isFutureEntry({ clock }: AppContext, table: EntryTable, clubId: string): SQL | undefined {
  return and(eq(table.clubId, clubId), gt(table.startsAt, clock.getNow()));
}

function convertStartColumns(
  table: EntryTable,
  { previousTimeZone, timeZone }: TimeZoneChange,
): Record<'startsAt' | 'originalStartsAt', SQL> {
  const convertInstant = (column: SQLWrapper): SQL =>
    sql`(${column} at time zone ${previousTimeZone}) at time zone ${timeZone}`;
  return {
    startsAt: convertInstant(table.startsAt),
    originalStartsAt: convertInstant(table.originalStartsAt),
  };
}

async function convertSessionStarts(context: AppContext, change: TimeZoneChange): Promise<void> {
  const isFuture = isFutureEntry(context, sessions, change.clubId);
  const isExtraOrMoved = or(isNull(sessions.slotId), isNotNull(sessions.originalStartsAt));
  await lockGroups(context, change.groupIds);
  await lockMatchingSessions(context, isFuture);
  await context.database
    .update(sessions)
    .set(convertStartColumns(sessions, change))
    .where(and(isFuture, isExtraOrMoved, ne(sessions.status, 'held')));
  await syncGroupSessions(context, change.groupIds);
}

async function convertLessonStarts(context: AppContext, change: TimeZoneChange): Promise<void> {
  const isFuture = isFutureEntry(context, individualLessons, change.clubId);
  const lessonRows = await context.database
    .selectDistinct({ membershipId: individualLessons.membershipId })
    .from(individualLessons)
    .where(isFuture);
  await lockMemberships(
    context,
    lessonRows.map(({ membershipId }) => membershipId),
  );
  await context.database
    .update(individualLessons)
    .set(convertStartColumns(individualLessons, change))
    .where(and(isFuture, ne(individualLessons.status, 'held')));
}

/**
 * Gives future sessions and lessons the same wall-clock start in `timeZone`. Their `date` stays
 * valid, and so do the charges and absence notices that depend on it. Call it after the club's update.
 */
export async function applyTimeZoneChange(
  context: AppContext,
  change: TimeZoneChange,
): Promise<void> {
  await convertSessionStarts(context, change);
  await convertLessonStarts(context, change);
}
