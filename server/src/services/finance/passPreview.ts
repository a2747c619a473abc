import { and, between, eq, isNull, notExists, or, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { sumBy } from 'es-toolkit';

import { findMonthlyCharge } from './proration.js';
import { isChargeForMark, isMarkBillable } from './sqlFragments.js';
import type { AppContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { charges } from '../../models/finance.js';
import { groups, type PassTypeRow, passTypes } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import type { PassPreview, PassSale } from '../../schemas/passes.js';
import { addDays, getMonthStart } from '../../utils/dates.js';
import { RuleError } from '../../utils/errors.js';

interface UnsettledVisit {
  sessionId: string;
  date: string;
  charge: { id: string; amountMinor: number } | null;
}

interface PassSalePlan {
  passType: PassTypeRow;
  validTo: string;
  coveredVisits: UnsettledVisit[];
}

const monthlyCharges = alias(charges, 'monthly_charges');

/** Lists the visits within the validity that no pass covered and no payment or waiver settled. */
function listUnsettledVisits(
  { database }: AppContext,
  { membershipId, billingMode, validFrom, validTo }: Required<PassSale> & { validTo: string },
): Promise<UnsettledVisit[]> {
  const paidMonthlyCharge = database
    .select({ id: monthlyCharges.id })
    .from(monthlyCharges)
    .where(
      and(
        eq(groups.priceUnit, 'month'),
        eq(monthlyCharges.membershipId, membershipId),
        eq(
          monthlyCharges.billingMonth,
          sql`date_trunc('month', ${sessions.date}::timestamp)::date`,
        ),
        eq(monthlyCharges.status, 'paid'),
      ),
    );
  return database
    .select({
      sessionId: sessions.id,
      date: sessions.date,
      charge: { id: charges.id, amountMinor: charges.amountMinor },
    })
    .from(attendance)
    .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
    .innerJoin(groups, eq(groups.id, sessions.groupId))
    .leftJoin(charges, isChargeForMark)
    .where(
      and(
        eq(attendance.membershipId, membershipId),
        isMarkBillable,
        isNull(attendance.passId),
        between(sessions.date, validFrom, validTo),
        billingMode === 'pass' ? undefined : eq(groups.priceUnit, 'visit'),
        or(isNull(charges.id), eq(charges.status, 'due')),
        notExists(paidMonthlyCharge),
      ),
    )
    .orderBy(sessions.startsAt);
}

/** Works out what a sale would do. The preview and the sale share it, so they cannot differ. */
export async function planPassSale(context: AppContext, sale: PassSale): Promise<PassSalePlan> {
  const { membershipId, passTypeId, validFrom } = sale;
  const [offer] = await context.database
    .select({ passType: passTypes, membership: memberships })
    .from(passTypes)
    .innerJoin(memberships, eq(memberships.groupId, passTypes.groupId))
    .where(
      and(
        eq(passTypes.id, passTypeId),
        isNull(passTypes.archivedAt),
        eq(memberships.id, membershipId),
      ),
    );
  if (!offer) {
    throw new RuleError(
      'pass_type_not_offered',
      `passTypeId=${passTypeId} is not offered in the group of membershipId=${membershipId}`,
      { field: 'passTypeId' },
    );
  }
  const { passType, membership } = offer;
  if (membership.status === 'left')
    throw new RuleError('pass_member_left', `membershipId=${membershipId} has status=left`);

  const validTo = addDays(validFrom, passType.validDays - 1);
  const billingMode = sale.billingMode ?? membership.billingMode;
  const visits = await listUnsettledVisits(context, { ...sale, billingMode, validTo });
  return { passType, validTo, coveredVisits: visits.slice(0, passType.visits ?? visits.length) };
}

export async function previewPassSale(context: AppContext, sale: PassSale): Promise<PassPreview> {
  const { passType, validTo, coveredVisits } = await planPassSale(context, sale);
  const monthlyCharge = await findMonthlyCharge(
    context,
    sale.membershipId,
    getMonthStart(sale.validFrom),
  );
  return {
    validTo,
    visitsLeft: passType.visits === null ? null : passType.visits - coveredVisits.length,
    coveredDates: coveredVisits.map((visit) => visit.date),
    cancelledChargesMinor: sumBy(coveredVisits, (visit) => visit.charge?.amountMinor ?? 0),
    monthlyChargeMinor:
      monthlyCharge && monthlyCharge.status !== 'cancelled' ? monthlyCharge.amountMinor : 0,
  };
}
