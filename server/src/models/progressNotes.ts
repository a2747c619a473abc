import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { users } from './users.js';

export const progressNotes = pgTable(
  'progress_notes',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    text: text().notNull(),
    editedAt: timestamp(INSTANT),
    createdAt,
  },
  (table) => [
    index('progress_notes_membership_idx').on(table.membershipId, table.sequenceNumber),
    index('progress_notes_club_idx').on(table.clubId),
    createPartialIndex('progress_notes_author_idx', table.authorId),
  ],
);
