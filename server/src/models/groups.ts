import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT } from './columns.js';

export const groupTypeEnum = pgEnum('group_type', ['group', 'individual']);
export const priceUnitEnum = pgEnum('price_unit', ['month', 'visit']);

export const groups = pgTable(
  'groups',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** An `individual` group is a club's offer of individual lessons: no slots, no capacity. */
    groupType: groupTypeEnum().notNull().default('group'),
    ageMin: integer().notNull(),
    ageMax: integer().notNull(),
    capacity: integer(),
    priceMinor: integer().notNull(),
    priceUnit: priceUnitEnum().notNull(),
    archivedAt: timestamp(INSTANT),
    createdAt,
  },
  (table) => [
    index('groups_club_idx').on(table.clubId),
    check('groups_age_range', sql`${table.ageMin} <= ${table.ageMax}`),
  ],
);

export const scheduleSlots = pgTable(
  'schedule_slots',
  {
    id,
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    /** ISO weekday: 1 is Monday. */
    weekday: integer().notNull(),
    /** Wall-clock `HH:mm` in the club's time zone. */
    startTime: text().notNull(),
    durationMin: integer().notNull(),
  },
  (table) => [index('schedule_slots_group_idx').on(table.groupId)],
);

export const passTypes = pgTable(
  'pass_types',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    /** Null means unlimited visits. */
    visits: integer(),
    validDays: integer().notNull(),
    priceMinor: integer().notNull(),
    archivedAt: timestamp(INSTANT),
    createdAt,
  },
  (table) => [
    index('pass_types_club_idx').on(table.clubId),
    index('pass_types_group_idx').on(table.groupId),
  ],
);

export type GroupRow = typeof groups.$inferSelect;
export type ScheduleSlotRow = typeof scheduleSlots.$inferSelect;
export type PassTypeRow = typeof passTypes.$inferSelect;
