import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { charges } from '../models/finance.js';
import { membershipPeriods } from '../models/memberships.js';
import { absenceNotices } from '../models/notices.js';
import { passes } from '../models/passes.js';
import { sessions } from '../models/sessions.js';

// SQL conditions for the rules that several subjects query by.

/** A `YYYY-MM-DD` value, a date column or a placeholder. */
type DateOperand = string | SQLWrapper;

/** The `membershipPeriods` row is active on `date`. */
export function isPeriodActiveOn(date: DateOperand): SQL {
  return sql`(${membershipPeriods.status} = 'active'
    and ${membershipPeriods.startDate} <= ${date}
    and (${membershipPeriods.endDate} is null or ${membershipPeriods.endDate} > ${date}))`;
}

/** The `membershipPeriods` row puts its member on the attendance sheet of the `sessions` row. */
export const isPeriodOnSheet = sql`(${membershipPeriods.groupId} = ${sessions.groupId}
  and ${isPeriodActiveOn(sessions.date)})`;

/** The `absenceNotices` row covers the `sessions` row. */
export const isNoticeForSession = sql`(${absenceNotices.sessionId} = ${sessions.id}
  or (${absenceNotices.sessionId} is null
    and ${sessions.date} between ${absenceNotices.startDate} and ${absenceNotices.endDate}))`;

/** The `charges` row is a debt when the club's date is `today`. */
export function isChargeOverdue(today: DateOperand): SQL {
  return sql`(${charges.status} = 'due' and ${charges.dueDate} < ${today})`;
}

/** The `passes` row can cover a visit on `date`. */
export function isPassUsableOn(date: DateOperand): SQL {
  return sql`(${passes.cancelledAt} is null
    and ${passes.validFrom} <= ${date} and ${passes.validTo} >= ${date}
    and (${passes.visitsLeft} is null or ${passes.visitsLeft} > 0))`;
}
