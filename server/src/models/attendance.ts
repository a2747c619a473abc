import { index, pgEnum, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';

import { INSTANT } from './columns.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { passes } from './passes.js';
import { sessions } from './sessions.js';
import { users } from './users.js';

export const attendanceMarkEnum = pgEnum('attendance_mark', ['present', 'absent', 'excused']);

export const attendance = pgTable(
  'attendance',
  {
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    mark: attendanceMarkEnum().notNull(),
    markedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The request's `markedAt`, or its arrival time when that value was in the future. */
    markedAt: timestamp(INSTANT).notNull(),
    /** The future `markedAt` values received so far, which identify their replays. */
    futureTimestamps: timestamp(INSTANT).array().notNull().default([]),
    /** The pass that covers this visit. */
    passId: uuid().references(() => passes.id, { onDelete: 'set null' }),
  },
  (table) => [
    primaryKey({ columns: [table.sessionId, table.membershipId] }),
    // Without `sessionId`, a lookup of one mark through this index reads the member's whole history.
    index('attendance_membership_idx').on(table.membershipId, table.sessionId, table.mark),
    createPartialIndex('attendance_marked_by_idx', table.markedBy),
    createPartialIndex('attendance_pass_idx', table.passId),
  ],
);

export type AttendanceRow = typeof attendance.$inferSelect;
