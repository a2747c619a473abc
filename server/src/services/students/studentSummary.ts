import { sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { hasConsecutiveAbsences } from './absenceWarning.js';
import { charges } from '../../models/finance.js';
import { memberships } from '../../models/memberships.js';
import { participants } from '../../models/participants.js';
import { passes } from '../../models/passes.js';
import type { MembershipWarning, StudentSummary } from '../../schemas/studentSummary.js';
import { countDaysBetween } from '../../utils/dates.js';
import { collateUkrainian } from '../../utils/queries.js';
import { clubToday, isChargeOverdue, isPassUsableOn } from '../conditions.js';
import { totalUnpaidMinor } from '../finance/sqlFragments.js';

const WARNING_VISITS_LEFT = 1;
const WARNING_DAYS_TO_EXPIRY = 3;

/** For a query that joins `memberships`, `participants` and `clubs`, with the placeholder `now`. */
export const studentSummaryColumns = {
  membershipId: memberships.id,
  participantName: participants.name,
  joinDate: memberships.joinDate,
  status: memberships.status,
  needsPass: sql<boolean>`(${memberships.billingMode} = 'pass' and ${memberships.groupId} is not null)`,
  hasSignedRules: sql<boolean>`${memberships.signatureId} is not null`,
  today: clubToday,
  debtMinor: sql`(
    select ${totalUnpaidMinor} from ${charges}
    where ${charges.membershipId} = ${memberships.id} and ${isChargeOverdue(clubToday)}
  )`.mapWith(Number),
  paidMonth: sql<string | null>`(
    select ${charges.billingMonth} from ${charges}
    where ${charges.membershipId} = ${memberships.id} and ${charges.status} = 'paid'
      and ${charges.billingMonth} = date_trunc('month', ${clubToday}::timestamp)::date
  )`,
  usablePasses: sql<{ visitsLeft: number | null; validTo: string } | null>`(
    select json_build_object(
      'visitsLeft', case when every(${passes.visitsLeft} is not null) then sum(${passes.visitsLeft}) end,
      'validTo', max(${passes.validTo})
    ) from ${passes}
    where ${passes.membershipId} = ${memberships.id} and ${isPassUsableOn(clubToday)}
    having count(*) > 0
  )`,
  hasConsecutiveAbsences,
};

export const studentNameOrder = [collateUkrainian(participants.name), memberships.id];

type StudentSummaryRow = SelectResultFields<typeof studentSummaryColumns>;

function listWarnings(row: StudentSummaryRow): MembershipWarning[] {
  const { visitsLeft, validTo } = row.usablePasses ?? {};
  const warnings: MembershipWarning[] = [];
  if (row.hasConsecutiveAbsences) warnings.push('consecutive_absences');
  if (visitsLeft === WARNING_VISITS_LEFT) warnings.push('pass_visits_low');
  if (validTo && countDaysBetween(row.today, validTo) <= WARNING_DAYS_TO_EXPIRY) {
    warnings.push('pass_expiring');
  }
  if (!validTo && row.needsPass) warnings.push('no_valid_pass');
  return warnings;
}

export function createStudentSummary(row: StudentSummaryRow): StudentSummary {
  return {
    membershipId: row.membershipId,
    participantName: row.participantName,
    joinDate: row.joinDate,
    hasSignedRules: row.hasSignedRules,
    debtMinor: row.debtMinor,
    paidMonth: row.paidMonth,
    visitsLeft: row.usablePasses?.visitsLeft ?? null,
    passValidTo: row.usablePasses?.validTo ?? null,
    warnings: row.status === 'active' ? listWarnings(row) : [],
  };
}
