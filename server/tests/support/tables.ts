import { testServer } from './testServer.js';

export async function listTableNames(pool) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename",
  );
  return rows.map(({ tablename }) => tablename);
}

// One statement, so that foreign keys are checked only after every table is empty.
export async function deleteAllRows(pool) {
  const deletions = (await listTableNames(pool)).map(
    (tableName) => `deleted_${tableName} as (delete from "${tableName}")`,
  );
  await pool.query({ name: 'delete_all_rows', text: `with ${deletions.join(', ')} select` });
}

export function listRows(table) {
  return testServer.context.database.select().from(table);
}
