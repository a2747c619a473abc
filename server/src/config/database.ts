import { fileURLToPath } from 'node:url';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 10_000;
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A dropped connection emits `error` on the pool when idle and on the client when checked out.
  // Without both listeners it would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return { pool, database: drizzle({ client: pool, casing: 'snake_case' }) };
}

export async function applyMigrations({ pool }: DatabaseConnection): Promise<void> {
  await migrate(drizzle({ client: pool }), { migrationsFolder: MIGRATIONS_DIRECTORY });
}
