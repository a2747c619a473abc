import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT } from './columns.js';
import { participants } from './participants.js';
import { users } from './users.js';

export const invitationKindEnum = pgEnum('invitation_kind', ['student', 'guardian', 'coach']);

/** An unused invitation. Accepting or revoking it deletes the row. */
export const invitations = pgTable(
  'invitations',
  {
    id,
    kind: invitationKindEnum().notNull(),
    codeHash: text().notNull().unique(),
    clubId: uuid().references(() => clubs.id, { onDelete: 'cascade' }),
    participantId: uuid().references(() => participants.id, { onDelete: 'cascade' }),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(INSTANT).notNull(),
    createdAt,
  },
  (table) => [
    index('invitations_club_idx').on(table.clubId),
    index('invitations_participant_idx').on(table.participantId),
    index('invitations_creator_idx').on(table.createdBy),
    check('invitations_club', sql`(${table.clubId} is null) = (${table.kind} = 'guardian')`),
    check(
      'invitations_participant',
      sql`(${table.participantId} is null) = (${table.kind} = 'coach')`,
    ),
  ],
);

export type InvitationRow = typeof invitations.$inferSelect;
