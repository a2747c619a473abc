import { and, count, desc, eq, lt, not, sql } from 'drizzle-orm';

import { isEntryUnread } from './readState.js';
import { renderNotification } from './rendering.js';
import { isNotificationVisible, RESOLVED_NOTIFICATION_COLUMNS } from './resolution.js';
import type { UserContext } from '../../config/context.js';
import { clubs } from '../../models/clubs.js';
import { inboxEntries, notifications } from '../../models/notifications.js';
import type { InboxPage, UnreadCount } from '../../schemas/notifications.js';
import { NotFoundError } from '../../utils/errors.js';
import { createSequencePage, PAGE_SIZE } from '../../utils/pagination.js';
import { definePreparedQuery, getSingleRow } from '../../utils/queries.js';

const MAX_UNREAD_COUNT = 100;

const isOwnEntry = eq(inboxEntries.userId, sql.placeholder('userId'));

const getPageQuery = definePreparedQuery((database) =>
  database
    .select({
      ...RESOLVED_NOTIFICATION_COLUMNS,
      sequenceNumber: inboxEntries.sequenceNumber,
      isRead: not(isEntryUnread).mapWith(Boolean),
      createdAt: inboxEntries.createdAt,
    })
    .from(inboxEntries)
    .innerJoin(notifications, eq(notifications.id, inboxEntries.notificationId))
    .leftJoin(clubs, eq(clubs.id, notifications.clubId))
    .where(
      and(
        isOwnEntry,
        lt(inboxEntries.sequenceNumber, sql.placeholder('cursor')),
        isNotificationVisible,
      ),
    )
    .orderBy(desc(inboxEntries.sequenceNumber))
    .limit(PAGE_SIZE + 1)
    .prepare('list_inbox_entries'),
);

const getUnreadCountQuery = definePreparedQuery((database) => {
  const unreadEntries = database
    .select({ id: notifications.id })
    .from(inboxEntries)
    .innerJoin(notifications, eq(notifications.id, inboxEntries.notificationId))
    .where(and(isOwnEntry, isEntryUnread, isNotificationVisible))
    .limit(MAX_UNREAD_COUNT)
    .as('unread_entries');
  return database
    .select({ unreadCount: count() })
    .from(unreadEntries)
    .prepare('count_unread_inbox_entries');
});

export async function listInboxEntries(
  { database, userId, language }: UserContext,
  cursor = Number.MAX_SAFE_INTEGER,
): Promise<InboxPage> {
  const page = createSequencePage(await getPageQuery(database).execute({ userId, cursor }));
  return {
    nextCursor: page.nextCursor,
    items: page.items.map((row) => ({
      id: row.id,
      isRead: row.isRead,
      createdAt: row.createdAt,
      ...renderNotification(row, language),
    })),
  };
}

export async function countUnreadEntries({ database, userId }: UserContext): Promise<UnreadCount> {
  return getSingleRow(await getUnreadCountQuery(database).execute({ userId }));
}

export async function markEntryRead(
  { database, userId }: UserContext,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await database
    .update(inboxEntries)
    .set({ isRead: true })
    .where(and(eq(inboxEntries.userId, userId), eq(inboxEntries.notificationId, notificationId)));
  if (rowCount === 0) throw new NotFoundError('notification', notificationId);
}

export async function markAllEntriesRead({ database, userId }: UserContext): Promise<void> {
  await database
    .update(inboxEntries)
    .set({ isRead: true })
    .where(and(eq(inboxEntries.userId, userId), not(inboxEntries.isRead)));
}
