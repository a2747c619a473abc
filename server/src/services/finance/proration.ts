import { and, eq, gte, lt, max, min, ne } from 'drizzle-orm';
import { range } from 'es-toolkit';
import moment from 'moment-timezone';

import { addCharges } from './ledger.js';
import { getMonthlyDueDate } from './monthlyCharges.js';
import type { AppContext, UserContext } from '../../config/context.js';
import { type ChargeRow, charges } from '../../models/finance.js';
import { groups, scheduleSlots } from '../../models/groups.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLaterDate,
  getMonthStart,
} from '../../utils/dates.js';
import { getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';

interface ProratedCharge {
  amountMinor: number;
  remainingSessionCount: number;
  totalSessionCount: number;
}

/** The days between a regular monthly charge's creation on the 1st and its due date. */
const PAYMENT_TERM_DAYS = 6;

/** Lists the slot occurrences among `dates` that precede or follow the group's generated sessions. */
async function listUngeneratedSessionDates(
  { database }: AppContext,
  groupId: string,
  dates: string[],
): Promise<string[]> {
  const slots = await database
    .select()
    .from(scheduleSlots)
    .where(eq(scheduleSlots.groupId, groupId));
  const { firstDate, lastDate } = getSingleRow(
    await database
      .select({ firstDate: min(sessions.slotDate), lastDate: max(sessions.slotDate) })
      .from(sessions)
      .where(eq(sessions.groupId, groupId)),
  );
  const ungeneratedDates = dates.filter(
    (date) => !firstDate || !lastDate || date < firstDate || date > lastDate,
  );
  return slots.flatMap((slot) =>
    ungeneratedDates.filter((date) => moment.utc(date).isoWeekday() === slot.weekday),
  );
}

/** Lists one date for each of the group's non-cancelled sessions in `month`. */
async function listSessionDates(
  context: AppContext,
  groupId: string,
  month: string,
): Promise<string[]> {
  const nextMonth = addMonths(month, 1);
  const storedSessions = await context.database
    .select({ date: sessions.date })
    .from(sessions)
    .where(
      and(
        eq(sessions.groupId, groupId),
        gte(sessions.date, month),
        lt(sessions.date, nextMonth),
        ne(sessions.status, 'cancelled'),
      ),
    );
  const monthDates = range(countDaysBetween(month, nextMonth)).map((index) =>
    addDays(month, index),
  );
  return [
    ...storedSessions.map((session) => session.date),
    ...(await listUngeneratedSessionDates(context, groupId, monthDates)),
  ];
}

/** Returns the membership's non-cancelled charge for `billingMonth`. */
export async function findMonthlyCharge(
  { database }: AppContext,
  membershipId: string,
  billingMonth: string,
): Promise<ChargeRow | undefined> {
  const [charge] = await database
    .select()
    .from(charges)
    .where(
      and(
        eq(charges.membershipId, membershipId),
        eq(charges.billingMonth, billingMonth),
        ne(charges.status, 'cancelled'),
      ),
    );
  return charge;
}

/**
 * Returns the charge to offer for the month of `startDate`, or null when there is none to offer.
 * `membershipId` is set for a resume or a transfer.
 */
export async function calculateProratedCharge(
  context: AppContext,
  {
    groupId,
    startDate,
    membershipId,
  }: { groupId: string; startDate: string; membershipId?: string },
): Promise<ProratedCharge | null> {
  const group = getSingleRow(
    await context.database.select().from(groups).where(eq(groups.id, groupId)),
  );
  const [membership] = membershipId
    ? await context.database.select().from(memberships).where(eq(memberships.id, membershipId))
    : [];
  const personalPriceMinor = membership?.groupId === groupId ? membership.personalPriceMinor : null;
  const priceMinor = personalPriceMinor ?? group.priceMinor;
  if (group.priceUnit !== 'month' || priceMinor === 0 || membership?.billingMode === 'pass')
    return null;

  const billingMonth = getMonthStart(startDate);
  const { today } = await getClubSettings(context, group.clubId);
  const isBilledByMonthlyJob = startDate === billingMonth && billingMonth >= getMonthStart(today);
  if (isBilledByMonthlyJob) return null;
  if (membership && (await findMonthlyCharge(context, membership.id, billingMonth))) return null;

  const sessionDates = await listSessionDates(context, groupId, billingMonth);
  const remainingSessionCount = sessionDates.filter((date) => date >= startDate).length;
  if (remainingSessionCount === 0) return null;
  return {
    amountMinor: Math.round((priceMinor * remainingSessionCount) / sessionDates.length),
    remainingSessionCount,
    totalSessionCount: sessionDates.length,
  };
}

/** Creates the membership's one monthly charge for the month of `startDate`. */
export async function addProratedCharge(
  context: UserContext,
  {
    membership,
    startDate,
    amountMinor,
  }: { membership: MembershipRow; startDate: string; amountMinor: number },
): Promise<void> {
  const { today } = await getClubSettings(context, membership.clubId);
  const billingMonth = getMonthStart(startDate);
  const earliestDueDate = getLaterDate(startDate, addDays(today, PAYMENT_TERM_DAYS));
  const dueDate = getLaterDate(getMonthlyDueDate(billingMonth), earliestDueDate);
  await addCharges(context, [
    {
      clubId: membership.clubId,
      membershipId: membership.id,
      chargeType: 'monthly',
      amountMinor,
      billingMonth,
      dueDate,
      createdBy: context.userId,
    },
  ]);
}
