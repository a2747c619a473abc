import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, sequenceNumber } from './columns.js';
import { groups } from './groups.js';
import { users } from './users.js';

export const announcements = pgTable(
  'announcements',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    /** Null addresses the whole club. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    createdAt,
  },
  (table) => [
    index('announcements_club_idx').on(table.clubId, table.sequenceNumber),
    index('announcements_group_idx').on(table.groupId),
    index('announcements_author_idx').on(table.authorId),
  ],
);
