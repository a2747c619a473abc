import {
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

/** One sign-in on one device. Deleting the row revokes its access, refresh and push tokens. */
export const logins = pgTable(
  'logins',
  {
    id,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt,
  },
  (table) => [index('logins_user_idx').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    loginId: uuid()
      .notNull()
      .references(() => logins.id, { onDelete: 'cascade' }),
    predecessorHash: text(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (table) => [
    index('refresh_tokens_login_idx').on(table.loginId),
    index('refresh_tokens_expiry_idx').on(table.expiresAt),
  ],
);

export const codePurposeEnum = pgEnum('code_purpose', ['signIn', 'emailVerification']);

export const oneTimeCodes = pgTable(
  'one_time_codes',
  {
    email: text().notNull(),
    purpose: codePurposeEnum().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestamp(INSTANT).notNull(),
    createdAt,
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

export type OneTimeCodeRow = typeof oneTimeCodes.$inferSelect;
