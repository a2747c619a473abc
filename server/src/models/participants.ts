import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { createdAt, id, INSTANT } from './columns.js';
import { users } from './users.js';

export const participants = pgTable(
  'participants',
  {
    id,
    /** The guardian who manages the other guardians. Null until a coach-added student is claimed. */
    ownerUserId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    birthDate: date(),
    /** True when the participant is the owner user in person. */
    isSelf: boolean().notNull().default(false),
    /** Set once the personal data is erased. The row stays for its clubs' amounts and marks. */
    erasedAt: timestamp(INSTANT),
    createdAt,
  },
  (table) => [
    index('participants_owner_idx').on(table.ownerUserId),
    uniqueIndex('participants_self_key')
      .on(table.ownerUserId)
      .where(sql`${table.isSelf}`),
  ],
);

/** The only source of a family's access. An adult student is their own guardian. */
export const guardians = pgTable(
  'guardians',
  {
    participantId: uuid()
      .notNull()
      .references(() => participants.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt,
  },
  (table) => [
    primaryKey({ columns: [table.participantId, table.userId] }),
    index('guardians_user_idx').on(table.userId),
  ],
);

export type ParticipantRow = typeof participants.$inferSelect;
