import { sql } from 'drizzle-orm';
import { check, date, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import { passTypes } from './groups.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { users } from './users.js';

/** A pass has no stored status: it follows from `cancelledAt`, `visitsLeft` and `validTo`. */
export const passes = pgTable(
  'passes',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    /** Null for an imported pass. */
    passTypeId: uuid().references(() => passTypes.id, { onDelete: 'set null' }),
    /** The pass type's name at the time of sale. Null for an imported pass. */
    name: text(),
    /** Visits sold. Null means unlimited. */
    visits: integer(),
    visitsLeft: integer(),
    validFrom: date().notNull(),
    /** Inclusive. */
    validTo: date().notNull(),
    cancelledAt: timestamp(INSTANT),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('passes_club_idx').on(table.clubId),
    createPartialIndex('passes_pass_type_idx', table.passTypeId),
    createPartialIndex('passes_created_by_idx', table.createdBy),
    index('passes_membership_idx').on(table.membershipId, table.validTo),
    check('passes_visits_left', sql`${table.visitsLeft} between 0 and ${table.visits}`),
  ],
);

export type PassRow = typeof passes.$inferSelect;
