import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { clubRules, clubs } from '../models/clubs.js';
import { charges } from '../models/finance.js';
import { absenceNotices } from '../models/notices.js';
import { passes } from '../models/passes.js';
import { sessions } from '../models/sessions.js';

// SQL conditions for the rules that several subjects query by.

export { isPeriodActiveOn, isPeriodOnSheet } from '../models/periodConditions.js';

/** A `YYYY-MM-DD` value, a date column or a placeholder. */
type DateOperand = string | SQLWrapper;

/** The date at `instant` in the time zone of the `clubs` row. */
export function getClubDate(instant: Date | SQLWrapper): SQL<string> {
  return sql`(${instant}::timestamptz at time zone ${clubs.timeZone})::date`;
}

/** The date of the `clubs` row at the placeholder `now`. */
export const clubToday = getClubDate(sql.placeholder('now'));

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

/** Joins the `clubRules` row of a club's current version. */
export const isCurrentRulesVersion = sql`(${clubRules.clubId} = ${clubs.id}
  and ${clubRules.version} = ${clubs.rulesVersion})`;
