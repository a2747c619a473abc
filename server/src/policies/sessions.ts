import { and, type Column, eq, exists, inArray, or, type SQL, sql } from 'drizzle-orm';

import { requireGroupCoach } from './clubs.js';
import { selectCoachedClubIds } from './userScopes.js';
import type { UserContext } from '../config/context.js';
import { attendance } from '../models/attendance.js';
import { groups } from '../models/groups.js';
import { membershipPeriods, memberships } from '../models/memberships.js';
import { guardians } from '../models/participants.js';
import { isPeriodOnSheet } from '../models/periodConditions.js';
import { sessions } from '../models/sessions.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';

/** `membershipId` is a membership of one of the caller's participants. */
export function isGuardianOfMembership(
  { database, userId }: UserContext,
  membershipId: Column,
): SQL {
  const membershipIds = database
    .select({ id: memberships.id })
    .from(guardians)
    .innerJoin(memberships, eq(memberships.participantId, guardians.participantId))
    .where(eq(guardians.userId, userId));
  return inArray(membershipId, membershipIds);
}

/** The `groups` row belongs to a club that the caller coaches. */
export function isCoachedGroup({ userId }: UserContext): SQL {
  return inArray(groups.clubId, selectCoachedClubIds(userId));
}

/** Admits the club's coaches and the guardians of the students on the session's sheet. */
export async function requireSessionAccess(context: UserContext, sessionId: string): Promise<void> {
  const { database, userId } = context;
  const hasFamilyPeriod = exists(
    database
      .select()
      .from(membershipPeriods)
      .where(and(isGuardianOfMembership(context, membershipPeriods.membershipId), isPeriodOnSheet)),
  );
  const hasFamilyMark = exists(
    database
      .select()
      .from(attendance)
      .where(
        and(
          isGuardianOfMembership(context, attendance.membershipId),
          eq(attendance.sessionId, sessions.id),
        ),
      ),
  );
  const [session] = await database
    .select({
      hasAccess: sql<boolean>`${or(isCoachedGroup(context), hasFamilyPeriod, hasFamilyMark)}`,
    })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(eq(sessions.id, sessionId));
  if (!session) throw new NotFoundError('session', sessionId);
  if (!session.hasAccess)
    throw new ForbiddenError(`userId=${userId} has no access to sessionId=${sessionId}`);
}

/** Admits the club's coaches and the guardians of the group's present and former members. */
export async function requireGroupScheduleAccess(
  context: UserContext,
  groupId: string,
): Promise<void> {
  const periodCount = await context.database.$count(
    membershipPeriods,
    and(
      eq(membershipPeriods.groupId, groupId),
      isGuardianOfMembership(context, membershipPeriods.membershipId),
    ),
  );
  if (periodCount === 0) await requireGroupCoach(context, groupId);
}
