import { eq, inArray } from 'drizzle-orm';

import type { AppContext } from '../config/context.js';
import { type ClubRow, clubs } from '../models/clubs.js';
import { type GroupRow, groups } from '../models/groups.js';
import { type MembershipRow, memberships } from '../models/memberships.js';
import { type SessionRow, sessions } from '../models/sessions.js';
import { NotFoundError } from '../utils/errors.js';

// Row locks last until the transaction ends. To rule out deadlocks, a transaction takes the ones it
// needs in this order: club, groups, sessions, memberships. `no key update` leaves inserts of rows
// that reference the locked one unblocked.

export async function lockClub(context: AppContext, clubId: string): Promise<ClubRow> {
  const [club] = await context.database
    .select()
    .from(clubs)
    .where(eq(clubs.id, clubId))
    .for('no key update');
  if (!club) throw new NotFoundError('club', clubId);
  return club;
}

/** Guards a group's capacity, applications and generated sessions. */
export function lockGroups(context: AppContext, groupIds: string[]): Promise<GroupRow[]> {
  return context.database
    .select()
    .from(groups)
    .where(inArray(groups.id, groupIds))
    .orderBy(groups.id)
    .for('no key update');
}

export async function lockGroup(context: AppContext, groupId: string): Promise<GroupRow> {
  const [group] = await lockGroups(context, [groupId]);
  if (!group) throw new NotFoundError('group', groupId);
  return group;
}

/** Guards a session's status, time and marks. */
export function lockSessions(context: AppContext, sessionIds: string[]): Promise<SessionRow[]> {
  return context.database
    .select()
    .from(sessions)
    .where(inArray(sessions.id, sessionIds))
    .orderBy(sessions.id)
    .for('no key update');
}

/** Guards a membership's periods, charges, payments, passes, packages and lessons. */
export function lockMemberships(
  context: AppContext,
  membershipIds: string[],
): Promise<MembershipRow[]> {
  return context.database
    .select()
    .from(memberships)
    .where(inArray(memberships.id, membershipIds))
    .orderBy(memberships.id)
    .for('no key update');
}

export async function lockMembership(
  context: AppContext,
  membershipId: string,
): Promise<MembershipRow> {
  const [membership] = await lockMemberships(context, [membershipId]);
  if (!membership) throw new NotFoundError('membership', membershipId);
  return membership;
}
