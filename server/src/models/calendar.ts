import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { users } from './users.js';

export const calendarSubscriptions = pgTable('calendar_subscriptions', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** The secret in the feed's URL. Stored unhashed, because the app displays the URL again. */
  token: text().notNull().unique(),
});
