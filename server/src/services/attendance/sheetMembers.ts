import { and, eq } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';

import { attendance } from '../../models/attendance.js';
import { membershipPeriods } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { isPeriodOnSheet } from '../conditions.js';

const queryBuilder = new QueryBuilder({ casing: 'snake_case' });

/**
 * A lateral subquery: the members of the `sessions` row's group on its date. A student who has a
 * mark stays on the sheet after a pause, a transfer or a move of the session.
 */
export const sheetMembers = queryBuilder
  .select({ membershipId: membershipPeriods.membershipId })
  .from(membershipPeriods)
  .where(isPeriodOnSheet)
  .union(
    queryBuilder
      .select({ membershipId: attendance.membershipId })
      .from(attendance)
      .where(eq(attendance.sessionId, sessions.id)),
  )
  .as('sheet_members');

/** The `attendance` row is the mark of the `sheetMembers` row. */
export const isSheetMemberMark = and(
  eq(attendance.sessionId, sessions.id),
  eq(attendance.membershipId, sheetMembers.membershipId),
);
