import { date, index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { users } from './users.js';

export const payModeEnum = pgEnum('pay_mode', ['upfront', 'perLesson']);
export const lessonStatusEnum = pgEnum('lesson_status', ['planned', 'held', 'missed', 'cancelled']);

export const individualPackages = pgTable(
  'individual_packages',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    lessonCount: integer().notNull(),
    priceMinor: integer().notNull(),
    payMode: payModeEnum().notNull(),
    cancelledAt: timestamp(INSTANT),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('individual_packages_club_idx').on(table.clubId),
    createPartialIndex('individual_packages_created_by_idx', table.createdBy),
    index('individual_packages_membership_idx').on(table.membershipId),
  ],
);

export const individualLessons = pgTable(
  'individual_lessons',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    packageId: uuid()
      .notNull()
      .references(() => individualPackages.id, { onDelete: 'cascade' }),
    /** The date of `startsAt` in the club's time zone. */
    date: date().notNull(),
    startsAt: timestamp(INSTANT).notNull(),
    /** The start before the first move. Null unless the lesson was moved. */
    originalStartsAt: timestamp(INSTANT),
    durationMin: integer().notNull(),
    status: lessonStatusEnum().notNull().default('planned'),
    cancelReason: text(),
    createdAt,
  },
  (table) => [
    index('individual_lessons_club_date_idx').on(table.clubId, table.date),
    index('individual_lessons_membership_date_idx').on(table.membershipId, table.date),
    index('individual_lessons_package_idx').on(table.packageId),
  ],
);

export type IndividualPackageRow = typeof individualPackages.$inferSelect;
export type IndividualLessonRow = typeof individualLessons.$inferSelect;
