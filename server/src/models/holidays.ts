import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id } from './columns.js';
import { groups } from './groups.js';

/** A cancelled date range. It is stored so that sessions generated into it later are cancelled too. */
export const holidays = pgTable(
  'holidays',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    /** Null means every group of the club. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    /** Inclusive. */
    endDate: date().notNull(),
    reason: text(),
    createdAt,
  },
  (table) => [
    index('holidays_club_idx').on(table.clubId, table.endDate),
    index('holidays_group_idx').on(table.groupId),
  ],
);

export type HolidayRow = typeof holidays.$inferSelect;
