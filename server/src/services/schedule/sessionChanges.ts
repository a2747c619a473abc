import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import {
  calculateTiming,
  classifyChange,
  hasStartChanged,
  resolveCancelReason,
} from './entryRules.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { attendance, type AttendanceRow } from '../../models/attendance.js';
import { type GroupRow, groups } from '../../models/groups.js';
import { absenceNotices } from '../../models/notices.js';
import { type SessionRow, sessions } from '../../models/sessions.js';
import type { CreateSessionInput, Session, UpdateSessionInput } from '../../schemas/sessions.js';
import { getDateInZone } from '../../utils/dates.js';
import { NotFoundError, RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { createIdInUseError } from '../clientIds.js';
import { type ClubSettings, getClubSettings } from '../clubSettings.js';
import { reconcileVisits } from '../finance/visitBilling.js';
import { lockGroup, lockMemberships, lockSessions } from '../locks.js';
import { publishEvents } from '../notifications/publishEvents.js';

function assertGroupHasSchedule(group: GroupRow): void {
  if (group.archivedAt || group.groupType !== 'group') {
    throw new RuleError(
      'session_group_unavailable',
      `groupId=${group.id} is archived or has groupType=individual`,
    );
  }
}

/** Adds a session outside the group's slots. Repeating an `id` returns the first result. */
export function createSession(
  appContext: AppContext,
  { id = randomUUID(), ...input }: CreateSessionInput,
): Promise<Session> {
  return runInTransaction(appContext, async (context) => {
    const { database } = context;
    const group = await lockGroup(context, input.groupId);
    const [repeatedSession] = await database
      .select()
      .from(sessions)
      .where(and(eq(sessions.id, id), eq(sessions.groupId, group.id)));
    if (repeatedSession) return repeatedSession;
    assertGroupHasSchedule(group);

    const { timeZone, today } = await getClubSettings(context, group.clubId);
    const [session] = await database
      .insert(sessions)
      .values({ ...input, id, clubId: group.clubId, date: getDateInZone(input.startsAt, timeZone) })
      .onConflictDoNothing()
      .returning();
    if (!session) throw createIdInUseError(id);
    if (session.date >= today)
      await publishEvents(context, [{ type: 'session_added', sessionId: id }]);
    return session;
  });
}

/** A session that is not cancelled is held once it has a mark made on or after its date. */
function resolveStatus(
  session: SessionRow,
  input: UpdateSessionInput,
  marks: AttendanceRow[],
  { timeZone, today }: ClubSettings,
): SessionRow['status'] {
  const requestedStatus = input.status ?? session.status;
  if (requestedStatus === 'cancelled') return 'cancelled';

  const hasAttendance = marks.some(({ mark }) => mark !== 'excused');
  if (session.date > today) {
    const detail = `sessionId=${session.id} would have date=${session.date} after today=${today}`;
    if (hasAttendance) throw new RuleError('session_move_attended', detail, { field: 'startsAt' });
    if (input.status === 'held') throw new RuleError('session_held_in_future', detail);
    return 'planned';
  }
  const isMarked =
    hasAttendance ||
    marks.some(({ markedAt }) => getDateInZone(markedAt, timeZone) >= session.date);
  return isMarked ? 'held' : requestedStatus;
}

async function assertChangeAllowed(
  context: AppContext,
  session: SessionRow,
  updatedSession: SessionRow,
): Promise<void> {
  const isCancelled = updatedSession.status === 'cancelled';
  if (isCancelled && hasStartChanged(session, updatedSession)) {
    throw new RuleError('session_move_cancelled', `sessionId=${session.id} has status=cancelled`);
  }
  if (!isCancelled && updatedSession.startsAt > context.clock.getNow()) {
    assertGroupHasSchedule(
      getSingleRow(
        await context.database.select().from(groups).where(eq(groups.id, session.groupId)),
      ),
    );
  }
}

/** Moves, cancels or restores a session, and makes passes and visit charges follow. */
export function updateSession(
  appContext: AppContext,
  sessionId: string,
  input: UpdateSessionInput,
): Promise<Session> {
  return runInTransaction(appContext, async (context) => {
    const { database } = context;
    const [session] = await lockSessions(context, [sessionId]);
    if (!session) throw new NotFoundError('session', sessionId);
    const club = await getClubSettings(context, session.clubId);
    const marks = await database
      .select()
      .from(attendance)
      .where(eq(attendance.sessionId, sessionId));

    const timing = calculateTiming(session, input, club.timeZone);
    const status = resolveStatus({ ...session, ...timing }, input, marks, club);
    const changes = {
      ...timing,
      status,
      cancelReason: resolveCancelReason(status, input.cancelReason ?? session.cancelReason),
      holidayId: status === 'cancelled' ? session.holidayId : null,
    };
    const updatedSession = { ...session, ...changes };
    await assertChangeAllowed(context, session, updatedSession);

    await lockMemberships(
      context,
      marks.map(({ membershipId }) => membershipId),
    );
    await database.update(sessions).set(changes).where(eq(sessions.id, sessionId));
    await database
      .update(absenceNotices)
      .set({ startDate: timing.date, endDate: timing.date })
      .where(eq(absenceNotices.sessionId, sessionId));
    if (status !== session.status || timing.date !== session.date)
      await reconcileVisits(context, marks);
    const change = classifyChange(session, updatedSession, club.today);
    if (change) await publishEvents(context, [{ type: `session_${change}`, sessionId }]);
    return updatedSession;
  });
}
