import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { membershipPeriods } from './memberships.js';
import { sessions } from './sessions.js';

// SQL conditions that both policies and services query by.

/** The `membershipPeriods` row is active on `date`. */
export function isPeriodActiveOn(date: string | SQLWrapper): SQL {
  return sql`(${membershipPeriods.status} = 'active'
    and ${membershipPeriods.startDate} <= ${date}
    and (${membershipPeriods.endDate} is null or ${membershipPeriods.endDate} > ${date}))`;
}

/** The `membershipPeriods` row puts its member on the attendance sheet of the `sessions` row. */
export const isPeriodOnSheet = sql`(${membershipPeriods.groupId} = ${sessions.groupId}
  and ${isPeriodActiveOn(sessions.date)})`;
