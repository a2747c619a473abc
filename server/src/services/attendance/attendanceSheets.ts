import { and, eq, sql } from 'drizzle-orm';

import { isSheetMemberMark, sheetMembers } from './sheetMembers.js';
import type { AppContext, UserContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { absenceNotices } from '../../models/notices.js';
import { participants } from '../../models/participants.js';
import { sessions } from '../../models/sessions.js';
import type { AttendanceSheet, AttendanceSheetList } from '../../schemas/attendance.js';
import { NotFoundError } from '../../utils/errors.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { clubToday, isNoticeForSession } from '../conditions.js';
import {
  createStudentSummary,
  studentNameOrder,
  studentSummaryColumns,
} from '../students/studentSummary.js';

type CompactSheet = AttendanceSheetList['items'][number];

const PREFETCH_DAY_COUNT = 7;

const sessionColumns = {
  id: sessions.id,
  clubId: sessions.clubId,
  clubName: clubs.name,
  groupId: sessions.groupId,
  groupName: groups.name,
  date: sessions.date,
  startsAt: sessions.startsAt,
  durationMin: sessions.durationMin,
  status: sessions.status,
  timeZone: clubs.timeZone,
  currency: clubs.currency,
};

const markColumns = {
  mark: attendance.mark,
  absenceReason: sql<string | null>`(
    select ${absenceNotices.reason} from ${absenceNotices}
    where ${absenceNotices.membershipId} = ${sheetMembers.membershipId} and ${isNoticeForSession}
    order by ${absenceNotices.createdAt} desc limit 1
  )`,
};

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select(sessionColumns)
    .from(sessions)
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('get_sheet_session'),
);

const getSheetStudentsQuery = definePreparedQuery((database) =>
  database
    .select({ ...studentSummaryColumns, ...markColumns })
    .from(sessions)
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .crossJoinLateral(sheetMembers)
    .innerJoin(memberships, eq(memberships.id, sheetMembers.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .leftJoin(attendance, isSheetMemberMark)
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .orderBy(...studentNameOrder)
    .prepare('list_sheet_students'),
);

export async function getAttendanceSheet(
  { database, clock }: AppContext,
  sessionId: string,
): Promise<AttendanceSheet> {
  const [[session], studentRows] = await Promise.all([
    getSessionQuery(database).execute({ sessionId }),
    getSheetStudentsQuery(database).execute({ sessionId, now: clock.getNow() }),
  ]);
  if (!session) throw new NotFoundError('session', sessionId);
  const items = studentRows.map((row) => ({
    mark: row.mark ?? undefined,
    absenceReason: row.absenceReason ?? undefined,
    ...createStudentSummary(row),
  }));
  return { session, items };
}

const getCoachSessionsQuery = definePreparedQuery((database) =>
  database
    .select(sessionColumns)
    .from(clubCoaches)
    .innerJoin(clubs, eq(clubs.id, clubCoaches.clubId))
    .innerJoin(sessions, eq(sessions.clubId, clubs.id))
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .where(
      and(
        eq(clubCoaches.userId, sql.placeholder('userId')),
        sql`${sessions.date} between ${clubToday} - ${PREFETCH_DAY_COUNT}::int
          and ${clubToday} + ${PREFETCH_DAY_COUNT}::int`,
      ),
    )
    .orderBy(sessions.startsAt, sessions.id)
    .prepare('list_prefetch_sessions'),
);

const getEntriesQuery = definePreparedQuery((database) =>
  database
    .select({ sessionId: sessions.id, membershipId: sheetMembers.membershipId, ...markColumns })
    .from(sessions)
    .crossJoinLateral(sheetMembers)
    .leftJoin(attendance, isSheetMemberMark)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('list_prefetch_entries'),
);

const getStudentsQuery = definePreparedQuery((database) =>
  database
    .select(studentSummaryColumns)
    .from(memberships)
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .where(sql`${memberships.id} = any(${sql.placeholder('membershipIds')})`)
    .orderBy(...studentNameOrder)
    .prepare('list_prefetch_students'),
);

/** Returns the sheets around today of every club that the user coaches, with each student once. */
export async function listAttendanceSheets({
  database,
  clock,
  userId,
}: UserContext): Promise<AttendanceSheetList> {
  const now = clock.getNow();
  const sessionRows = await getCoachSessionsQuery(database).execute({ userId, now });
  const sessionIds = sessionRows.map(({ id }) => id);
  const entryRows = await getEntriesQuery(database).execute({ sessionIds });
  const membershipIds = [...new Set(entryRows.map(({ membershipId }) => membershipId))];
  const studentRows = await getStudentsQuery(database).execute({ membershipIds, now });

  const studentIndexes = new Map(studentRows.map((row, index) => [row.membershipId, index]));
  const sheetsBySessionId = new Map<string, CompactSheet>(
    sessionRows.map((session) => [session.id, { session, entries: [] }]),
  );
  for (const { sessionId, membershipId, mark, absenceReason } of entryRows) {
    const studentIndex = studentIndexes.get(membershipId);
    if (studentIndex === undefined) continue;
    sheetsBySessionId.get(sessionId)?.entries.push({
      studentIndex,
      mark: mark ?? undefined,
      absenceReason: absenceReason ?? undefined,
    });
  }

  const items = [...sheetsBySessionId.values()];
  for (const { entries } of items)
    entries.sort((left, right) => left.studentIndex - right.studentIndex);
  return { items, students: studentRows.map(createStudentSummary) };
}
