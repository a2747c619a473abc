import { randomUUID } from 'node:crypto';

import { inArray } from 'drizzle-orm';
import { chunk, intersectionBy, uniq } from 'es-toolkit';

import { deferToDaytime } from './daytime.js';
import { loadDrafts } from './drafts/loadDrafts.js';
import type { DomainEvent } from './events.js';
import { NOTIFICATION_RULES } from './notificationRules.js';
import { addressDrafts, type AddressedDraft } from './recipients.js';
import type { AppContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import {
  deletedClubs,
  notificationDeliveries,
  notifications,
  type NotificationType,
} from '../../models/notifications.js';

/** Keeps one insert below PostgreSQL's limit of 65,535 parameters. */
const MAX_INSERT_ROW_COUNT = 3_000;

/** `userId` is the actor. A scheduled job has none. */
type PublisherContext = AppContext & { userId?: string };

async function getDaytimeByClub(
  { database, clock }: AppContext,
  clubIds: string[],
): Promise<Map<string, Date>> {
  const rows = await database
    .select({ id: clubs.id, timeZone: clubs.timeZone })
    .from(clubs)
    .where(inArray(clubs.id, clubIds));
  return new Map(rows.map((club) => [club.id, deferToDaytime(clock.getNow(), club.timeZone)]));
}

async function preserveClubNames(
  { database, clock }: AppContext,
  clubIds: string[],
): Promise<void> {
  const rows = await database
    .select({ id: clubs.id, name: clubs.name, ownerUserId: clubs.ownerUserId })
    .from(clubs)
    .where(inArray(clubs.id, clubIds));
  await database
    .insert(deletedClubs)
    .values(rows.map((club) => ({ ...club, createdAt: clock.getNow() })))
    .onConflictDoNothing();
}

async function enqueueDrafts(
  context: PublisherContext,
  type: NotificationType,
  drafts: AddressedDraft[],
): Promise<void> {
  const now = context.clock.getNow();
  const { isReminder, isUrgent } = NOTIFICATION_RULES[type];
  const isDaytimeOnly = isReminder ?? (!context.userId && !isUrgent);
  const clubIds = uniq(drafts.map((draft) => draft.clubId));
  const daytimeByClub = isDaytimeOnly ? await getDaytimeByClub(context, clubIds) : undefined;
  const outlivesClub = type === 'club_deleted';
  if (outlivesClub) await preserveClubNames(context, clubIds);

  const rows = drafts.map((draft) => ({ ...draft, id: randomUUID(), type, createdAt: now }));
  const insertedRows = await context.database
    .insert(notifications)
    .values(
      rows.map(({ channels, ...row }) => ({ ...row, clubId: outlivesClub ? null : row.clubId })),
    )
    .onConflictDoNothing()
    .returning({ id: notifications.id });
  if (insertedRows.length === 0) return;

  const newRows = intersectionBy(rows, insertedRows, (row) => row.id);
  await context.database.insert(notificationDeliveries).values(
    newRows.flatMap(({ id, clubId, channels }) =>
      channels.map((channel) => ({
        notificationId: id,
        channel,
        isDaytimeOnly,
        nextAttemptAt: daytimeByClub?.get(clubId) ?? now,
      })),
    ),
  );
}

/**
 * Queues the notifications for `events` in the caller's transaction. Call it after the change is
 * written, except for `club_deleted` and `absence_withdrawn`, which need the rows being deleted.
 * `vacancy_opened` notifies only when the group has a vacancy and pending applications.
 */
export async function publishEvents(
  context: PublisherContext,
  events: DomainEvent[],
): Promise<void> {
  for (const type of uniq(events.map((event) => event.type))) {
    const rule = NOTIFICATION_RULES[type];
    const eventsOfType = events.filter((event) => event.type === type);
    const drafts = await loadDrafts(context.database, type, eventsOfType);
    const addressedDrafts = (await addressDrafts(context.database, rule, drafts)).filter(
      (draft) => rule.includesActor || draft.userId !== context.userId,
    );
    for (const batch of chunk(addressedDrafts, MAX_INSERT_ROW_COUNT)) {
      await enqueueDrafts(context, type, batch);
    }
  }
}
