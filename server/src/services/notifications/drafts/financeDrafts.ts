import { and, eq, inArray, sql } from 'drizzle-orm';

import { MEMBERSHIP_DRAFT_COLUMNS, type NotificationDraft } from './draft.js';
import { loadMembershipDrafts } from './enrollmentDrafts.js';
import type { Database } from '../../../config/database.js';
import { charges, payments } from '../../../models/finance.js';
import { memberships } from '../../../models/memberships.js';
import { paymentNotices } from '../../../models/notices.js';
import { passes } from '../../../models/passes.js';

/** Reports the unpaid amount, so a charge that credit has paid in full yields no draft. */
export function loadChargeDrafts(
  database: Database,
  events: { chargeId: string }[],
): Promise<NotificationDraft[]> {
  const chargeIds = events.map((event) => event.chargeId);
  const amountMinor = sql<number>`${charges.amountMinor} - ${charges.paidMinor}`;
  return database
    .select({
      ...MEMBERSHIP_DRAFT_COLUMNS,
      subjectId: charges.id,
      values: {
        amountMinor,
        date: charges.dueDate,
        chargeType: charges.chargeType,
        billingMonth: charges.billingMonth,
      },
    })
    .from(charges)
    .innerJoin(memberships, eq(memberships.id, charges.membershipId))
    .where(and(inArray(charges.id, chargeIds), eq(charges.status, 'due')));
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
