import { sql } from 'drizzle-orm';
import {
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id } from './columns.js';
import { groups } from './groups.js';
import { participants } from './participants.js';
import { users } from './users.js';

export const membershipStatusEnum = pgEnum('membership_status', ['active', 'paused', 'left']);
export const billingModeEnum = pgEnum('billing_mode', ['groupPrice', 'pass']);

/** A guardian's acceptance of one version of a club's rules for one participant. */
export const signatures = pgTable(
  'signatures',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    participantId: uuid()
      .notNull()
      .references(() => participants.id, { onDelete: 'cascade' }),
    signerUserId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    rulesVersion: integer().notNull(),
    /** A PNG data URL. */
    signaturePng: text().notNull(),
    createdAt,
  },
  (table) => [
    index('signatures_club_idx').on(table.clubId),
    index('signatures_participant_idx').on(table.participantId),
    index('signatures_signer_idx').on(table.signerUserId),
  ],
);

export const memberships = pgTable(
  'memberships',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    /** Null for a student who takes individual lessons only. */
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    participantId: uuid()
      .notNull()
      .references(() => participants.id),
    joinDate: date().notNull(),
    status: membershipStatusEnum().notNull().default('active'),
    /** `pass` replaces the group's monthly fee with passes. */
    billingMode: billingModeEnum().notNull().default('groupPrice'),
    /** Replaces the group's price in new charges. */
    personalPriceMinor: integer(),
    signatureId: uuid().references(() => signatures.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('memberships_club_idx').on(table.clubId),
    index('memberships_group_idx').on(table.groupId),
    index('memberships_participant_idx').on(table.participantId),
    index('memberships_signature_idx').on(table.signatureId),
    uniqueIndex('memberships_current_key')
      .on(table.groupId, table.participantId)
      .where(sql`${table.status} <> 'left'`),
  ],
);

/**
 * The dated history of a membership's group and status. Periods are contiguous from the join date,
 * and the open one equals the `memberships` row.
 */
export const membershipPeriods = pgTable(
  'membership_periods',
  {
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    groupId: uuid().references(() => groups.id, { onDelete: 'cascade' }),
    status: membershipStatusEnum().notNull(),
    startDate: date().notNull(),
    /** Exclusive. Null in the open period. */
    endDate: date(),
  },
  (table) => [
    primaryKey({ columns: [table.membershipId, table.startDate] }),
    index('membership_periods_group_idx').on(table.groupId),
    check('membership_periods_order', sql`${table.startDate} < ${table.endDate}`),
  ],
);

export type MembershipRow = typeof memberships.$inferSelect;
