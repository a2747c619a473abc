import { and, between, count, desc, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { attendance, type AttendanceRow } from '../../models/attendance.js';
import { clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { individualLessons } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { AttendanceHistory, AttendanceTotals } from '../../schemas/attendance.js';
import type { DateRange } from '../../schemas/common.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { queryBuilder } from '../../utils/queryBuilder.js';
import { isFamilyMembership, isRequestedMembership } from '../students/membershipScopes.js';

type Mark = AttendanceRow['mark'];
type HistoryReader = (
  context: AppContext,
  placeholderValues: Record<string, string | null>,
) => Promise<AttendanceHistory>;

/** A lateral subquery: the individual lessons and marked sessions of the `memberships` row. */
const records = queryBuilder
  .select({
    id: sql<string>`${individualLessons.id}`.as('record_id'),
    groupId: sql<string | null>`null::uuid`.as('record_group_id'),
    date: individualLessons.date,
    startsAt: individualLessons.startsAt,
    mark: sql<Mark>`case ${individualLessons.status} when 'held' then 'present' else 'absent' end`.as(
      'mark',
    ),
  })
  .from(individualLessons)
  .where(
    and(
      eq(individualLessons.membershipId, memberships.id),
      inArray(individualLessons.status, ['held', 'missed']),
    ),
  )
  .unionAll(
    queryBuilder
      .select({
        id: sessions.id,
        groupId: sessions.groupId,
        date: sessions.date,
        startsAt: sessions.startsAt,
        mark: sql<Mark>`${attendance.mark}::text`,
      })
      .from(attendance)
      .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
      .where(and(eq(attendance.membershipId, memberships.id), ne(sessions.status, 'cancelled'))),
  )
  .as('records');

function calculateTotals(countMarks: (mark: Mark) => number): AttendanceTotals {
  const presentCount = countMarks('present');
  const absentCount = countMarks('absent');
  const ratedCount = presentCount + absentCount;
  return {
    presentCount,
    absentCount,
    excusedCount: countMarks('excused'),
    rate: ratedCount > 0 ? presentCount / ratedCount : null,
  };
}

function defineHistoryReader(statementName: string, membershipCondition: SQL): HistoryReader {
  const getHistoryQuery = definePreparedQuery((database) =>
    database
      .select({
        id: records.id,
        membershipId: memberships.id,
        participantName: participants.name,
        clubName: clubs.name,
        groupName: groups.name,
        date: records.date,
        startsAt: records.startsAt,
        timeZone: clubs.timeZone,
        mark: records.mark,
      })
      .from(memberships)
      .innerJoin(participants, eq(participants.id, memberships.participantId))
      .innerJoin(clubs, eq(clubs.id, memberships.clubId))
      .crossJoinLateral(records)
      .leftJoin(groups, eq(groups.id, records.groupId))
      .where(
        and(
          membershipCondition,
          between(records.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
        ),
      )
      .orderBy(desc(records.startsAt), memberships.id)
      .prepare(statementName),
  );

  return async ({ database }, placeholderValues) => {
    const items = await getHistoryQuery(database).execute(placeholderValues);
    const totals = calculateTotals((mark) => items.filter((item) => item.mark === mark).length);
    return { items, totals };
  };
}

const readMembershipHistory = defineHistoryReader(
  'list_membership_attendance',
  isRequestedMembership,
);
const readFamilyHistory = defineHistoryReader('list_family_attendance', isFamilyMembership);

export function getMembershipAttendance(
  context: AppContext,
  membershipId: string,
  dateRange: DateRange,
): Promise<AttendanceHistory> {
  return readMembershipHistory(context, { membershipId, ...dateRange });
}

export function getFamilyAttendance(
  context: UserContext,
  { participantId, ...dateRange }: DateRange & { participantId?: string },
): Promise<AttendanceHistory> {
  return readFamilyHistory(context, {
    userId: context.userId,
    participantId: participantId ?? null,
    ...dateRange,
  });
}

const getMarkCountsQuery = definePreparedQuery((database) =>
  database
    .select({ mark: records.mark, markCount: count() })
    .from(memberships)
    .crossJoinLateral(records)
    .where(isRequestedMembership)
    .groupBy(records.mark)
    .prepare('count_membership_marks'),
);

/** Returns the totals of a membership's whole history. */
export async function getAttendanceTotals(
  { database }: AppContext,
  membershipId: string,
): Promise<AttendanceTotals> {
  const rows = await getMarkCountsQuery(database).execute({ membershipId });
  return calculateTotals((mark) => rows.find((row) => row.mark === mark)?.markCount ?? 0);
}
