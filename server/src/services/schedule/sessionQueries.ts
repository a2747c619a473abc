import { and, between, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';

import { sessionCounts } from './entryColumns.js';
import type { UserContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { membershipPeriods, memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import { isCoachedGroup, isGuardianOfMembership } from '../../policies/sessions.js';
import type { SessionDetails, SessionList, SessionListQuery } from '../../schemas/sessions.js';
import { NotFoundError } from '../../utils/errors.js';
import { collateUkrainian } from '../../utils/queries.js';
import { isSheetMemberMark, sheetMembers } from '../attendance/sheetMembers.js';
import { isPeriodOnSheet } from '../conditions.js';

/** Lists the sessions of the clubs that the caller coaches and those that their family attends. */
export async function listSessions(
  context: UserContext,
  { groupId, startDate, endDate }: SessionListQuery,
): Promise<SessionList> {
  const { database } = context;
  const isRequested = and(
    between(sessions.date, startDate, endDate),
    groupId ? eq(sessions.groupId, groupId) : undefined,
  );
  const coachedSessions = database
    .select(getTableColumns(sessions))
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(and(isRequested, isCoachedGroup(context)));
  const attendedSessions = database
    .select(getTableColumns(sessions))
    .from(sessions)
    .innerJoin(membershipPeriods, isPeriodOnSheet)
    .where(and(isRequested, isGuardianOfMembership(context, membershipPeriods.membershipId)));
  return { items: await coachedSessions.union(attendedSessions).orderBy(sql`starts_at, id`) };
}

function listFamilyMembers(
  context: UserContext,
  sessionId: string,
): Promise<SessionDetails['familyMembers']> {
  return context.database
    .select({
      membershipId: memberships.id,
      participantName: participants.name,
      mark: attendance.mark,
    })
    .from(sessions)
    .crossJoinLateral(sheetMembers)
    .innerJoin(memberships, eq(memberships.id, sheetMembers.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(attendance, isSheetMemberMark)
    .where(and(eq(sessions.id, sessionId), isGuardianOfMembership(context, memberships.id)))
    .orderBy(collateUkrainian(participants.name));
}

export async function getSessionDetails(
  context: UserContext,
  sessionId: string,
): Promise<SessionDetails> {
  const [session] = await context.database
    .select({
      ...getTableColumns(sessions),
      groupName: groups.name,
      clubName: clubs.name,
      address: clubs.address,
      timeZone: clubs.timeZone,
      isRecurring: isNotNull(sessions.slotId).mapWith(Boolean),
      isCoach: isCoachedGroup(context).mapWith(Boolean),
      counts: sessionCounts,
    })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .where(eq(sessions.id, sessionId));
  if (!session) throw new NotFoundError('session', sessionId);
  return {
    ...session,
    counts: session.isCoach ? session.counts : null,
    familyMembers: await listFamilyMembers(context, sessionId),
  };
}
