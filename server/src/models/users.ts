import { pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { createdAt, id, INSTANT } from './columns.js';

export const userRoleEnum = pgEnum('user_role', ['student', 'parent', 'coach']);
export const languageEnum = pgEnum('user_language', ['en', 'uk']);

export const users = pgTable('users', {
  id,
  /** Trimmed and in lower case. */
  email: text().notNull().unique(),
  emailVerifiedAt: timestamp(INSTANT),
  passwordHash: text(),
  displayName: text().notNull(),
  phone: text(),
  photoId: uuid(),
  /** Chosen by the user to select tabs. Never a source of access. */
  roles: userRoleEnum().array().notNull().default([]),
  language: languageEnum().notNull().default('uk'),
  createdAt,
});

export type UserRow = typeof users.$inferSelect;
