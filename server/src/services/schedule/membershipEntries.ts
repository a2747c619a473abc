import { and, eq, type SQL, sql } from 'drizzle-orm';

import { isAbsenceReported, isLessonAbsenceReported } from './entryColumns.js';
import { attendance } from '../../models/attendance.js';
import { groups } from '../../models/groups.js';
import { individualLessons } from '../../models/lessons.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { passes } from '../../models/passes.js';
import { sessions } from '../../models/sessions.js';
import type { FamilyEntry } from '../../schemas/schedule.js';
import { queryBuilder } from '../../utils/queryBuilder.js';
import { isPassUsableOn, isPeriodOnSheet } from '../conditions.js';

const hasOneVisitLeft: SQL<boolean> = sql`(select count(*) = 1 and coalesce(min(${passes.visitsLeft}), 0) = 1
  from ${passes}
  where ${and(eq(passes.membershipId, memberships.id), isPassUsableOn(sessions.date))})`;

const sessionEntries = queryBuilder
  .select({
    entryType: sql<FamilyEntry['entryType']>`'session'`.as('entry_type'),
    id: sessions.id,
    date: sessions.date,
    startsAt: sessions.startsAt,
    originalStartsAt: sessions.originalStartsAt,
    durationMin: sessions.durationMin,
    cancelReason: sessions.cancelReason,
    status: sql<FamilyEntry['status']>`${sessions.status}::text`.as('entry_status'),
    groupName: sql<string | null>`${groups.name}`.as('group_name'),
    mark: sql<FamilyEntry['mark']>`${attendance.mark}`.as('mark'),
    isAbsenceReported: isAbsenceReported.as('is_absence_reported'),
    hasOneVisitLeft: hasOneVisitLeft.as('has_one_visit_left'),
  })
  .from(membershipPeriods)
  .innerJoin(sessions, isPeriodOnSheet)
  .innerJoin(groups, eq(groups.id, membershipPeriods.groupId))
  .leftJoin(
    attendance,
    and(
      eq(attendance.sessionId, sessions.id),
      eq(attendance.membershipId, membershipPeriods.membershipId),
    ),
  )
  .where(eq(membershipPeriods.membershipId, memberships.id));

const lessonEntries = queryBuilder
  .select({
    entryType: sql<FamilyEntry['entryType']>`'lesson'`,
    id: individualLessons.id,
    date: individualLessons.date,
    startsAt: individualLessons.startsAt,
    originalStartsAt: individualLessons.originalStartsAt,
    durationMin: individualLessons.durationMin,
    cancelReason: individualLessons.cancelReason,
    status: sql<FamilyEntry['status']>`${individualLessons.status}::text`,
    groupName: sql<string | null>`null::text`,
    mark: sql<FamilyEntry['mark']>`null::attendance_mark`,
    isAbsenceReported: isLessonAbsenceReported,
    hasOneVisitLeft: sql<boolean>`false`,
  })
  .from(individualLessons)
  .where(eq(individualLessons.membershipId, memberships.id));

/** A lateral subquery: the sessions on whose sheet the `memberships` row is, and its lessons. */
export const membershipEntries = sessionEntries.unionAll(lessonEntries).as('entries');
