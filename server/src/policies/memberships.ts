import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgColumn } from 'drizzle-orm/pg-core';

import type { UserContext } from '../config/context.js';
import { clubCoaches } from '../models/clubs.js';
import { memberships } from '../models/memberships.js';
import { guardians } from '../models/participants.js';
import { ForbiddenError, NotFoundError } from '../utils/errors.js';
import { definePreparedQuery } from '../utils/queries.js';

export interface MembershipAccess {
  isCoach: boolean;
  isGuardian: boolean;
}

interface MembershipRowColumns {
  id: PgColumn;
  membershipId: AnyPgColumn<{ data: string; notNull: true }>;
}

const getAccessQuery = definePreparedQuery((database) => {
  const userId = sql.placeholder('userId');
  return database
    .select({ coachUserId: clubCoaches.userId, guardianUserId: guardians.userId })
    .from(memberships)
    .leftJoin(
      clubCoaches,
      and(eq(clubCoaches.clubId, memberships.clubId), eq(clubCoaches.userId, userId)),
    )
    .leftJoin(
      guardians,
      and(eq(guardians.participantId, memberships.participantId), eq(guardians.userId, userId)),
    )
    .where(eq(memberships.id, sql.placeholder('membershipId')))
    .prepare('get_membership_access');
});

/** Admits the club's coaches and the participant's guardians, also after the member has left. */
export async function requireMembershipAccess(
  { database, userId }: UserContext,
  membershipId: string,
): Promise<MembershipAccess> {
  const [row] = await getAccessQuery(database).execute({ membershipId, userId });
  if (!row) throw new NotFoundError('membership', membershipId);
  if (!row.coachUserId && !row.guardianUserId) {
    throw new ForbiddenError(`userId=${userId} has no access to membershipId=${membershipId}`);
  }
  return { isCoach: row.coachUserId !== null, isGuardian: row.guardianUserId !== null };
}

export async function requireMembershipGuardian(
  context: UserContext,
  membershipId: string,
): Promise<void> {
  const { isGuardian } = await requireMembershipAccess(context, membershipId);
  if (!isGuardian) {
    throw new ForbiddenError(
      `userId=${context.userId} is not a guardian for membershipId=${membershipId}`,
    );
  }
}

/** `requireMembershipAccess` for a row that belongs to a membership, such as a charge or a pass. */
export async function requireMembershipRowAccess(
  context: UserContext,
  columns: MembershipRowColumns,
  id: string,
): Promise<MembershipAccess> {
  const [row] = await context.database
    .select({ membershipId: columns.membershipId })
    .from(columns.id.table)
    .where(eq(columns.id, id));
  if (!row) throw new NotFoundError(getTableName(columns.id.table), id);
  return requireMembershipAccess(context, row.membershipId);
}

/** Admits only the guardians of the membership that a row belongs to. */
export async function requireMembershipRowGuardian(
  context: UserContext,
  columns: MembershipRowColumns,
  id: string,
): Promise<void> {
  const { isGuardian } = await requireMembershipRowAccess(context, columns, id);
  if (!isGuardian)
    throw new ForbiddenError(`userId=${context.userId} is not a guardian for id=${id}`);
}
