import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { id, INSTANT } from './columns.js';
import { groups, scheduleSlots } from './groups.js';
import { holidays } from './holidays.js';

export const sessionStatusEnum = pgEnum('session_status', ['planned', 'held', 'cancelled']);

/** One class of a group. */
export const sessions = pgTable(
  'sessions',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    slotId: uuid().references(() => scheduleSlots.id, { onDelete: 'set null' }),
    /** The date that the slot generated the session for. Null for an extra session. */
    slotDate: date(),
    /** The date of `startsAt` in the club's time zone. */
    date: date().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    /** The start before the first move. Null unless the session was moved. */
    originalStartsAt: timestamp(INSTANT),
    durationMin: integer().notNull(),
    status: sessionStatusEnum().notNull().default('planned'),
    cancelReason: text(),
    /** The holiday that cancelled the session. */
    holidayId: uuid().references(() => holidays.id, { onDelete: 'set null' }),
  },
  (table) => [
    uniqueIndex('sessions_slot_date_key').on(table.slotId, table.slotDate),
    index('sessions_club_date_idx').on(table.clubId, table.date),
    index('sessions_group_date_idx').on(table.groupId, table.date, table.startsAt),
    index('sessions_holiday_idx')
      .on(table.holidayId)
      .where(sql`${table.holidayId} is not null`),
  ],
);

/** The last date that a group's sessions are generated for. */
export const sessionHorizons = pgTable('session_horizons', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id, { onDelete: 'cascade' }),
  endDate: date().notNull(),
});

export type SessionRow = typeof sessions.$inferSelect;
