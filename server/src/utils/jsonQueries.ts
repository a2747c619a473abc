import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Aggregates the rows of a subquery into a JSON array with one `Item` of `fields` per row. */
export function aggregateJsonRows<Item>(
  fields: Record<keyof Item, SQLWrapper>,
  orderBy: SQLWrapper[],
): SQL<Item[]> {
  const properties = Object.entries<SQLWrapper>(fields).map(
    ([key, column]) => sql`${sql.raw(`'${key}'`)}, ${column}`,
  );
  const item = sql`json_build_object(${sql.join(properties, sql`, `)})`;
  return sql`coalesce(json_agg(${item} order by ${sql.join(orderBy, sql`, `)}), '[]')`;
}
