import { and, eq, sql } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { passes } from '../../models/passes.js';
import { definePreparedQuery } from '../../utils/queries.js';
import { publishEvents } from '../notifications/publishEvents.js';

/** Moves one mark from `previousPassId` to `passId`. Null is no pass. */
export interface PassAssignment {
  sessionId: string;
  membershipId: string;
  previousPassId: string | null;
  passId: string | null;
}

const LOW_VISIT_COUNT = 1;

const getAssignmentUpdate = definePreparedQuery((database) =>
  database
    .update(attendance)
    .set({ passId: sql`assignment.pass_id` })
    .from(
      sql`unnest(${sql.placeholder('sessionIds')}::uuid[], ${sql.placeholder('membershipIds')}::uuid[],
        ${sql.placeholder('passIds')}::uuid[]) as assignment(session_id, membership_id, pass_id)`,
    )
    .where(
      and(
        eq(attendance.sessionId, sql`assignment.session_id`),
        eq(attendance.membershipId, sql`assignment.membership_id`),
      ),
    )
    .prepare('assign_passes_to_marks'),
);

const getVisitsLeftUpdate = definePreparedQuery((database) =>
  database
    .update(passes)
    .set({ visitsLeft: sql`${passes.visitsLeft} + usage.delta` })
    .from(
      sql`unnest(${sql.placeholder('passIds')}::uuid[], ${sql.placeholder('deltas')}::int[]) as usage(pass_id, delta)`,
    )
    .where(eq(passes.id, sql`usage.pass_id`))
    .returning({ id: passes.id, visitsLeft: passes.visitsLeft, delta: sql<number>`usage.delta` })
    .prepare('update_pass_visits_left'),
);

function sumDeltasByPass(assignments: PassAssignment[]): Map<string, number> {
  const deltas = new Map<string, number>();
  for (const { previousPassId, passId } of assignments) {
    if (previousPassId) deltas.set(previousPassId, (deltas.get(previousPassId) ?? 0) + 1);
    if (passId) deltas.set(passId, (deltas.get(passId) ?? 0) - 1);
  }
  return deltas;
}

/** The only writer of `attendance.passId` and `passes.visitsLeft`, so the two always agree. */
export async function assignPasses(
  context: AppContext,
  assignments: PassAssignment[],
): Promise<void> {
  if (assignments.length === 0) return;
  await getAssignmentUpdate(context.database).execute({
    sessionIds: assignments.map((assignment) => assignment.sessionId),
    membershipIds: assignments.map((assignment) => assignment.membershipId),
    passIds: assignments.map((assignment) => assignment.passId),
  });
  const deltas = sumDeltasByPass(assignments);
  const updatedPasses = await getVisitsLeftUpdate(context.database).execute({
    passIds: [...deltas.keys()],
    deltas: [...deltas.values()],
  });
  await publishEvents(
    context,
    updatedPasses
      .filter((pass) => pass.visitsLeft === LOW_VISIT_COUNT && pass.delta < 0)
      .map((pass) => ({ type: 'pass_visits_low', passId: pass.id })),
  );
}
