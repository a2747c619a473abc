import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { logins } from './auth.js';
import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import type { ChargeRow } from './finance.js';
import { users } from './users.js';

export const notificationTypeEnum = pgEnum('notification_type', [
  'application_received',
  'application_accepted',
  'application_rejected',
  'vacancy_opened',
  'member_left',
  'student_claimed',
  'club_deleted',
  'session_cancelled',
  'session_moved',
  'session_restored',
  'session_added',
  'session_range_cancelled',
  'group_schedule_changed',
  'lesson_cancelled',
  'lesson_moved',
  'lesson_restored',
  'charge_created',
  'charge_due_tomorrow',
  'charge_overdue',
  'debt_reminder',
  'payment_recorded',
  'payment_reported',
  'payment_declined',
  'pass_visits_low',
  'pass_expiring',
  'progress_note_added',
  'announcement_posted',
  'absence_reported',
  'absence_withdrawn',
]);
export const deliveryChannelEnum = pgEnum('delivery_channel', ['push', 'email']);
export const devicePlatformEnum = pgEnum('device_platform', ['ios', 'android']);

export type NotificationType = (typeof notificationTypeEnum.enumValues)[number];
export type DeliveryChannel = (typeof deliveryChannelEnum.enumValues)[number];

/** Values at the time of the event. Never a name or a user's text. */
export interface NotificationValues {
  startsAt?: string;
  originalStartsAt?: string;
  date?: string;
  endDate?: string;
  amountMinor?: number;
  /** The sum of the `count` charges that one action added. */
  totalMinor?: number;
  count?: number;
  chargeType?: ChargeRow['chargeType'];
  billingMonth?: string | null;
  /** The session of an absence notice. */
  sessionId?: string | null;
}

/** One message to one user. Names and texts are read through its ids when it is rendered. */
export const notifications = pgTable(
  'notifications',
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationTypeEnum().notNull(),
    /** The row that the event concerns. `type` determines its table. */
    subjectId: uuid().notNull(),
    /** Null in `club_deleted`, which outlives the club. */
    clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
    groupId: uuid(),
    participantId: uuid(),
    membershipId: uuid(),
    values: jsonb().$type<NotificationValues>().notNull().default({}),
    createdAt,
  },
  (table) => [
    index('notifications_user_idx').on(table.userId),
    index('notifications_club_idx').on(table.clubId),
    index('notifications_created_idx').on(table.createdAt),
    // A corrected mark can bring a pass down to its last visit a second time.
    uniqueIndex('notifications_pass_visits_low_key')
      .on(table.subjectId, table.userId)
      .where(sql`${table.type} = 'pass_visits_low'`),
  ],
);

/** The queue of pending sends. A row is deleted once its send succeeds. */
export const notificationDeliveries = pgTable(
  'notification_deliveries',
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    channel: deliveryChannelEnum().notNull(),
    sequenceNumber,
    isDaytimeOnly: boolean().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.channel] }),
    index('notification_deliveries_due_idx').on(
      table.channel,
      table.nextAttemptAt,
      table.sequenceNumber,
    ),
  ],
);

/** A notification that has been delivered to its user's inbox. */
export const inboxEntries = pgTable(
  'inbox_entries',
  {
    notificationId: uuid()
      .primaryKey()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sequenceNumber,
    isRead: boolean().notNull().default(false),
    createdAt,
  },
  (table) => [
    index('inbox_entries_user_idx').on(table.userId, table.sequenceNumber),
    index('inbox_entries_unread_idx')
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
  ],
);

export const deviceTokens = pgTable(
  'device_tokens',
  {
    value: text().primaryKey(),
    platform: devicePlatformEnum().notNull(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
  },
  (table) => [index('device_tokens_login_idx').on(table.loginId)],
);

/** A user without a row has every preference enabled. */
export const notificationPreferences = pgTable('notification_preferences', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  schedule: boolean().notNull().default(true),
  payments: boolean().notNull().default(true),
  progress: boolean().notNull().default(true),
  announcements: boolean().notNull().default(true),
  enrollment: boolean().notNull().default(true),
  notices: boolean().notNull().default(true),
  urgentEmail: boolean().notNull().default(true),
});

/** The primary key makes each reminder unique across job runs and server instances. */
export const sentReminders = pgTable(
  'sent_reminders',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    type: notificationTypeEnum().notNull(),
    /** A charge's due date, a pass's last day, or the day of a debt reminder. */
    date: date().notNull(),
    /** A charge, a pass, or the participant of a debt reminder. */
    subjectId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.clubId, table.type, table.date, table.subjectId] })],
);

/** The name for `club_deleted`. A tutor's club can bear their name, so it goes with their account. */
export const deletedClubs = pgTable(
  'deleted_clubs',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt,
  },
  (table) => [index('deleted_clubs_owner_idx').on(table.ownerUserId)],
);
