import { sql } from 'drizzle-orm';
import {
  date,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import { groups } from './groups.js';
import { memberships, signatures } from './memberships.js';
import { participants } from './participants.js';

export const applicationStatusEnum = pgEnum('application_status', [
  'pending',
  'accepted',
  'rejected',
  'withdrawn',
]);

export const applications = pgTable(
  'applications',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    participantId: uuid()
      .notNull()
      .references(() => participants.id, { onDelete: 'cascade' }),
    desiredStart: date().notNull(),
    note: text().notNull().default(''),
    /** Null only after the signer's account is deleted. */
    signatureId: uuid().references(() => signatures.id, { onDelete: 'set null' }),
    status: applicationStatusEnum().notNull().default('pending'),
    rejectReason: text(),
    membershipId: uuid().references(() => memberships.id, { onDelete: 'set null' }),
    decidedAt: timestamp(INSTANT),
    createdAt,
  },
  (table) => [
    index('applications_club_idx').on(table.clubId, table.status, table.sequenceNumber),
    index('applications_participant_idx').on(table.participantId),
    index('applications_group_idx').on(table.groupId, table.status, table.sequenceNumber),
    index('applications_membership_idx').on(table.membershipId),
    index('applications_signature_idx').on(table.signatureId),
    uniqueIndex('applications_pending_key')
      .on(table.groupId, table.participantId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

export type ApplicationRow = typeof applications.$inferSelect;
