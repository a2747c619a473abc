import { and, between, eq, inArray, type SQL } from 'drizzle-orm';

import { cancelLessonCharges } from './lessonCharges.js';
import type { AppContext } from '../../config/context.js';
import { type IndividualLessonRow, individualLessons } from '../../models/lessons.js';
import type { DateRange } from '../../schemas/common.js';
import { lockMemberships } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

// Callers run in a transaction.

/** Cancels the planned lessons that satisfy `condition`, with their charges. The caller holds the memberships' locks. */
export async function cancelMatchingLessons(
  context: AppContext,
  condition: SQL | undefined,
  cancelReason?: string,
): Promise<IndividualLessonRow[]> {
  const lessons = await context.database
    .update(individualLessons)
    .set({ status: 'cancelled', cancelReason: cancelReason || null })
    .where(and(condition, eq(individualLessons.status, 'planned')))
    .returning();
  await cancelLessonCharges(context, lessons);
  return lessons;
}

/** Notifies the families of the lessons that have not started. */
export function publishLessonCancellations(
  context: AppContext,
  lessons: IndividualLessonRow[],
): Promise<void> {
  const upcomingLessons = lessons.filter(({ startsAt }) => startsAt > context.clock.getNow());
  return publishEvents(
    context,
    upcomingLessons.map(({ id }) => ({ type: 'lesson_cancelled', lessonId: id })),
  );
}

/** Cancels the memberships' planned lessons and their charges. The caller holds the memberships' locks. */
export async function cancelPlannedLessons(
  context: AppContext,
  membershipIds: string[],
): Promise<void> {
  await cancelMatchingLessons(context, inArray(individualLessons.membershipId, membershipIds));
}

/** Cancels a club's planned lessons in a date range and returns their number. */
export async function cancelLessonsInRange(
  context: AppContext,
  clubId: string,
  range: DateRange,
  cancelReason?: string,
): Promise<number> {
  const isInRange = and(
    eq(individualLessons.clubId, clubId),
    between(individualLessons.date, range.startDate, range.endDate),
  );
  const membershipRows = await context.database
    .selectDistinct({ id: individualLessons.membershipId })
    .from(individualLessons)
    .where(isInRange);
  const membershipIds = membershipRows.map(({ id }) => id);
  await lockMemberships(context, membershipIds);
  const lessons = await cancelMatchingLessons(
    context,
    and(isInRange, inArray(individualLessons.membershipId, membershipIds)),
    cancelReason,
  );
  await publishLessonCancellations(context, lessons);
  return lessons.length;
}
