import { sql } from 'drizzle-orm';

import { attendance } from '../../models/attendance.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { clubToday } from '../conditions.js';

// A literal: with a parameter as the limit, PostgreSQL would plan each execution again.
const WARNING_ABSENCE_COUNT = sql.raw('2');
const RECENT_DAY_COUNT = 21;

/** Reads every mark of the member. */
const areLatestMarksAbsences = sql`(
  select count(*) = ${WARNING_ABSENCE_COUNT} from (
    select ${attendance.mark} from ${attendance}
    join ${sessions} on ${sessions.id} = ${attendance.sessionId}
    where ${attendance.membershipId} = ${memberships.id} and ${sessions.status} <> 'cancelled'
    order by ${sessions.startsAt} desc limit ${WARNING_ABSENCE_COUNT}
  ) as latest_marks where latest_marks.mark = 'absent'
)`;

/**
 * Reads only the group's recent sessions since the member's last transfer, pause or resume. The
 * lateral join makes PostgreSQL read them newest first and stop at the first non-absence.
 */
const hasRecentNonAbsence = sql`exists (
  select from (
    select session_mark.mark from ${sessions} cross join lateral (
      select ${attendance.mark} from ${attendance}
      where ${attendance.sessionId} = ${sessions.id} and ${attendance.membershipId} = ${memberships.id}
      limit 1
    ) as session_mark
    where ${sessions.groupId} = ${memberships.groupId} and ${sessions.status} <> 'cancelled'
      and ${sessions.date} <= ${clubToday}
      and ${sessions.date} > greatest(${clubToday} - ${RECENT_DAY_COUNT}::int, (
        select max(${membershipPeriods.startDate}) from ${membershipPeriods}
        where ${membershipPeriods.membershipId} = ${memberships.id}))
    order by ${sessions.date} desc, ${sessions.startsAt} desc limit ${WARNING_ABSENCE_COUNT}
  ) as recent_marks where recent_marks.mark <> 'absent'
)`;

/**
 * The latest marks of the `memberships` row are absences. The first branch decides for most members
 * at a cost that does not grow with their history.
 */
export const hasConsecutiveAbsences = sql<boolean>`case when ${hasRecentNonAbsence} then false else ${areLatestMarksAbsences} end`;
