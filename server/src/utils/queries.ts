import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import pg from 'pg';

import type { Database } from '../config/database.js';

/** Returns the row of a statement that always yields one, such as an insert with `returning`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received rowCount=${rows.length}`);
  }
  return row;
}

/**
 * Builds a query once per pool or connection. With Drizzle's `prepare(name)` and placeholders,
 * neither Drizzle nor PostgreSQL compiles a frequent read again on each request.
 */
export function definePreparedQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queriesBySession = new WeakMap<object, Query>();
  return (database) => {
    // The transactions of one pooled connection share a Drizzle session.
    const { session } = database._;
    const query = queriesBySession.get(session) ?? buildQuery(database);
    queriesBySession.set(session, query);
    return query;
  };
}

/** Pass to `prepare` when the best plan depends on the values: PostgreSQL plans each execution. */
export const UNNAMED_STATEMENT = '';

/** A sort key in Ukrainian alphabetical order, whatever the database's locale. */
export function collateUkrainian(column: SQLWrapper): SQL {
  return sql`${column} collate "uk-x-icu"`;
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}
