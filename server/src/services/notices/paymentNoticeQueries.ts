import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { memberships } from '../../models/memberships.js';
import { paymentNotices } from '../../models/notices.js';
import { participants } from '../../models/participants.js';
import { requireMembershipAccess } from '../../policies/memberships.js';
import type { ChargeNoticeState, PaymentNotice } from '../../schemas/paymentNotices.js';
import { NotFoundError } from '../../utils/errors.js';
import { getClubSettings } from '../clubSettings.js';
import { describeCharge } from '../finance/descriptions.js';
import { chargeUnpaidMinor } from '../finance/sqlFragments.js';

export type PaymentNoticeDetails = PaymentNotice & typeof paymentNotices.$inferSelect;

interface ChargeBalance {
  clubId: string;
  membershipId: string;
  unpaidMinor: number;
}

const unpaidMinor = sql<number>`case when ${charges.status} = 'due'
  then ${chargeUnpaidMinor} else 0 end`;

/** Selects notices, newest first. */
export async function selectPaymentNotices(
  { database, language }: UserContext,
  condition: SQL | undefined,
): Promise<PaymentNoticeDetails[]> {
  const rows = await database
    .select({
      ...getTableColumns(paymentNotices),
      excessMinor: sql<number>`greatest(${paymentNotices.amountMinor} - ${unpaidMinor}, 0)`,
      participantName: participants.name,
      currency: clubs.currency,
      charge: charges,
    })
    .from(paymentNotices)
    .innerJoin(charges, eq(charges.id, paymentNotices.chargeId))
    .innerJoin(clubs, eq(clubs.id, paymentNotices.clubId))
    .innerJoin(memberships, eq(memberships.id, paymentNotices.membershipId))
    .innerJoin(participants, eq(participants.id, memberships.participantId))
    .where(condition)
    .orderBy(desc(paymentNotices.createdAt));
  return rows.map(({ charge, ...notice }) => ({
    ...notice,
    chargeDescription: describeCharge(language, charge),
  }));
}

export async function getPaymentNotice(
  context: UserContext,
  noticeId: string,
): Promise<PaymentNoticeDetails> {
  const [notice] = await selectPaymentNotices(context, eq(paymentNotices.id, noticeId));
  if (!notice) throw new NotFoundError('payment notice', noticeId);
  return notice;
}

export async function listPendingPaymentNotices(
  context: UserContext,
  clubId: string,
): Promise<{ items: PaymentNotice[] }> {
  const condition = and(eq(paymentNotices.clubId, clubId), eq(paymentNotices.status, 'pending'));
  return { items: await selectPaymentNotices(context, condition) };
}

export async function getChargeBalance(
  { database }: AppContext,
  chargeId: string,
): Promise<ChargeBalance> {
  const [charge] = await database
    .select({ clubId: charges.clubId, membershipId: charges.membershipId, unpaidMinor })
    .from(charges)
    .where(eq(charges.id, chargeId));
  if (!charge) throw new NotFoundError('charge', chargeId);
  return charge;
}

export async function getChargeNoticeState(
  context: UserContext,
  chargeId: string,
): Promise<ChargeNoticeState> {
  const charge = await getChargeBalance(context, chargeId);
  const { isCoach, isGuardian } = await requireMembershipAccess(context, charge.membershipId);
  const { currency, today } = await getClubSettings(context, charge.clubId);
  const notices = await selectPaymentNotices(context, eq(paymentNotices.chargeId, chargeId));
  const pendingNotice = notices.find((notice) => notice.status === 'pending');
  return {
    notice: pendingNotice ?? notices[0],
    isCoach,
    canReport: isGuardian && charge.unpaidMinor > 0 && !pendingNotice,
    unpaidMinor: charge.unpaidMinor,
    currency,
    today,
  };
}
