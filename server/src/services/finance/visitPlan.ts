import { groupBy, keyBy } from 'es-toolkit';

import type { NewCharge } from './ledger.js';
import type { PassAssignment } from './passUsage.js';
import type { ChargeRow } from '../../models/finance.js';
import type { GroupRow } from '../../models/groups.js';
import type { PassRow } from '../../models/passes.js';

/** One mark, with what pays for it now. */
interface Visit {
  sessionId: string;
  membershipId: string;
  clubId: string;
  date: string;
  /** The mark is `present` and the session is not cancelled. */
  isBillable: boolean;
  priceUnit: GroupRow['priceUnit'];
  priceMinor: number;
  passId: string | null;
  /** The visit's non-cancelled or waived charge. */
  charge: Pick<ChargeRow, 'id' | 'status' | 'dueDate'> | null;
}

type CandidatePass = Pick<
  PassRow,
  'id' | 'membershipId' | 'visitsLeft' | 'validFrom' | 'validTo' | 'cancelledAt'
>;

interface VisitPlan {
  assignments: PassAssignment[];
  newCharges: NewCharge[];
  cancelledChargeIds: string[];
  movedChargeIds: string[];
}

function isPassValidFor(pass: CandidatePass, { isBillable, date }: Visit): boolean {
  return isBillable && !pass.cancelledAt && pass.validFrom <= date && date <= pass.validTo;
}

function adjustVisitsLeft(pass: CandidatePass, delta: number): void {
  if (pass.visitsLeft !== null) pass.visitsLeft += delta;
}

/** A charged visit stays charged, unless it is unpaid and its session has moved to another date. */
function canUsePass({ charge, date }: Visit): boolean {
  return !charge || (charge.status === 'due' && charge.dueDate !== date);
}

function planCharge(plan: VisitPlan, visit: Visit, isCoveredByPass: boolean): void {
  const { charge, clubId, membershipId, sessionId, date } = visit;
  if (!visit.isBillable || isCoveredByPass) {
    if (charge) plan.cancelledChargeIds.push(charge.id);
  } else if (charge) {
    if (charge.dueDate !== date) plan.movedChargeIds.push(charge.id);
  } else if (visit.priceUnit === 'visit') {
    plan.newCharges.push({
      clubId,
      membershipId,
      sessionId,
      chargeType: 'visit',
      amountMinor: visit.priceMinor,
      dueDate: date,
    });
  }
}

/**
 * Decides what pays for each visit. `visits` are ordered by start and `passes` by expiry.
 * Mutates the passes' `visitsLeft`.
 */
export function planVisitBilling(visits: Visit[], passes: CandidatePass[]): VisitPlan {
  const plan: VisitPlan = {
    assignments: [],
    newCharges: [],
    cancelledChargeIds: [],
    movedChargeIds: [],
  };
  const passesById = keyBy(passes, (pass) => pass.id);
  const passesByMembership = groupBy(passes, (pass) => pass.membershipId);

  // Visits return to their passes first, so that other marks of the same batch can use them.
  const uncoveredVisits: Visit[] = [];
  for (const visit of visits) {
    const currentPass = visit.passId ? passesById[visit.passId] : undefined;
    if (currentPass && isPassValidFor(currentPass, visit)) continue;
    if (currentPass) adjustVisitsLeft(currentPass, 1);
    uncoveredVisits.push(visit);
  }

  for (const visit of uncoveredVisits) {
    const { sessionId, membershipId, passId: previousPassId } = visit;
    const candidates = canUsePass(visit) ? passesByMembership[membershipId] : undefined;
    const pass = candidates?.find(
      (candidate) => candidate.visitsLeft !== 0 && isPassValidFor(candidate, visit),
    );
    if (pass) adjustVisitsLeft(pass, -1);
    if (pass || previousPassId) {
      plan.assignments.push({ sessionId, membershipId, previousPassId, passId: pass?.id ?? null });
    }
    planCharge(plan, visit, pass !== undefined);
  }
  return plan;
}
