import { sql } from 'drizzle-orm';

import type { MarkVersion } from './markConflicts.js';
import { isSheetMemberMark, sheetMembers } from './sheetMembers.js';
import type { AppContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { type SessionRow, sessions } from '../../models/sessions.js';
import type { SessionAccess } from '../../policies/attendance.js';
import type { MarkInput } from '../../schemas/attendance.js';
import { convertToInstant } from '../../utils/dates.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { lockMemberships, lockSessions } from '../locks.js';

export interface LockedSheet {
  status: SessionRow['status'];
  /** The start of the session's date in the club's time zone. */
  dayStartsAt: Date;
  /** Has a key for each member of the sheet. The value is null for an unmarked one. */
  versionsByMembershipId: Map<string, MarkVersion | null>;
}

const getMarkVersionsQuery = definePreparedQuery((database) =>
  database
    .select({
      sessionId: sessions.id,
      membershipId: sheetMembers.membershipId,
      version: {
        mark: attendance.mark,
        markedAt: attendance.markedAt,
        futureTimestamps: attendance.futureTimestamps,
      },
    })
    .from(sessions)
    .crossJoinLateral(sheetMembers)
    .leftJoin(attendance, isSheetMemberMark)
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('list_sheet_mark_versions'),
);

/** Locks `coachedSessions` and the memberships that `marks` name in them. Returns sheets by session id. */
export async function lockSheets(
  context: AppContext,
  coachedSessions: SessionAccess[],
  marks: MarkInput[],
): Promise<Map<string, LockedSheet>> {
  const sessionIds = coachedSessions.map(({ sessionId }) => sessionId);
  const sessionRows = await lockSessions(context, sessionIds);
  const sessionsById = new Map(sessionRows.map((session) => [session.id, session]));

  const sheets = new Map<string, LockedSheet>();
  for (const { sessionId, timeZone } of coachedSessions) {
    const session = sessionsById.get(sessionId);
    if (!session) continue;
    sheets.set(sessionId, {
      status: session.status,
      dayStartsAt: convertToInstant(session.date, '00:00', timeZone),
      versionsByMembershipId: new Map(),
    });
  }

  const coachedMarks = marks.filter(({ sessionId }) => sheets.has(sessionId));
  await lockMemberships(context, [
    ...new Set(coachedMarks.map(({ membershipId }) => membershipId)),
  ]);

  const memberRows = await getMarkVersionsQuery(context.database).execute({ sessionIds });
  for (const { sessionId, membershipId, version } of memberRows) {
    sheets.get(sessionId)?.versionsByMembershipId.set(membershipId, version);
  }
  return sheets;
}
