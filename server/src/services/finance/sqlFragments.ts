import { type SQL, sql } from 'drizzle-orm';

import { attendance } from '../../models/attendance.js';
import { charges, payments } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { memberships } from '../../models/memberships.js';
import { paymentNotices } from '../../models/notices.js';
import { sessions } from '../../models/sessions.js';

/** The `attendance` row of the `sessions` row is a visit to pay for. */
export const isMarkBillable = sql<boolean>`(${attendance.mark} = 'present'
  and ${sessions.status} <> 'cancelled')`;

/** The `charges` row is the non-cancelled or waived charge of the `attendance` row. */
export const isChargeForMark = sql`(${charges.sessionId} = ${attendance.sessionId}
  and ${charges.membershipId} = ${attendance.membershipId}
  and (${charges.status} <> 'cancelled' or ${charges.isWaived}))`;

/** What the `memberships` row pays in the `groups` row. A personal price is for the current group. */
export const memberPriceMinor = sql<number>`coalesce(
  case when ${memberships.groupId} = ${groups.id} then ${memberships.personalPriceMinor} end,
  ${groups.priceMinor})`;

/** The payments of the `memberships` row minus its non-cancelled charges. */
export const membershipBalanceMinor = sql`(
  (select coalesce(sum(${payments.amountMinor}), 0) from ${payments}
    where ${payments.membershipId} = ${memberships.id} and ${payments.voidedAt} is null)
  - (select coalesce(sum(${charges.amountMinor}), 0) from ${charges}
    where ${charges.membershipId} = ${memberships.id} and ${charges.status} <> 'cancelled'))`.mapWith(
  Number,
);

/** The `charges` row is unpaid, and a family's payment notice for it is pending. */
export const isChargeAwaitingConfirmation = sql<boolean>`(${charges.status} = 'due' and exists (
  select from ${paymentNotices}
  where ${paymentNotices.chargeId} = ${charges.id} and ${paymentNotices.status} = 'pending'))`;

/** The part of the `charges` row that no payment covers. */
export const chargeUnpaidMinor = sql<number>`(${charges.amountMinor} - ${charges.paidMinor})`;

/** The sum of `chargeUnpaidMinor` over the selected `charges` rows. */
export const totalUnpaidMinor = sql`coalesce(sum(${chargeUnpaidMinor}), 0)`.mapWith(Number);

/** Sums the unpaid parts of the `charges` rows that match `condition`. */
export function sumUnpaidMinor(condition: SQL): SQL<number> {
  return sql`coalesce(sum(${chargeUnpaidMinor}) filter (where ${condition}), 0)`.mapWith(Number);
}
