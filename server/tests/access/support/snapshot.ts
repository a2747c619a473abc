import { deleteAllRows, listTableNames } from '../../support/tables.js';

/** A refused request still counts toward its rate limit. */
const UNCOMPARED_TABLE = 'rate_limits';

/** Copies every table. Restoring the copy is much faster than running the factories again. */
export async function createSnapshot(pool) {
  const tableNames = await listTableNames(pool);
  const copies = tableNames.map((name) => `create table snapshot.${name} as table ${name}`);
  await pool.query(`create schema snapshot; ${copies.join('; ')}`);

  const { rows: filledTables } = await pool.query(
    tableNames.map((name) => `(select '${name}' as name from ${name} limit 1)`).join(' union all '),
  );
  const insertions = filledTables.map(
    ({ name }) =>
      `inserted_${name} as (insert into ${name} overriding system value table snapshot.${name})`,
  );
  const selectRows = (table) => `array(select stored::text from ${table} stored order by 1)`;
  const comparisons = tableNames
    .filter((name) => name !== UNCOMPARED_TABLE)
    .map(
      (name) =>
        `select '${name}' as name where ${selectRows(name)} <> ${selectRows(`snapshot.${name}`)}`,
    );

  return {
    async restoreRows() {
      await deleteAllRows(pool);
      await pool.query({ name: 'restore_rows', text: `with ${insertions.join(', ')} select` });
    },
    async listChangedTables() {
      const { rows } = await pool.query({
        name: 'list_changed_tables',
        text: comparisons.join(' union all '),
      });
      return rows.map(({ name }) => name);
    },
  };
}
