import { sql } from 'drizzle-orm';
import { type ExtraConfigColumn, index, type IndexBuilder } from 'drizzle-orm/pg-core';

/** Indexes the rows in which `column` is not null. */
export function createPartialIndex(name: string, column: ExtraConfigColumn): IndexBuilder {
  return index(name)
    .on(column)
    .where(sql`${column} is not null`);
}
