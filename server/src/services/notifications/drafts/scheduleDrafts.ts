import { and, eq, inArray, ne } from 'drizzle-orm';

import { MEMBERSHIP_DRAFT_COLUMNS, type NotificationDraft } from './draft.js';
import type { Database } from '../../../config/database.js';
import { groups } from '../../../models/groups.js';
import { individualLessons } from '../../../models/lessons.js';
import { membershipPeriods, memberships } from '../../../models/memberships.js';
import { sessions } from '../../../models/sessions.js';
import { isPeriodOnSheet } from '../../conditions.js';

type TimedRow = NotificationDraft & { startsAt: Date; originalStartsAt: Date | null };

function convertToDraft({
  startsAt,
  originalStartsAt,
  values,
  ...ids
}: TimedRow): NotificationDraft {
  return {
    ...ids,
    values: {
      ...values,
      startsAt: startsAt.toISOString(),
      originalStartsAt: originalStartsAt?.toISOString(),
    },
  };
}

export async function loadSessionDrafts(
  database: Database,
  events: { sessionId: string }[],
): Promise<NotificationDraft[]> {
  const sessionIds = events.map((event) => event.sessionId);
  const rows = await database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: sessions.id,
      groupId: sessions.groupId,
      startsAt: sessions.startsAt,
      originalStartsAt: sessions.originalStartsAt,
    })
    .from(sessions)
    .innerJoin(membershipPeriods, isPeriodOnSheet)
    .innerJoin(memberships, eq(memberships.id, membershipPeriods.membershipId))
    .where(inArray(sessions.id, sessionIds));
  return rows.map(convertToDraft);
}

export function loadGroupScheduleDrafts(
  database: Database,
  events: { groupId: string }[],
): Promise<NotificationDraft[]> {
  const groupIds = events.map((event) => event.groupId);
  return database
    .select({ ...MEMBERSHIP_DRAFT_COLUMNS, subjectId: groups.id, groupId: groups.id })
    .from(groups)
    .innerJoin(memberships, eq(memberships.groupId, groups.id))
    .where(and(inArray(groups.id, groupIds), ne(memberships.status, 'left')));
}

export async function loadLessonDrafts(
  database: Database,
  events: { lessonId: string; laterLessonCount?: number }[],
): Promise<NotificationDraft[]> {
  const laterLessonCounts = new Map(
    events.map((event) => [event.lessonId, event.laterLessonCount]),
  );
  const rows = await database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: individualLessons.id,
      startsAt: individualLessons.startsAt,
      originalStartsAt: individualLessons.originalStartsAt,
    })
    .from(individualLessons)
    .innerJoin(memberships, eq(memberships.id, individualLessons.membershipId))
    .where(inArray(individualLessons.id, [...laterLessonCounts.keys()]));
  return rows.map((row) =>
    convertToDraft({ ...row, values: { count: laterLessonCounts.get(row.subjectId) } }),
  );
}

/** The drafts of one range share a subject, so that each guardian gets one message for it. */
export async function loadSessionRangeDrafts(
  database: Database,
  events: { sessionIds: string[]; lessonIds?: string[]; startDate: string; endDate: string }[],
): Promise<NotificationDraft[]> {
  const sessionEvents = events.flatMap(({ sessionIds }) =>
    sessionIds.map((sessionId) => ({ sessionId })),
  );
  const lessonEvents = events.flatMap(({ lessonIds = [] }) =>
    lessonIds.map((lessonId) => ({ lessonId })),
  );
  const allDrafts = [
    ...(await loadSessionDrafts(database, sessionEvents)),
    ...(await loadLessonDrafts(database, lessonEvents)),
  ];

  return events.flatMap(({ sessionIds, lessonIds = [], startDate, endDate }) => {
    const subjectIds = new Set([...sessionIds, ...lessonIds]);
    const drafts = allDrafts.filter((draft) => subjectIds.has(draft.subjectId));
    const [firstDraft] = drafts;
    if (!firstDraft) return [];
    const isSingleGroup = drafts.every((draft) => draft.groupId === firstDraft.groupId);
    return drafts.map((draft) => ({
      ...draft,
      subjectId: firstDraft.subjectId,
      groupId: isSingleGroup ? draft.groupId : null,
      values: { date: startDate, endDate },
    }));
  });
}
