import { calculateLessonCharge } from './lessonCharges.js';
import { getPackage } from './packageChanges.js';
import { listWeeklyStarts } from './weeklyStarts.js';
import type { UserContext } from '../../config/context.js';
import type { LessonPreview, LessonPreviewQuery } from '../../schemas/lessons.js';
import { addDays, getDateInZone } from '../../utils/dates.js';
import { getClubSettings } from '../clubSettings.js';
import { listCoachEntries } from '../schedule/coachEntries.js';
import { hasOverlap } from '../schedule/entryRules.js';

/** Returns what scheduling would charge, and what it would overlap in all of the caller's clubs. */
export async function previewLessons(
  context: UserContext,
  packageId: string,
  query: LessonPreviewQuery,
): Promise<LessonPreview> {
  const { durationMin, weekCount, movedLessonId } = query;
  const lessonPackage = await getPackage(context, packageId);
  const { timeZone } = await getClubSettings(context, lessonPackage.clubId);
  const starts = listWeeklyStarts(query, timeZone);
  const firstDate = getDateInZone(query.startsAt, timeZone);
  const lastDate = starts.at(-1)?.date ?? firstDate;
  // The adjacent days cover entries that cross midnight or are dated in another zone.
  const entries = await listCoachEntries(context, context.userId, {
    startDate: addDays(firstDate, -1),
    endDate: addDays(lastDate, 1),
  });
  return {
    lastDate,
    chargeTotalMinor: movedLessonId ? 0 : calculateLessonCharge(lessonPackage) * weekCount,
    conflicts: entries.filter(
      (entry) =>
        entry.status !== 'cancelled' &&
        entry.id !== movedLessonId &&
        starts.some(({ startsAt }) => hasOverlap(entry, { startsAt, durationMin })),
    ),
  };
}
