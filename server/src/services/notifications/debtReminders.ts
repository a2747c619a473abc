import { and, eq, gte } from 'drizzle-orm';

import { deferToDaytime, isDaytime } from './daytime.js';
import { NOTIFICATION_RULES } from './notificationRules.js';
import { publishEvents } from './publishEvents.js';
import { listRecipients } from './recipients.js';
import { runInTransaction, type UserContext } from '../../config/context.js';
import { clubCoaches, clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { type MembershipRow, memberships } from '../../models/memberships.js';
import { sentReminders } from '../../models/notifications.js';
import type { DebtReminder, DebtReminderList } from '../../schemas/notifications.js';
import { getDateInZone, getEarliestCurrentDate } from '../../utils/dates.js';
import { RuleError } from '../../utils/errors.js';
import { getSingleRow } from '../../utils/queries.js';
import { getClubSettings } from '../clubSettings.js';
import { isChargeOverdue } from '../conditions.js';
import { totalUnpaidMinor } from '../finance/sqlFragments.js';
import { lockMembership } from '../locks.js';

/** A reminder that is deferred overnight counts towards the day on which it is delivered. */
function getDeliveryDate(now: Date, timeZone: string): string {
  return getDateInZone(deferToDaytime(now, timeZone), timeZone);
}

/** Sums the debts of all the participant's memberships in the club. */
async function sumParticipantDebt(
  { database }: UserContext,
  { clubId, participantId }: MembershipRow,
  today: string,
): Promise<number> {
  const rows = await database
    .select({ debtMinor: totalUnpaidMinor })
    .from(memberships)
    .innerJoin(charges, and(eq(charges.membershipId, memberships.id), isChargeOverdue(today)))
    .where(and(eq(memberships.clubId, clubId), eq(memberships.participantId, participantId)));
  return getSingleRow(rows).debtMinor;
}

async function assertFamilyReachable(
  { database }: UserContext,
  participantId: string,
): Promise<void> {
  const recipients = await listRecipients(database, NOTIFICATION_RULES.debt_reminder, [
    participantId,
  ]);
  if (recipients.length === 0) {
    throw new RuleError(
      'debt_reminder_no_recipient',
      `participantId=${participantId} has no guardian`,
    );
  }
  if (recipients.every((recipient) => recipient.channels.length === 0)) {
    throw new RuleError(
      'debt_reminder_disabled',
      `Every guardian of participantId=${participantId} has payments=false`,
    );
  }
}

export function sendDebtReminder(
  userContext: UserContext,
  membershipId: string,
): Promise<DebtReminder> {
  return runInTransaction(userContext, async (context) => {
    const membership = await lockMembership(context, membershipId);
    const { clubId, participantId } = membership;
    const { today, timeZone } = await getClubSettings(context, clubId);
    const debtMinor = await sumParticipantDebt(context, membership, today);
    if (debtMinor === 0) {
      throw new RuleError('debt_reminder_no_debt', `membershipId=${membershipId} has debtMinor=0`);
    }
    await assertFamilyReachable(context, participantId);

    const now = context.clock.getNow();
    const date = getDeliveryDate(now, timeZone);
    const { rowCount } = await context.database
      .insert(sentReminders)
      .values({ clubId, type: 'debt_reminder', date, subjectId: participantId })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new RuleError(
        'debt_reminder_already_sent',
        `participantId=${participantId} was already reminded on date=${date}`,
      );
    }
    await publishEvents(context, [{ type: 'debt_reminder', membershipId, debtMinor }]);
    return { isDeferred: !isDaytime(now, timeZone) };
  });
}

/** Lists the memberships, in all the coach's clubs, whose family was reminded today. */
export async function listTodayDebtReminders({
  database,
  clock,
  userId,
}: UserContext): Promise<DebtReminderList> {
  const now = clock.getNow();
  const earliestLocalDate = getEarliestCurrentDate(now);
  const rows = await database
    .select({ membershipId: memberships.id, date: sentReminders.date, timeZone: clubs.timeZone })
    .from(clubCoaches)
    .innerJoin(clubs, eq(clubs.id, clubCoaches.clubId))
    .innerJoin(sentReminders, eq(sentReminders.clubId, clubs.id))
    .innerJoin(
      memberships,
      and(eq(memberships.clubId, clubs.id), eq(memberships.participantId, sentReminders.subjectId)),
    )
    .where(
      and(
        eq(clubCoaches.userId, userId),
        eq(sentReminders.type, 'debt_reminder'),
        gte(sentReminders.date, earliestLocalDate),
      ),
    );
  return { items: rows.filter((row) => row.date === getDeliveryDate(now, row.timeZone)) };
}
