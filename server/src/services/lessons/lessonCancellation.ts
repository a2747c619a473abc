import { and, between, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';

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

/** Publishes one event per membership: its first upcoming lesson and the count of later ones. */
export function publishLessonCancellations(
  context: AppContext,
  lessons: IndividualLessonRow[],
): Promise<void> {
  const now = context.clock.getNow();
  const upcomingLessons = sortBy(lessons, ['startsAt']).filter(({ startsAt }) => startsAt > now);
  const firstLessons = uniqBy(upcomingLessons, ({ membershipId }) => membershipId);
  return publishEvents(
    context,
    firstLessons.map(({ id, membershipId }) => ({
      type: 'lesson_cancelled',
      lessonId: id,
      laterLessonCount:
        upcomingLessons.filter((lesson) => lesson.membershipId === membershipId).length - 1,
    })),
  );
}

/**
 * Cancels the memberships' future lessons and their charges. A past lesson that is still `planned`
 * may have been held, so its charge stays. The caller holds the memberships' locks.
 */
export async function cancelFutureLessons(
  context: AppContext,
  membershipIds: string[],
): Promise<void> {
  const lessons = await cancelMatchingLessons(
    context,
    and(
      inArray(individualLessons.membershipId, membershipIds),
      gt(individualLessons.startsAt, context.clock.getNow()),
    ),
  );
  await publishLessonCancellations(context, lessons);
}

/** Cancels a club's planned lessons in a date range, with their charges. */
export async function cancelLessonsInRange(
  context: AppContext,
  clubId: string,
  range: DateRange,
  cancelReason?: string,
): Promise<IndividualLessonRow[]> {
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
  return cancelMatchingLessons(
    context,
    and(isInRange, inArray(individualLessons.membershipId, membershipIds)),
    cancelReason,
  );
}
