import { and, eq, inArray } from 'drizzle-orm';
import { groupBy, sumBy } from 'es-toolkit';

import { MEMBERSHIP_DRAFT_COLUMNS, type NotificationDraft } from './draft.js';
import { loadMembershipDrafts } from './enrollmentDrafts.js';
import type { Database } from '../../../config/database.js';
import { charges, payments } from '../../../models/finance.js';
import { memberships } from '../../../models/memberships.js';
import { paymentNotices } from '../../../models/notices.js';
import { passes } from '../../../models/passes.js';
import { chargeUnpaidMinor } from '../../finance/sqlFragments.js';

/** Reports the unpaid amount, so a charge that credit has paid in full yields no draft. */
export function loadChargeDrafts(
  database: Database,
  events: { chargeId: string }[],
): Promise<NotificationDraft[]> {
  const chargeIds = events.map((event) => event.chargeId);
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: charges.id,
      values: {
        amountMinor: chargeUnpaidMinor,
        date: charges.dueDate,
        chargeType: charges.chargeType,
        billingMonth: charges.billingMonth,
      },
    })
    .from(charges)
    .innerJoin(memberships, eq(memberships.id, charges.membershipId))
    .where(and(inArray(charges.id, chargeIds), eq(charges.status, 'due')))
    .orderBy(charges.dueDate, charges.sequenceNumber);
}

/** One draft for each membership: its earliest charge, with the count and the total of all of them. */
export async function loadNewChargeDrafts(
  database: Database,
  events: { chargeId: string }[],
): Promise<NotificationDraft[]> {
  const chargeDrafts = await loadChargeDrafts(database, events);
  const draftsByMembership = groupBy(chargeDrafts, (draft) => String(draft.membershipId));
  return Object.values(draftsByMembership).flatMap((drafts) => {
    const [earliestDraft] = drafts;
    if (!earliestDraft || drafts.length === 1) return drafts;
    const totalMinor = sumBy(drafts, (draft) => draft.values?.amountMinor ?? 0);
    return {
      ...earliestDraft,
      values: { ...earliestDraft.values, count: drafts.length, totalMinor },
    };
  });
}

export function loadPaymentDrafts(
  database: Database,
  events: { paymentId: string }[],
): Promise<NotificationDraft[]> {
  const paymentIds = events.map((event) => event.paymentId);
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: payments.id,
      values: { amountMinor: payments.amountMinor },
    })
    .from(payments)
    .innerJoin(memberships, eq(memberships.id, payments.membershipId))
    .where(inArray(payments.id, paymentIds));
}

/** The subject is the charge, whose screen shows the notice. */
export function loadPaymentNoticeDrafts(
  database: Database,
  events: { paymentNoticeId: string }[],
): Promise<NotificationDraft[]> {
  const noticeIds = events.map((event) => event.paymentNoticeId);
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: paymentNotices.chargeId,
      values: { amountMinor: paymentNotices.amountMinor, date: paymentNotices.paymentDate },
    })
    .from(paymentNotices)
    .innerJoin(memberships, eq(memberships.id, paymentNotices.membershipId))
    .where(inArray(paymentNotices.id, noticeIds));
}

export async function loadPassDrafts(
  database: Database,
  events: { passId: string }[],
): Promise<NotificationDraft[]> {
  const passIds = events.map((event) => event.passId);
  const rows = await database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: passes.id,
      visitsLeft: passes.visitsLeft,
      validTo: passes.validTo,
    })
    .from(passes)
    .innerJoin(memberships, eq(memberships.id, passes.membershipId))
    .where(inArray(passes.id, passIds));
  return rows.map(({ visitsLeft, validTo, ...ids }) => ({
    ...ids,
    values: { count: visitsLeft ?? undefined, date: validTo },
  }));
}

export async function loadDebtDrafts(
  database: Database,
  events: { membershipId: string; debtMinor: number }[],
): Promise<NotificationDraft[]> {
  const debtsByMembership = new Map(events.map((event) => [event.membershipId, event.debtMinor]));
  const drafts = await loadMembershipDrafts(database, events);
  return drafts.map((draft) => ({
    ...draft,
    values: { amountMinor: debtsByMembership.get(draft.subjectId) },
  }));
}
