import { bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision equals that of a JavaScript `Date`, so stored instants round-trip. */
export const INSTANT = { withTimezone: true, precision: 3 } as const;

export const id = uuid().primaryKey().defaultRandom();

/** Has no database default: services write it from the injected clock. */
export const createdAt = timestamp(INSTANT).notNull();

/** Insertion order, for lists and cursors in which two rows can share a `createdAt`. */
export const sequenceNumber = bigint({ mode: 'number' }).generatedAlwaysAsIdentity();
