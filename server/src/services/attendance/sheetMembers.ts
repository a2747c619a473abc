import { and, eq, notInArray } from 'drizzle-orm';

import { attendance } from '../../models/attendance.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { queryBuilder } from '../../utils/queryBuilder.js';
import { isPeriodOnSheet } from '../conditions.js';

const markedParticipantIds = queryBuilder
  .select({ participantId: memberships.participantId })
  .from(attendance)
  .innerJoin(memberships, eq(memberships.id, attendance.membershipId))
  .where(eq(attendance.sessionId, sessions.id));

/**
 * A lateral subquery: the members of the `sessions` row's group on its date. A student who has a
 * mark stays on the sheet after a pause, a transfer or a move of the session. One who left and
 * rejoined has two memberships, and is listed under the marked one, else the earlier one.
 */
export const sheetMembers = queryBuilder
  .selectDistinctOn([memberships.participantId], { membershipId: membershipPeriods.membershipId })
  .from(membershipPeriods)
  .innerJoin(memberships, eq(memberships.id, membershipPeriods.membershipId))
  .where(and(isPeriodOnSheet, notInArray(memberships.participantId, markedParticipantIds)))
  .orderBy(memberships.participantId, membershipPeriods.startDate, memberships.id)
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
