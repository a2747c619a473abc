import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Database } from '../config/database.js';

/**
 * Inserts `rows`, which must all have the same keys, as one JSON parameter. For thousands of rows
 * this is several times faster than `insert().values()`, which builds a parameter for each value.
 */
export async function insertRowsInBulk<Table extends PgTable>(
  database: Database,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const records = rows.map((row: Record<string, unknown>) => {
    const record = { ...row };
    for (const [key, column] of columns) record[key] &&= column.mapToDriverValue(row[key]);
    return record;
  });
  await database.execute(
    sql`insert into ${table} ${names} select * from json_to_recordset(${JSON.stringify(records)}) as records ${definitions}`,
  );
}
