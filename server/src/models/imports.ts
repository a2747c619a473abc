import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { memberships } from './memberships.js';

/**
 * The spreadsheet row that a membership came from. A repeated import recognizes the row by it after
 * the student has been renamed, merged into a family's profile or transferred.
 */
export const importedMemberships = pgTable('imported_memberships', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  /** SHA-256 of the club id and the row's normalized name and birth date. */
  studentHash: text().notNull(),
  /** The row's normalized group cell. */
  groupKey: text().notNull(),
});
