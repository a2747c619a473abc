import { and, between, eq, getTableColumns } from 'drizzle-orm';

import { compareByStart } from './entryRules.js';
import type { AppContext } from '../../config/context.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { type IndividualLessonRow, individualLessons } from '../../models/lessons.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { DateRange } from '../../schemas/common.js';

export interface CoachEntry extends Pick<
  IndividualLessonRow,
  'id' | 'startsAt' | 'durationMin' | 'status' | 'cancelReason'
> {
  /** The group's name for a session, the student's for a lesson. */
  title: string;
  clubName: string;
  address: string;
}

/** Lists the sessions and lessons of every club that `userId` coaches, by start. */
export async function listCoachEntries(
  { database }: AppContext,
  userId: string,
  { startDate, endDate }: DateRange,
): Promise<CoachEntry[]> {
  const clubColumns = { clubName: clubs.name, address: clubs.address };
  const isCoachedClub = and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.userId, userId));
  const sessionEntries = await database
    .select({ ...getTableColumns(sessions), ...clubColumns, title: groups.name })
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .innerJoin(clubCoaches, isCoachedClub)
    .where(between(sessions.date, startDate, endDate));
  const lessonEntries = await database
    .select({ ...getTableColumns(individualLessons), ...clubColumns, title: participants.name })
    .from(individualLessons)
    .innerJoin(memberships, eq(memberships.id, individualLessons.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(clubs, eq(clubs.id, individualLessons.clubId))
    .innerJoin(clubCoaches, isCoachedClub)
    .where(between(individualLessons.date, startDate, endDate));
  return [...sessionEntries, ...lessonEntries].sort(compareByStart);
}
