import { and, eq, gt, gte, inArray, isNull, lte, notExists, or, type SQL, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { addCharges, type NewCharge } from './ledger.js';
import { memberPriceMinor } from './sqlFragments.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { billingCursors, charges } from '../../models/finance.js';
import { groups } from '../../models/groups.js';
import { membershipPeriods, type MembershipRow, memberships } from '../../models/memberships.js';
import { addDays, addMonths, getDateInZone, getMonthStart } from '../../utils/dates.js';
import { isPeriodActiveOn } from '../conditions.js';
import { lockMemberships } from '../locks.js';

const MONTHLY_DUE_DAY = 7;
const CLUB_BATCH_SIZE = 100;
/** Bounds the time for which building one statement blocks the event loop. */
const MEMBERSHIP_BATCH_SIZE = 200;

interface ZoneDate {
  timeZone: string;
  today: string;
}

export function getMonthlyDueDate(billingMonth: string): string {
  return addDays(billingMonth, MONTHLY_DUE_DAY - 1);
}

function hasUnprocessedMonth(today: string): SQL | undefined {
  return or(isNull(billingCursors.nextMonth), lte(billingCursors.nextMonth, today));
}

async function listUnprocessedClubIds(
  { database }: AppContext,
  { timeZone, today }: ZoneDate,
): Promise<string[]> {
  const rows = await database
    .selectDistinct({ clubId: memberships.clubId })
    .from(memberships)
    .innerJoin(clubs, eq(clubs.id, memberships.clubId))
    .leftJoin(billingCursors, eq(billingCursors.membershipId, memberships.id))
    .where(and(eq(clubs.timeZone, timeZone), hasUnprocessedMonth(today)));
  return rows.map((row) => row.clubId);
}

async function listUnprocessedMembershipIds(
  { database }: AppContext,
  clubIds: string[],
  today: string,
): Promise<string[]> {
  const rows = await database
    .select({ id: memberships.id })
    .from(memberships)
    .leftJoin(billingCursors, eq(billingCursors.membershipId, memberships.id))
    .where(and(inArray(memberships.clubId, clubIds), hasUnprocessedMonth(today)));
  return rows.map((row) => row.id);
}

/** Lists the month starts from the earliest entry among `membershipRows` up to today. */
function listCandidateMonths(
  membershipRows: MembershipRow[],
  { timeZone, today }: ZoneDate,
): string[] {
  const firstEntry = new Date(Math.min(...membershipRows.map((row) => row.createdAt.getTime())));
  const firstMonth = getMonthStart(getDateInZone(firstEntry, timeZone));
  const months: string[] = [];
  for (let month = firstMonth; month <= today; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Lists a charge for each unprocessed month on whose 1st the member was active in a monthly group. */
async function listMissingCharges(
  { database }: AppContext,
  membershipRows: MembershipRow[],
  zoneDate: ZoneDate,
): Promise<NewCharge[]> {
  const membershipIds = membershipRows.map((row) => row.id);
  const months = sql.param(listCandidateMonths(membershipRows, zoneDate));
  const billingMonth = sql<string>`candidate_month`;
  const entryMonth = sql`date_trunc('month', ${memberships.createdAt} at time zone ${zoneDate.timeZone})`;
  const existingCharge = database
    .select({ id: charges.id })
    .from(charges)
    .where(and(eq(charges.membershipId, memberships.id), eq(charges.billingMonth, billingMonth)));

  const rows = await database
    .select({
      clubId: memberships.clubId,
      membershipId: memberships.id,
      amountMinor: memberPriceMinor,
      billingMonth,
    })
    .from(memberships)
    .leftJoin(billingCursors, eq(billingCursors.membershipId, memberships.id))
    .innerJoin(membershipPeriods, eq(membershipPeriods.membershipId, memberships.id))
    .innerJoin(groups, eq(groups.id, membershipPeriods.groupId))
    .innerJoin(sql`unnest(${months}::date[]) as candidate_month`, isPeriodActiveOn(billingMonth))
    .where(
      and(
        inArray(memberships.id, membershipIds),
        eq(memberships.billingMode, 'groupPrice'),
        eq(groups.priceUnit, 'month'),
        gte(billingMonth, sql`coalesce(${billingCursors.nextMonth}, ${entryMonth})`),
        notExists(existingCharge),
      ),
    )
    .orderBy(billingMonth);
  return rows.map((row) => ({
    ...row,
    chargeType: 'monthly',
    dueDate: getMonthlyDueDate(row.billingMonth),
  }));
}

async function advanceCursors(
  { database }: AppContext,
  membershipRows: MembershipRow[],
  today: string,
): Promise<void> {
  const nextMonth = addMonths(getMonthStart(today), 1);
  await database
    .insert(billingCursors)
    .values(membershipRows.map(({ id }) => ({ membershipId: id, nextMonth })))
    .onConflictDoUpdate({ target: billingCursors.membershipId, set: { nextMonth } });
}

/** A period that starts on a 1st changes who is active on it, so the job examines that month again. */
export async function rewindBillingCursor(
  { database }: AppContext,
  membershipId: string,
  periodStartDate: string,
): Promise<void> {
  if (periodStartDate !== getMonthStart(periodStartDate)) return;
  await database
    .update(billingCursors)
    .set({ nextMonth: periodStartDate })
    .where(
      and(
        eq(billingCursors.membershipId, membershipId),
        gt(billingCursors.nextMonth, periodStartDate),
      ),
    );
}

function billMemberships(
  appContext: AppContext,
  membershipIds: string[],
  zoneDate: ZoneDate,
): Promise<void> {
  return runInTransaction(appContext, async (context) => {
    const membershipRows = await lockMemberships(context, membershipIds);
    if (membershipRows.length === 0) return;
    await addCharges(context, await listMissingCharges(context, membershipRows, zoneDate));
    await advanceCursors(context, membershipRows, zoneDate.today);
  });
}

/** Creates every monthly charge that is missing up to each club's current month. */
export async function createMonthlyCharges(context: AppContext): Promise<void> {
  const zones = await context.database.selectDistinct({ timeZone: clubs.timeZone }).from(clubs);
  for (const { timeZone } of zones) {
    const zoneDate = { timeZone, today: getDateInZone(context.clock.getNow(), timeZone) };
    for (const clubIds of chunk(await listUnprocessedClubIds(context, zoneDate), CLUB_BATCH_SIZE)) {
      const membershipIds = await listUnprocessedMembershipIds(context, clubIds, zoneDate.today);
      for (const batch of chunk(membershipIds, MEMBERSHIP_BATCH_SIZE)) {
        await billMemberships(context, batch, zoneDate);
      }
    }
  }
}
