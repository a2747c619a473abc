import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id } from './columns.js';
import { charges, paymentMethodEnum } from './finance.js';
import { createPartialIndex } from './indexes.js';
import { memberships } from './memberships.js';
import { sessions } from './sessions.js';
import { users } from './users.js';

/** A family's advance notice of absence. It never writes an attendance mark. */
export const absenceNotices = pgTable(
  'absence_notices',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    /** When set, the notice covers this session only; otherwise every session in the range. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'cascade' }),
    startDate: date().notNull(),
    /** Inclusive. */
    endDate: date().notNull(),
    reason: text().notNull().default(''),
    reportedBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt,
  },
  (table) => [
    index('absence_notices_membership_idx').on(table.membershipId, table.endDate),
    index('absence_notices_club_idx').on(table.clubId, table.endDate),
    index('absence_notices_reported_by_idx').on(table.reportedBy),
    index('absence_notices_session_idx').on(table.sessionId),
  ],
);

export const paymentNoticeStatusEnum = pgEnum('payment_notice_status', [
  'pending',
  'confirmed',
  'declined',
]);

/** A family's report that it has paid a charge. The balance changes only when a coach confirms it. */
export const paymentNotices = pgTable(
  'payment_notices',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id, { onDelete: 'cascade' }),
    amountMinor: integer().notNull(),
    paymentDate: date().notNull(),
    method: paymentMethodEnum().notNull(),
    status: paymentNoticeStatusEnum().notNull().default('pending'),
    reportedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('payment_notices_club_idx').on(table.clubId, table.status),
    index('payment_notices_membership_idx').on(table.membershipId),
    createPartialIndex('payment_notices_reported_by_idx', table.reportedBy),
    index('payment_notices_charge_idx').on(table.chargeId),
    uniqueIndex('payment_notices_pending_key')
      .on(table.chargeId)
      .where(sql`${table.status} = 'pending'`),
  ],
);
