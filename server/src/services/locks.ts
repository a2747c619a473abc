import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import { getGroupClubId } from './groups/groupQueries.js';
import type { AppContext } from '../config/context.js';
import { type ClubRow, clubs } from '../models/clubs.js';
import { type GroupRow, groups } from '../models/groups.js';
import { type MembershipRow, memberships } from '../models/memberships.js';
import { type ParticipantRow, participants } from '../models/participants.js';
import { type SessionRow, sessions } from '../models/sessions.js';
import { type UserRow, users } from '../models/users.js';
import { NotFoundError } from '../utils/errors.js';
import { definePreparedQuery } from '../utils/queries.js';

// Row locks last until the transaction ends. To avoid deadlocks, a transaction takes the ones it
// needs in this order: user, club, groups, sessions, memberships, participants. `no key update`
// leaves inserts of rows that reference the locked one unblocked.

/** Guards a user's e-mail, password, logins and number of participants. */
export async function lockUser(context: AppContext, userId: string): Promise<UserRow> {
  const [user] = await context.database
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) throw new NotFoundError('user', userId);
  return user;
}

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

/** The club's lock serializes the checks across its groups and the refresh of its listing. */
export async function lockGroupWithClub(context: AppContext, groupId: string): Promise<GroupRow> {
  await lockClub(context, await getGroupClubId(context, groupId));
  return lockGroup(context, groupId);
}

const getSessionLockQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(sessions)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .orderBy(sessions.id)
    .for('no key update')
    .prepare('lock_sessions'),
);

/** Guards a session's status, time and marks. */
export function lockSessions(context: AppContext, sessionIds: string[]): Promise<SessionRow[]> {
  return getSessionLockQuery(context.database).execute({ sessionIds });
}

/** `lockSessions` for the rows that satisfy `condition`. */
export async function lockMatchingSessions(
  { database }: AppContext,
  condition: SQL | undefined,
): Promise<void> {
  await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(condition)
    .orderBy(sessions.id)
    .for('no key update');
}

const getMembershipLockQuery = definePreparedQuery((database) =>
  database
    .select()
    .from(memberships)
    .where(sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`)
    .orderBy(memberships.id)
    .for('no key update')
    .prepare('lock_memberships'),
);

/** Guards a membership's periods, charges, payments, passes, packages and lessons. */
export function lockMemberships(
  context: AppContext,
  membershipIds: string[],
): Promise<MembershipRow[]> {
  return getMembershipLockQuery(context.database).execute({ membershipIds });
}

export async function lockMembership(
  context: AppContext,
  membershipId: string,
): Promise<MembershipRow> {
  const [membership] = await lockMemberships(context, [membershipId]);
  if (!membership) throw new NotFoundError('membership', membershipId);
  return membership;
}

/** Guards a participant's guardians and their invitations. Returns undefined for a deleted one. */
export async function lockParticipant(
  context: AppContext,
  participantId: string,
): Promise<ParticipantRow | undefined> {
  const [participant] = await context.database
    .select()
    .from(participants)
    .where(eq(participants.id, participantId))
    .for('no key update');
  return participant;
}
