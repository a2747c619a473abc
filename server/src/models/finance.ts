import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.js';
import { createdAt, id, INSTANT, sequenceNumber } from './columns.js';
import { createPartialIndex } from './indexes.js';
import { individualLessons, individualPackages } from './lessons.js';
import { memberships } from './memberships.js';
import { passes } from './passes.js';
import { sessions } from './sessions.js';
import { users } from './users.js';

export const chargeTypeEnum = pgEnum('charge_type', [
  'manual',
  'monthly',
  'visit',
  'pass',
  'package',
  'lesson',
  'openingDebt',
]);
export const chargeStatusEnum = pgEnum('charge_status', ['due', 'paid', 'cancelled']);
export const paymentMethodEnum = pgEnum('payment_method', ['cash', 'transfer', 'other']);

export const charges = pgTable(
  'charges',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    chargeType: chargeTypeEnum().notNull(),
    /** The coach's text. When null, it is written from `chargeType` in the reader's language. */
    description: text(),
    amountMinor: integer().notNull(),
    /** The sum of the charge's payment allocations. */
    paidMinor: integer().notNull().default(0),
    dueDate: date().notNull(),
    status: chargeStatusEnum().notNull().default('due'),
    /** The first day of the month that a monthly charge is for. */
    billingMonth: date(),
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    passId: uuid().references(() => passes.id, { onDelete: 'set null' }),
    packageId: uuid().references(() => individualPackages.id, { onDelete: 'set null' }),
    lessonId: uuid().references(() => individualLessons.id, { onDelete: 'set null' }),
    /** Shared by the charges that one request added to a whole group. */
    batchId: uuid(),
    /** True when a coach cancelled the charge directly. A waived visit or lesson is not billed again. */
    isWaived: boolean().notNull().default(false),
    cancelledBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('charges_membership_idx').on(table.membershipId, table.status),
    index('charges_club_idx').on(table.clubId, table.status, table.dueDate),
    uniqueIndex('charges_billing_month_key')
      .on(table.membershipId, table.billingMonth)
      .where(sql`${table.status} <> 'cancelled'`),
    createPartialIndex('charges_session_idx', table.sessionId),
    createPartialIndex('charges_pass_idx', table.passId),
    createPartialIndex('charges_package_idx', table.packageId),
    createPartialIndex('charges_lesson_idx', table.lessonId),
    createPartialIndex('charges_batch_idx', table.batchId),
    createPartialIndex('charges_created_by_idx', table.createdBy),
    createPartialIndex('charges_cancelled_by_idx', table.cancelledBy),
    check('charges_paid_range', sql`${table.paidMinor} between 0 and ${table.amountMinor}`),
  ],
);

/** A payment made outside the app. It is voided, never edited or deleted. */
export const payments = pgTable(
  'payments',
  {
    id,
    sequenceNumber,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    membershipId: uuid()
      .notNull()
      .references(() => memberships.id, { onDelete: 'cascade' }),
    amountMinor: integer().notNull(),
    paymentDate: date().notNull(),
    method: paymentMethodEnum().notNull(),
    recordedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    voidedAt: timestamp(INSTANT),
    voidedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt,
  },
  (table) => [
    index('payments_membership_idx').on(table.membershipId),
    createPartialIndex('payments_recorded_by_idx', table.recordedBy),
    createPartialIndex('payments_voided_by_idx', table.voidedBy),
    index('payments_club_date_idx').on(table.clubId, table.paymentDate),
    check('payments_amount_positive', sql`${table.amountMinor} > 0`),
  ],
);

export const paymentAllocations = pgTable(
  'payment_allocations',
  {
    paymentId: uuid()
      .notNull()
      .references(() => payments.id, { onDelete: 'cascade' }),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id, { onDelete: 'cascade' }),
    amountMinor: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.chargeId] }),
    index('payment_allocations_charge_idx').on(table.chargeId),
    check('payment_allocations_amount_positive', sql`${table.amountMinor} > 0`),
  ],
);

/**
 * The monthly job's progress for one membership. A processed month is never examined again, so a
 * later change of price or billing mode cannot bill it retroactively.
 */
export const billingCursors = pgTable('billing_cursors', {
  membershipId: uuid()
    .primaryKey()
    .references(() => memberships.id, { onDelete: 'cascade' }),
  /** The first day of the earliest unprocessed month. */
  nextMonth: date().notNull(),
});

export type ChargeRow = typeof charges.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
