import { sql } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { participants } from './participants.js';

/** The family contact that a coach entered or imported. No other club of the student may read it. */
export const enteredContacts = pgTable(
  'entered_contacts',
  {
    participantId: uuid()
      .notNull()
      .references(() => participants.id, { onDelete: 'cascade' }),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    guardianName: text(),
    guardianPhone: text(),
    guardianEmail: text(),
  },
  (table) => [
    primaryKey({ columns: [table.participantId, table.clubId] }),
    index('entered_contacts_club_idx').on(table.clubId),
    createPartialIndex('entered_contacts_email_idx', table.guardianEmail),
  ],
);

export const ENTERED_CONTACT_COLUMNS = {
  guardianName: enteredContacts.guardianName,
  guardianPhone: enteredContacts.guardianPhone,
  guardianEmail: enteredContacts.guardianEmail,
};

export type EnteredContact = Record<keyof typeof ENTERED_CONTACT_COLUMNS, string | null>;

/** The `enteredContacts` row belongs to the student and the club of the `memberships` row. */
export const isContactOfMembership = sql`(${enteredContacts.participantId} = ${memberships.participantId}
  and ${enteredContacts.clubId} = ${memberships.clubId})`;
