import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { createdAt, id, INSTANT } from './columns.js';
import { users } from './users.js';

export const categoryEnum = pgEnum('category', ['sport', 'arts', 'education', 'other']);
export const clubFormatEnum = pgEnum('club_format', ['group', 'individual', 'online', 'mixed']);
export const coachRoleEnum = pgEnum('coach_role', ['owner', 'coach']);

export const clubs = pgTable(
  'clubs',
  {
    id,
    ownerUserId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    description: text().notNull().default(''),
    categories: categoryEnum().array().notNull().default([]),
    /** Keys of the activity catalog, or the coach's own text. */
    activityAreas: text().array().notNull().default([]),
    format: clubFormatEnum().notNull().default('group'),
    address: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    timeZone: text().notNull().default('Europe/Kyiv'),
    /** Shared by all groups of the club, and fixed once the club has a charge. */
    currency: text().notNull().default('UAH'),
    contactPhone: text(),
    paymentDetails: text().notNull().default(''),
    rulesVersion: integer().notNull().default(1),
    published: boolean().notNull().default(false),
    createdAt,
    updatedAt: timestamp(INSTANT).notNull(),
  },
  (table) => [index('clubs_owner_idx').on(table.ownerUserId)],
);

/** The only source of a coach's access. The owner has a row too. */
export const clubCoaches = pgTable(
  'club_coaches',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: coachRoleEnum().notNull(),
    createdAt,
  },
  (table) => [
    primaryKey({ columns: [table.clubId, table.userId] }),
    index('club_coaches_user_idx').on(table.userId),
  ],
);

/** Every version of a club's rules. `clubs.rulesVersion` names the current one. */
export const clubRules = pgTable(
  'club_rules',
  {
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    version: integer().notNull(),
    text: text().notNull(),
    createdAt,
  },
  (table) => [primaryKey({ columns: [table.clubId, table.version] })],
);

export const clubPhotos = pgTable(
  'club_photos',
  {
    id,
    clubId: uuid()
      .notNull()
      .references(() => clubs.id, { onDelete: 'cascade' }),
    /** Zero is the cover photo. */
    sortIndex: integer().notNull(),
    createdAt,
  },
  (table) => [index('club_photos_club_idx').on(table.clubId, table.sortIndex)],
);

export type ClubRow = typeof clubs.$inferSelect;
