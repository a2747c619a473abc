import { and, eq, exists, inArray, or, type SQL, sql } from 'drizzle-orm';

import type { UserContext } from '../../config/context.js';
import { clubCoaches } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { guardians } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import { requireGroupCoach } from '../../policies/clubs.js';
import { ForbiddenError, NotFoundError } from '../../utils/errors.js';
import { isPeriodOnSheet } from '../conditions.js';

/** The `membershipPeriods` row belongs to one of the caller's participants. */
export function isFamilyPeriod({ database, userId }: UserContext): SQL {
  const membershipIds = database
    .select({ id: memberships.id })
    .from(guardians)
    .innerJoin(memberships, eq(memberships.participantId, guardians.participantId))
    .where(eq(guardians.userId, userId));
  return inArray(membershipPeriods.membershipId, membershipIds);
}

/** The `groups` row belongs to a club that the caller coaches. */
export function isCoachedGroup({ database, userId }: UserContext): SQL {
  return inArray(
    groups.clubId,
    database
      .select({ id: clubCoaches.clubId })
      .from(clubCoaches)
      .where(eq(clubCoaches.userId, userId)),
  );
}

/** Admits the club's coaches and the guardians of the students on the session's sheet. */
export async function requireSessionAccess(context: UserContext, sessionId: string): Promise<void> {
  const { database, userId } = context;
  const isGuardian = exists(
    database
      .select()
      .from(membershipPeriods)
      .where(and(isFamilyPeriod(context), isPeriodOnSheet)),
  );
  const [session] = await database
    .select({ hasAccess: sql<boolean>`${or(isCoachedGroup(context), isGuardian)}` })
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
    and(eq(membershipPeriods.groupId, groupId), isFamilyPeriod(context)),
  );
  if (periodCount === 0) await requireGroupCoach(context, groupId);
}
