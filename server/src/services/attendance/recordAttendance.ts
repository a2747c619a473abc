import { inArray, sql } from 'drizzle-orm';

import { getNextVersion, isReplay, type MarkVersion } from './markConflicts.js';
import { type LockedSheet, lockSheets } from './sheetLocks.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { type ErrorCode, translateError } from '../../locales/index.js';
import { attendance } from '../../models/attendance.js';
import { sessions } from '../../models/sessions.js';
import { requireAnySessionCoach } from '../../policies/attendance.js';
import type { MarkInput, MarkResult, MarkResults } from '../../schemas/attendance.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { reconcileVisits, type VisitKey } from '../finance/visitBilling.js';

/** The state of one request, which `applyMark` reads and updates. */
interface MarkBatch {
  now: Date;
  sheets: Map<string, LockedSheet>;
  forbiddenSessionIds: Set<string>;
  changedMarks: Map<string, VisitKey & MarkVersion>;
  heldSessionIds: Set<string>;
}

interface MarkOutcome {
  status: MarkResult['status'];
  code?: ErrorCode;
}

function rejectMark(code: ErrorCode): MarkOutcome {
  return { status: 'rejected', code };
}

function applyMark(batch: MarkBatch, input: MarkInput): MarkOutcome {
  const { sessionId, membershipId, mark } = input;
  if (batch.forbiddenSessionIds.has(sessionId)) return rejectMark('mark_not_coach');
  const sheet = batch.sheets.get(sessionId);
  if (!sheet) return rejectMark('mark_session_missing');
  if (sheet.status === 'cancelled') return rejectMark('mark_session_cancelled');
  const storedVersion = sheet.versionsByMembershipId.get(membershipId);
  if (storedVersion === undefined) return rejectMark('mark_not_on_sheet');
  if (batch.now < sheet.dayStartsAt && mark !== 'excused') return rejectMark('mark_too_early');

  const nextVersion = getNextVersion(input, storedVersion, batch.now);
  if (!nextVersion) {
    if (storedVersion?.mark !== mark) return { status: 'superseded', code: 'mark_superseded' };
    return { status: isReplay(input, storedVersion) ? 'applied' : 'superseded' };
  }

  sheet.versionsByMembershipId.set(membershipId, nextVersion);
  batch.changedMarks.set(`${sessionId}:${membershipId}`, {
    sessionId,
    membershipId,
    ...nextVersion,
  });
  const isAdvanceExcuse = mark === 'excused' && nextVersion.markedAt < sheet.dayStartsAt;
  if (sheet.status === 'planned' && !isAdvanceExcuse) batch.heldSessionIds.add(sessionId);
  return { status: 'applied' };
}

// One JSON parameter is cheaper to build and plan than six per mark. Columns follow the model's order.
const getMarksUpsert = definePreparedQuery((database) =>
  database
    .insert(attendance)
    .select(
      sql`select "sessionId", "membershipId", mark, ${sql.placeholder('userId')}::uuid, "markedAt", "futureTimestamps", null
        from json_to_recordset(${sql.placeholder('marksJson')}) as marks("sessionId" uuid,
          "membershipId" uuid, mark attendance_mark, "markedAt" timestamptz, "futureTimestamps" timestamptz[])`,
    )
    .onConflictDoUpdate({
      target: [attendance.sessionId, attendance.membershipId],
      set: {
        mark: sql`excluded.mark`,
        markedBy: sql`excluded.marked_by`,
        markedAt: sql`excluded.marked_at`,
        futureTimestamps: sql`excluded.future_timestamps`,
      },
    })
    .prepare('upsert_marks'),
);

async function saveBatch(context: UserContext, batch: MarkBatch): Promise<void> {
  const { database, userId } = context;
  const changedMarks = [...batch.changedMarks.values()];
  if (changedMarks.length === 0) return;

  await getMarksUpsert(database).execute({ userId, marksJson: JSON.stringify(changedMarks) });
  if (batch.heldSessionIds.size > 0) {
    await database
      .update(sessions)
      .set({ status: 'held' })
      .where(inArray(sessions.id, [...batch.heldSessionIds]));
  }
  await reconcileVisits(context, changedMarks);
}

/** Saves each valid mark of a batch, and returns one result for each of `marks` in their order. */
export async function recordAttendance(
  context: UserContext,
  marks: MarkInput[],
): Promise<MarkResults> {
  const sessionIds = [...new Set(marks.map(({ sessionId }) => sessionId))];
  const accessRows = await requireAnySessionCoach(context, sessionIds);
  const coachedSessions = accessRows.filter(({ isCoach }) => isCoach);
  const forbiddenSessions = accessRows.filter(({ isCoach }) => !isCoach);

  return runInTransaction(context, async (transactionContext) => {
    const batch: MarkBatch = {
      sheets: await lockSheets(transactionContext, coachedSessions, marks),
      now: context.clock.getNow(),
      forbiddenSessionIds: new Set(forbiddenSessions.map(({ sessionId }) => sessionId)),
      changedMarks: new Map(),
      heldSessionIds: new Set(),
    };
    const results: MarkResult[] = [];
    for (const input of marks) {
      const { status, code } = applyMark(batch, input);
      const message = code && translateError(context.language, code);
      results.push({
        sessionId: input.sessionId,
        membershipId: input.membershipId,
        status,
        message,
      });
    }
    await saveBatch(transactionContext, batch);
    return { results };
  });
}
