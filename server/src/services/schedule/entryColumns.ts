import { and, between, eq, isNull, ne, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { attendance } from '../../models/attendance.js';
import { individualLessons } from '../../models/lessons.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { absenceNotices } from '../../models/notices.js';
import { sessions } from '../../models/sessions.js';
import { isNoticeForSession, isPeriodOnSheet } from '../conditions.js';

// Computed columns for queries over `sessions` and `individualLessons`.

/** The member of the `membershipPeriods` row has reported an absence from the `sessions` row. */
export const isAbsenceReported = sql<boolean>`exists (select from ${absenceNotices}
  where ${and(eq(absenceNotices.membershipId, membershipPeriods.membershipId), isNoticeForSession)})`;

/** Counts participants, because a backdated rejoin gives one participant overlapping periods. */
function countParticipants(periodCondition: SQL | undefined): SQL<number> {
  return sql`(select count(distinct ${memberships.participantId})::integer from ${membershipPeriods}
    join ${memberships} on ${eq(memberships.id, membershipPeriods.membershipId)}
    where ${periodCondition})`;
}

/** Two index scans that spare most members the lookup of `isAbsenceReported`. */
const mayHaveNotice = sql`${membershipPeriods.membershipId} = any(array(
  select ${absenceNotices.membershipId} from ${absenceNotices}
  where ${absenceNotices.clubId} = ${sessions.clubId} and ${absenceNotices.endDate} >= ${sessions.date}
  union all
  select ${absenceNotices.membershipId} from ${absenceNotices}
  where ${absenceNotices.sessionId} = ${sessions.id}))`;

export const sessionCounts = {
  studentCount: countParticipants(isPeriodOnSheet),
  reportedAbsenceCount: countParticipants(and(isPeriodOnSheet, mayHaveNotice, isAbsenceReported)),
  presentCount: sql<number>`(select count(*)::integer from ${attendance}
    where ${and(eq(attendance.sessionId, sessions.id), eq(attendance.mark, 'present'))})`,
};

/** A notice for a date range covers the `individualLessons` row. */
export const isLessonAbsenceReported = sql<boolean>`exists (select from ${absenceNotices}
  where ${and(
    eq(absenceNotices.membershipId, individualLessons.membershipId),
    isNull(absenceNotices.sessionId),
    between(individualLessons.date, absenceNotices.startDate, absenceNotices.endDate),
  )})`;

const packageLessons = alias(individualLessons, 'package_lessons');

/** The lesson's position, from 1, among the non-cancelled lessons of its package. */
export const lessonNumber = sql<number>`(select count(*)::integer
  from ${individualLessons} as ${packageLessons}
  where ${and(
    eq(packageLessons.packageId, individualLessons.packageId),
    ne(packageLessons.status, 'cancelled'),
    sql`(${packageLessons.startsAt}, ${packageLessons.id}) <= (${individualLessons.startsAt}, ${individualLessons.id})`,
  )})`;
