import { sql } from 'drizzle-orm';

import { attendance } from '../../models/attendance.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { clubToday } from '../conditions.js';

// A literal: with a parameter as the limit, PostgreSQL would plan each execution again.
const WARNING_ABSENCE_COUNT = sql.raw('2');

/** Reads every mark of the member. */
const areLatestMarksAbsences = sql`(
  select count(*) = ${WARNING_ABSENCE_COUNT} from (
    select ${attendance.mark} from ${attendance}
    join ${sessions} on ${sessions.id} = ${attendance.sessionId}
    where ${attendance.membershipId} = ${memberships.id} and ${sessions.status} <> 'cancelled'
    order by ${sessions.startsAt} desc limit ${WARNING_ABSENCE_COUNT}
  ) as latest_marks where latest_marks.mark = 'absent'
)`;

/** Reads only the group's latest sessions since the member's last transfer, pause or resume. */
const hasRecentNonAbsence = sql`(
  select bool_or(latest_sessions.mark <> 'absent') from (
    select (
      select ${attendance.mark} from ${attendance}
      where ${attendance.sessionId} = ${sessions.id} and ${attendance.membershipId} = ${memberships.id}
    ) from ${sessions}
    where ${sessions.groupId} = ${memberships.groupId} and ${sessions.status} <> 'cancelled'
      and ${sessions.date} <= ${clubToday} and ${sessions.date} > (
        select max(${membershipPeriods.startDate}) from ${membershipPeriods}
        where ${membershipPeriods.membershipId} = ${memberships.id})
    order by ${sessions.date} desc, ${sessions.startsAt} desc limit ${WARNING_ABSENCE_COUNT}
  ) as latest_sessions
)`;

/**
 * The latest marks of the `memberships` row are absences. The first branch decides for most members
 * at a cost that does not grow with their history.
 */
export const hasConsecutiveAbsences = sql<boolean>`case when ${hasRecentNonAbsence} then false else ${areLatestMarksAbsences} end`;
