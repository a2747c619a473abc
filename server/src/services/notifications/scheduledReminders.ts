import { and, between, eq, gt, inArray, isNull, lte, notExists, type SQL } from 'drizzle-orm';
import { alias, type AnyPgColumn } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';

import { isDaytime } from './daytime.js';
import type { DomainEvent } from './events.js';
import { publishEvents } from './publishEvents.js';
import { type AppContext, runInTransaction } from '../../config/context.js';
import type { Database } from '../../config/database.js';
import { clubs } from '../../models/clubs.js';
import { charges } from '../../models/finance.js';
import { memberships } from '../../models/memberships.js';
import { paymentNotices } from '../../models/notices.js';
import { sentReminders } from '../../models/notifications.js';
import { passes } from '../../models/passes.js';
import { addDays, getDateInZone } from '../../utils/dates.js';
import { isPassUsableOn } from '../conditions.js';

const BATCH_SIZE = 200;
const CLUB_BATCH_SIZE = 100;
const PASS_EXPIRY_NOTICE_DAYS = 3;
/** Covers an outage, without announcing old debts that a coach has just entered. */
const OVERDUE_LOOKBACK_DAYS = 7;

type TextColumn = AnyPgColumn<{ data: string; notNull: true }>;

interface ReminderSource {
  type: 'charge_due_tomorrow' | 'charge_overdue' | 'pass_expiring';
  columns: Record<'subjectId' | 'clubId' | 'date', TextColumn>;
  condition: SQL | undefined;
}

function createChargeSources(database: Database, today: string): ReminderSource[] {
  const columns = { subjectId: charges.id, clubId: charges.clubId, date: charges.dueDate };
  const pendingNotices = database
    .select({ id: paymentNotices.id })
    .from(paymentNotices)
    .where(and(eq(paymentNotices.chargeId, charges.id), eq(paymentNotices.status, 'pending')));
  const isUnpaid = and(eq(charges.status, 'due'), notExists(pendingNotices));
  const isDueTomorrow = eq(charges.dueDate, addDays(today, 1));
  const isNewlyOverdue = between(
    charges.dueDate,
    addDays(today, -OVERDUE_LOOKBACK_DAYS),
    addDays(today, -1),
  );
  return [
    { type: 'charge_due_tomorrow', columns, condition: and(isUnpaid, isDueTomorrow) },
    { type: 'charge_overdue', columns, condition: and(isUnpaid, isNewlyOverdue) },
  ];
}

function createPassSource(database: Database, today: string): ReminderSource {
  const renewals = alias(passes, 'renewals');
  const laterPasses = database
    .select({ id: renewals.id })
    .from(renewals)
    .where(
      and(
        eq(renewals.membershipId, passes.membershipId),
        gt(renewals.validTo, passes.validTo),
        isNull(renewals.cancelledAt),
      ),
    );
  const activeMemberships = database
    .select({ id: memberships.id })
    .from(memberships)
    .where(eq(memberships.status, 'active'));
  return {
    type: 'pass_expiring',
    columns: { subjectId: passes.id, clubId: passes.clubId, date: passes.validTo },
    condition: and(
      isPassUsableOn(today),
      lte(passes.validTo, addDays(today, PASS_EXPIRY_NOTICE_DAYS)),
      inArray(passes.membershipId, activeMemberships),
      notExists(laterPasses),
    ),
  };
}

function matchUnsent(
  database: Database,
  { type, columns, condition }: ReminderSource,
): SQL | undefined {
  const earlierReminders = database
    .select({ subjectId: sentReminders.subjectId })
    .from(sentReminders)
    .where(
      and(
        eq(sentReminders.clubId, columns.clubId),
        eq(sentReminders.type, type),
        eq(sentReminders.date, columns.date),
        eq(sentReminders.subjectId, columns.subjectId),
      ),
    );
  return and(condition, notExists(earlierReminders));
}

async function listClubIdsToRemind(
  { database }: AppContext,
  timeZone: string,
  source: ReminderSource,
): Promise<string[]> {
  const { clubId } = source.columns;
  const rows = await database
    .selectDistinct({ id: clubs.id })
    .from(clubId.table)
    .innerJoin(clubs, eq(clubs.id, clubId))
    .where(and(eq(clubs.timeZone, timeZone), matchUnsent(database, source)));
  return rows.map(({ id }) => id);
}

/** Returns the number of candidates, including those that another instance recorded first. */
async function queueReminderBatch(
  context: AppContext,
  clubIds: string[],
  source: ReminderSource,
): Promise<number> {
  const { database } = context;
  const { type, columns } = source;
  const candidates = await database
    .select(columns)
    .from(columns.subjectId.table)
    .where(and(inArray(columns.clubId, clubIds), matchUnsent(database, source)))
    .limit(BATCH_SIZE);
  if (candidates.length === 0) return 0;

  const reminders = await database
    .insert(sentReminders)
    .values(candidates.map((candidate) => ({ ...candidate, type })))
    .onConflictDoNothing()
    .returning();
  const events = reminders.map(({ subjectId }): DomainEvent =>
    type === 'pass_expiring' ? { type, passId: subjectId } : { type, chargeId: subjectId },
  );
  await publishEvents(context, events);
  return candidates.length;
}

/** Only the list of clubs scans the source's table, so the work grows linearly with the reminders. */
async function queueReminders(
  context: AppContext,
  timeZone: string,
  source: ReminderSource,
): Promise<void> {
  for (const clubIds of chunk(
    await listClubIdsToRemind(context, timeZone, source),
    CLUB_BATCH_SIZE,
  )) {
    let candidateCount: number;
    do {
      candidateCount = await runInTransaction(context, (transactionContext) =>
        queueReminderBatch(transactionContext, clubIds, source),
      );
    } while (candidateCount === BATCH_SIZE);
  }
}

/** Queues the unsent reminders of every club in whose time zone it is daytime. */
export async function queueScheduledReminders(context: AppContext): Promise<void> {
  const { database } = context;
  const now = context.clock.getNow();
  const zones = await database.selectDistinct({ timeZone: clubs.timeZone }).from(clubs);
  for (const { timeZone } of zones.filter((zone) => isDaytime(now, zone.timeZone))) {
    const today = getDateInZone(now, timeZone);
    for (const source of [
      ...createChargeSources(database, today),
      createPassSource(database, today),
    ]) {
      await queueReminders(context, timeZone, source);
    }
  }
}
