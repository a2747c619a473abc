import { QueryBuilder } from 'drizzle-orm/pg-core';

/** Builds subqueries without a database connection. */
export const queryBuilder = new QueryBuilder({ casing: 'snake_case' });
