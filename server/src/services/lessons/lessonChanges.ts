import { randomUUID } from 'node:crypto';

import { and, eq, ne } from 'drizzle-orm';

import { addLessonCharges, cancelLessonCharges, restoreLessonCharge } from './lessonCharges.js';
import { assertPackageAcceptsLessons, lockPackage } from './packageChanges.js';
import { listWeeklyStarts } from './weeklyStarts.js';
import { type AppContext, runInTransaction, type UserContext } from '../../config/context.js';
import { charges } from '../../models/finance.js';
import { type IndividualLessonRow, individualLessons } from '../../models/lessons.js';
import type { CreateLessonInput, Lesson, UpdateLessonInput } from '../../schemas/lessons.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { createIdInUseError } from '../clientIds.js';
import { getClubSettings } from '../clubSettings.js';
import { publishEvents } from '../notifications/publishEvents.js';
import {
  calculateTiming,
  classifyChange,
  hasStartChanged,
  resolveCancelReason,
} from '../schedule/entryRules.js';

/** Schedules `weekCount` lessons and returns the first. Repeating its `id` returns the first result. */
export function createLessons(
  userContext: UserContext,
  { id = randomUUID(), ...input }: CreateLessonInput,
): Promise<Lesson> {
  return runInTransaction(userContext, async (context) => {
    const { database, clock } = context;
    const { packageId, durationMin } = input;
    const lessonPackage = await lockPackage(context, packageId);
    const [repeatedLesson] = await database
      .select()
      .from(individualLessons)
      .where(and(eq(individualLessons.id, id), eq(individualLessons.packageId, packageId)));
    if (repeatedLesson) return repeatedLesson;
    await assertPackageAcceptsLessons(context, lessonPackage, input.weekCount);

    const { clubId, membershipId } = lessonPackage;
    const { timeZone } = await getClubSettings(context, clubId);
    const sharedValues = {
      clubId,
      membershipId,
      packageId,
      durationMin,
      createdAt: clock.getNow(),
    };
    const lessons = await database
      .insert(individualLessons)
      .values(
        listWeeklyStarts(input, timeZone).map((start, index) => ({
          ...sharedValues,
          ...start,
          id: index === 0 ? id : undefined,
        })),
      )
      .onConflictDoNothing()
      .returning();
    const firstLesson = lessons.find((lesson) => lesson.id === id);
    if (!firstLesson) throw createIdInUseError(id);
    await addLessonCharges(context, lessonPackage, lessons);
    return firstLesson;
  });
}

async function getLesson({ database }: AppContext, lessonId: string): Promise<IndividualLessonRow> {
  const [lesson] = await database
    .select()
    .from(individualLessons)
    .where(eq(individualLessons.id, lessonId));
  if (!lesson) throw new NotFoundError('lesson', lessonId);
  return lesson;
}

function assertChangeAllowed(
  lesson: IndividualLessonRow,
  updatedLesson: IndividualLessonRow,
  today: string,
): void {
  const { id, status, date } = updatedLesson;
  if (status !== 'planned' && hasStartChanged(lesson, updatedLesson)) {
    throw new RuleError('lesson_move_not_planned', `lessonId=${id} has status=${status}`);
  }
  if (status === 'held' && date > today) {
    throw new RuleError(
      'lesson_held_in_future',
      `lessonId=${id} has date=${date} after today=${today}`,
    );
  }
}

/** Moves, cancels, restores or marks a lesson. Its per-lesson charge follows. */
export function updateLesson(
  userContext: UserContext,
  lessonId: string,
  input: UpdateLessonInput,
): Promise<Lesson> {
  return runInTransaction(userContext, async (context) => {
    const { database } = context;
    const { packageId } = await getLesson(context, lessonId);
    const lessonPackage = await lockPackage(context, packageId);
    const lesson = await getLesson(context, lessonId);
    const { timeZone, today } = await getClubSettings(context, lesson.clubId);

    const status = input.status ?? lesson.status;
    const changes = {
      ...calculateTiming(lesson, input, timeZone),
      status,
      cancelReason: resolveCancelReason(status, input.cancelReason ?? lesson.cancelReason),
    };
    const updatedLesson = { ...lesson, ...changes };
    const isCancellation = lesson.status !== 'cancelled' && status === 'cancelled';
    const isRestoration = lesson.status === 'cancelled' && status !== 'cancelled';
    const isMove = hasStartChanged(lesson, updatedLesson);
    assertChangeAllowed(lesson, updatedLesson, today);
    if (isRestoration) await assertPackageAcceptsLessons(context, lessonPackage, 1);

    await database.update(individualLessons).set(changes).where(eq(individualLessons.id, lessonId));
    if (isMove) {
      await database
        .update(charges)
        .set({ dueDate: changes.date })
        .where(and(eq(charges.lessonId, lessonId), ne(charges.status, 'cancelled')));
    }
    if (isCancellation) await cancelLessonCharges(context, [lesson]);
    if (isRestoration) await restoreLessonCharge(context, lessonPackage, updatedLesson);
    const change = classifyChange(lesson, updatedLesson, today);
    if (change) await publishEvents(context, [{ type: `lesson_${change}`, lessonId }]);
    return updatedLesson;
  });
}
