import { and, eq, gte, inArray, or, sql } from 'drizzle-orm';

import { addCharges, cancelCharges } from './ledger.js';
import { assignPasses } from './passUsage.js';
import { isChargeForMark, isMarkBillable, memberPriceMinor } from './sqlFragments.js';
import { planVisitBilling } from './visitPlan.js';
import type { AppContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { charges } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { passes } from '../../models/passes.js';
import { sessions } from '../../models/sessions.js';
import { definePreparedQuery } from '../../utils/queries.js';

export interface VisitKey {
  sessionId: string;
  membershipId: string;
}

const getVisitsQuery = definePreparedQuery((database) =>
  database
    .select({
      sessionId: attendance.sessionId,
      membershipId: attendance.membershipId,
      clubId: sessions.clubId,
      date: sessions.date,
      isBillable: isMarkBillable,
      priceUnit: groups.priceUnit,
      priceMinor: memberPriceMinor,
      passId: attendance.passId,
      charge: { id: charges.id, status: charges.status, dueDate: charges.dueDate },
    })
    .from(attendance)
    .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .innerJoin(memberships, eq(memberships.id, attendance.membershipId))
    .leftJoin(charges, isChargeForMark)
    .where(
      sql`(${attendance.sessionId}, ${attendance.membershipId}) in (select * from
        unnest(${sql.placeholder('sessionIds')}::uuid[], ${sql.placeholder('membershipIds')}::uuid[]))`,
    )
    .orderBy(sessions.date, sessions.startsAt)
    .prepare('list_visits_to_reconcile'),
);

const getCandidatePassesQuery = definePreparedQuery((database) =>
  database
    .select({
      id: passes.id,
      membershipId: passes.membershipId,
      visitsLeft: passes.visitsLeft,
      validFrom: passes.validFrom,
      validTo: passes.validTo,
      cancelledAt: passes.cancelledAt,
    })
    .from(passes)
    .where(
      and(
        sql`${passes.membershipId} = any(${sql.placeholder('membershipIds')})`,
        or(
          gte(passes.validTo, sql.placeholder('firstDate')),
          sql`${passes.id} = any(${sql.placeholder('currentPassIds')})`,
        ),
      ),
    )
    .orderBy(passes.validTo, passes.sequenceNumber)
    .prepare('list_candidate_passes'),
);

async function copySessionDatesToCharges(
  { database }: AppContext,
  chargeIds: string[],
): Promise<void> {
  if (chargeIds.length === 0) return;
  await database
    .update(charges)
    .set({ dueDate: sessions.date })
    .from(sessions)
    .where(and(eq(sessions.id, charges.sessionId), inArray(charges.id, chargeIds)));
}

/**
 * Makes passes and visit charges agree with the stored marks and session statuses of `visitKeys`.
 * Idempotent. The caller holds the locks of the memberships, and of the sessions that it changed.
 */
export async function reconcileVisits(context: AppContext, visitKeys: VisitKey[]): Promise<void> {
  if (visitKeys.length === 0) return;
  const membershipIds = visitKeys.map((key) => key.membershipId);
  const visits = await getVisitsQuery(context.database).execute({
    sessionIds: visitKeys.map((key) => key.sessionId),
    membershipIds,
  });
  const [firstVisit] = visits;
  if (!firstVisit) return;
  const candidatePasses = await getCandidatePassesQuery(context.database).execute({
    membershipIds,
    firstDate: firstVisit.date,
    currentPassIds: visits.flatMap((visit) => visit.passId ?? []),
  });

  const plan = planVisitBilling(visits, candidatePasses);
  await assignPasses(context, plan.assignments);
  await copySessionDatesToCharges(context, plan.movedChargeIds);
  await cancelCharges(context, plan.cancelledChargeIds);
  await addCharges(context, plan.newCharges);
}
