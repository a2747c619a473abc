import { and, between, eq, getTableColumns, gte, isNull, or, type SQL, sql } from 'drizzle-orm';

import { isLessonAbsenceReported, lessonNumber, sessionCounts } from './entryColumns.js';
import { compareByStart } from './entryRules.js';
import type { AppContext } from '../../config/context.js';
import { groups } from '../../models/groups.js';
import { individualLessons, individualPackages } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { DateRange } from '../../schemas/common.js';
import type { ClubEntry, ClubSchedule } from '../../schemas/schedule.js';
import { collateUkrainian, definePreparedQuery } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';

interface ClubEntryFilter extends DateRange {
  clubId: string;
  /** Entries from this date until `startDate` are listed only while they are planned. */
  plannedStartDate: string;
}

function matchFilter(table: typeof sessions | typeof individualLessons): SQL | undefined {
  return and(
    eq(table.clubId, sql.placeholder('clubId')),
    between(table.date, sql.placeholder('plannedStartDate'), sql.placeholder('endDate')),
    or(gte(table.date, sql.placeholder('startDate')), eq(table.status, 'planned')),
  );
}

const getSessionsQuery = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(sessions),
      entryType: sql<'session'>`'session'`,
      groupName: groups.name,
      counts: sessionCounts,
    })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(matchFilter(sessions))
    .prepare('list_club_schedule_sessions'),
);

const getLessonsQuery = definePreparedQuery((database) =>
  database
    .select({
      ...getTableColumns(individualLessons),
      entryType: sql<'lesson'>`'lesson'`,
      participantName: participants.name,
      isAbsenceReported: isLessonAbsenceReported,
      lessonNumber,
      lessonCount: individualPackages.lessonCount,
    })
    .from(individualLessons)
    .innerJoin(individualPackages, eq(individualPackages.id, individualLessons.packageId))
    .innerJoin(memberships, eq(memberships.id, individualLessons.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .where(matchFilter(individualLessons))
    .prepare('list_club_schedule_lessons'),
);

const getGroupsQuery = definePreparedQuery((database) =>
  database
    .select({ id: groups.id, name: groups.name })
    .from(groups)
    .where(
      and(
        eq(groups.clubId, sql.placeholder('clubId')),
        eq(groups.groupType, 'group'),
        isNull(groups.archivedAt),
      ),
    )
    .orderBy(collateUkrainian(groups.name))
    .prepare('list_club_schedule_groups'),
);

/** Lists a club's sessions and individual lessons by start. */
export async function listClubEntries(
  { database }: AppContext,
  filter: ClubEntryFilter,
): Promise<ClubEntry[]> {
  const entries = [
    ...(await getSessionsQuery(database).execute({ ...filter })),
    ...(await getLessonsQuery(database).execute({ ...filter })),
  ];
  return entries.sort(compareByStart);
}

export async function getClubSchedule(
  context: AppContext,
  clubId: string,
  range: DateRange,
): Promise<ClubSchedule> {
  const { name, timeZone } = await getClubSettings(context, clubId);
  return {
    clubName: name,
    timeZone,
    groups: await getGroupsQuery(context.database).execute({ clubId }),
    items: await listClubEntries(context, { ...range, clubId, plannedStartDate: range.startDate }),
  };
}
