import { and, desc, eq } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { attendance } from '../../models/attendance.js';
import { membershipPeriods, type MembershipRow, memberships } from '../../models/memberships.js';
import { sessions } from '../../models/sessions.js';
import { addDays, getLaterDate } from '../../utils/dates.js';
import { getClubSettings } from '../clubSettings.js';
import { rewindBillingCursor } from '../finance/monthlyCharges.js';

export type MembershipState = Pick<MembershipRow, 'status' | 'groupId'>;
type Period = typeof membershipPeriods.$inferSelect;

/** Returns the membership's periods, latest first. */
function listPeriods(context: AppContext, membershipId: string): Promise<Period[]> {
  return context.database
    .select()
    .from(membershipPeriods)
    .where(eq(membershipPeriods.membershipId, membershipId))
    .orderBy(desc(membershipPeriods.startDate));
}

/** Returns the first day of a paused membership's pause, which can span several transfers. */
export async function getPauseDate(
  context: AppContext,
  membership: MembershipRow,
): Promise<string> {
  const periods = await listPeriods(context, membership.id);
  return periods.find((period) => period.status !== 'paused')?.endDate ?? membership.joinDate;
}

/** Returns today, or tomorrow for an active member who has a mark on one of today's sheets. */
async function getEarliestChangeDate(
  context: AppContext,
  membership: MembershipRow,
): Promise<string> {
  const { today } = await getClubSettings(context, membership.clubId);
  if (membership.status !== 'active') return today;
  const marks = await context.database
    .select({ sessionId: attendance.sessionId })
    .from(attendance)
    .innerJoin(sessions, eq(sessions.id, attendance.sessionId))
    .where(and(eq(attendance.membershipId, membership.id), eq(sessions.date, today)))
    .limit(1);
  return marks.length > 0 ? addDays(today, 1) : today;
}

/** Returns `periods`, latest first, with `newPeriod` open. It replaces a period of zero length. */
function appendPeriod(periods: Period[], newPeriod: Period): Period[] {
  const [previous, ...earlier] = periods.filter(({ startDate }) => startDate < newPeriod.startDate);
  if (!previous) return [newPeriod];
  const isSameState =
    previous.status === newPeriod.status && previous.groupId === newPeriod.groupId;
  return isSameState
    ? [{ ...previous, endDate: null }, ...earlier]
    : [newPeriod, { ...previous, endDate: newPeriod.startDate }, ...earlier];
}

/** Writes `state` to a locked membership and its history. Returns the date that it applies from. */
export async function setMembershipState(
  context: AppContext,
  membership: MembershipRow,
  state: MembershipState,
): Promise<string> {
  const { database } = context;
  const membershipId = membership.id;
  const periods = await listPeriods(context, membershipId);
  const earliestDate = await getEarliestChangeDate(context, membership);
  const openStartDate = periods[0]?.startDate ?? membership.joinDate;
  const startDate = getLaterDate(openStartDate, earliestDate);

  await database.delete(membershipPeriods).where(eq(membershipPeriods.membershipId, membershipId));
  await database
    .insert(membershipPeriods)
    .values(appendPeriod(periods, { ...state, membershipId, startDate, endDate: null }));
  // A personal price replaces the price of one group, whose unit can differ from the next one's.
  const personalPriceMinor =
    state.groupId === membership.groupId ? membership.personalPriceMinor : null;
  await database
    .update(memberships)
    .set({ ...state, personalPriceMinor })
    .where(eq(memberships.id, membershipId));
  await rewindBillingCursor(context, membershipId, startDate);
  return startDate;
}
