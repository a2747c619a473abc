import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { addMonths } from '../../utils/dates.js';

/** `dateColumn` is within `month` (`YYYY-MM`). */
export function isInMonth(dateColumn: SQLWrapper, month: string): SQL {
  const startDate = `${month}-01`;
  return sql`(${dateColumn} >= ${startDate} and ${dateColumn} < ${addMonths(startDate, 1)})`;
}
