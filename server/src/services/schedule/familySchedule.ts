import { and, between, eq, gt, gte, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { membershipEntries } from './membershipEntries.js';
import type { AppContext, UserContext } from '../../config/context.js';
import { applications } from '../../models/applications.js';
import { clubs } from '../../models/clubs.js';
import { memberships } from '../../models/memberships.js';
import { guardians, participants } from '../../models/participants.js';
import type { FamilyEntry, FamilySchedule, FamilyScheduleQuery } from '../../schemas/schedule.js';
import { getEarliestCurrentDate } from '../../utils/dates.js';
import { collateUkrainian, definePreparedQuery, getSingleRow } from '../../utils/queries.js';

/** The `guardians` row is the user's, for `participantId` or, when that is null, for anyone. */
const isSelectedParticipant = and(
  eq(guardians.userId, sql.placeholder('userId')),
  eq(
    guardians.participantId,
    sql`coalesce(${sql.placeholder('participantId')}, ${guardians.participantId})`,
  ),
);

const summaryColumns = {
  date: membershipEntries.date,
  startsAt: membershipEntries.startsAt,
  groupName: membershipEntries.groupName,
  timeZone: clubs.timeZone,
};

const getEntriesQuery = definePreparedQuery((database) =>
  database
    .select({
      ...summaryColumns,
      entryType: membershipEntries.entryType,
      id: membershipEntries.id,
      originalStartsAt: membershipEntries.originalStartsAt,
      durationMin: membershipEntries.durationMin,
      status: membershipEntries.status,
      cancelReason: membershipEntries.cancelReason,
      mark: membershipEntries.mark,
      isAbsenceReported: membershipEntries.isAbsenceReported,
      hasOneVisitLeft: membershipEntries.hasOneVisitLeft,
      clubName: clubs.name,
      address: clubs.address,
      membershipId: memberships.id,
      participantId: participants.id,
      participantName: participants.name,
    })
    .from(guardians)
    .innerJoin(participants, eq(participants.id, guardians.participantId))
    .innerJoin(memberships, eq(memberships.participantId, guardians.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .innerJoinLateral(
      membershipEntries,
      between(membershipEntries.date, sql.placeholder('startDate'), sql.placeholder('endDate')),
    )
    .where(isSelectedParticipant)
    .orderBy(
      membershipEntries.startsAt,
      collateUkrainian(participants.name),
      membershipEntries.mark,
      memberships.joinDate,
    )
    .prepare('list_family_schedule_entries'),
);

const getNextEntryQuery = definePreparedQuery((database) =>
  database
    .select(summaryColumns)
    .from(guardians)
    .innerJoin(memberships, eq(memberships.participantId, guardians.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .innerJoinLateral(
      membershipEntries,
      and(
        gte(membershipEntries.date, sql.placeholder('earliestDate')),
        gt(membershipEntries.startsAt, sql.placeholder('now')),
        eq(membershipEntries.status, 'planned'),
      ),
    )
    .where(isSelectedParticipant)
    .orderBy(membershipEntries.startsAt)
    .limit(1)
    .prepare('get_next_family_schedule_entry'),
);

const getCountsQuery = definePreparedQuery((database) => {
  const membershipCount = database.$count(
    memberships,
    eq(memberships.participantId, guardians.participantId),
  );
  const applicationCount = database.$count(
    applications,
    and(
      eq(applications.participantId, guardians.participantId),
      eq(applications.status, 'pending'),
    ),
  );
  return database
    .select({
      membershipCount: sql`coalesce(sum(${membershipCount}), 0)`.mapWith(Number),
      pendingApplicationCount: sql`coalesce(sum(${applicationCount}), 0)`.mapWith(Number),
    })
    .from(guardians)
    .where(isSelectedParticipant)
    .prepare('get_family_schedule_counts');
});

/** Lists the sessions and lessons of the user's participants by start, one entry a participant. */
export async function listFamilyEntries(
  { database }: AppContext,
  userId: string,
  query: FamilyScheduleQuery,
): Promise<FamilyEntry[]> {
  const entries = await getEntriesQuery(database).execute({
    ...query,
    userId,
    participantId: query.participantId ?? null,
  });
  // A backdated rejoin yields one row per membership. The marked one sorts first.
  return uniqBy(entries, (entry) => `${entry.id}:${entry.participantId}`);
}

export async function getFamilySchedule(
  context: UserContext,
  query: FamilyScheduleQuery,
): Promise<FamilySchedule> {
  const { database, clock, userId } = context;
  const now = clock.getNow();
  const filter = { userId, participantId: query.participantId ?? null };
  const [nextEntry = null] = await getNextEntryQuery(database).execute({
    ...filter,
    now: now.toISOString(),
    earliestDate: getEarliestCurrentDate(now),
  });
  return {
    ...getSingleRow(await getCountsQuery(database).execute(filter)),
    nextEntry,
    items: await listFamilyEntries(context, userId, query),
  };
}
