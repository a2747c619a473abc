import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { type PgDatabase, PgTransaction } from 'drizzle-orm/pg-core';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface DatabaseConnection {
  database: Database;
  pool: pg.Pool;
}

const DEADLOCK_ERROR_CODE = '40P01';
const CONNECTION_TIMEOUT_MS = 10_000;
const TCP_KEEP_ALIVE_DELAY_MS = 10_000;
const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** A Drizzle instance caches column names, so each pooled client keeps its own. */
const databasesByClient = new WeakMap<pg.PoolClient, Database>();

function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

export function connectDatabase(
  databaseUrl: string,
  logger: Logger,
  poolSize = 10,
): DatabaseConnection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: TCP_KEEP_ALIVE_DELAY_MS,
  });
  // A dropped connection emits `error` on its client and, when idle, on the pool too. Without both
  // listeners it would end the process.
  pool.on('error', noop);
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  return { pool, database: createDatabase(pool) };
}

export function isTransaction(database: Database): boolean {
  return database instanceof PgTransaction;
}

function isDeadlock(error: unknown): boolean {
  const cause = error instanceof Error && error.cause;
  return cause instanceof pg.DatabaseError && cause.code === DEADLOCK_ERROR_CODE;
}

/** Replaces Drizzle's `transaction` on a pool, which never releases the client when BEGIN fails. */
export async function runPoolTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    const database = databasesByClient.get(client) ?? createDatabase(client);
    databasesByClient.set(client, database);
    return await database.transaction(work).catch((error: unknown) => {
      // Cascading deletes lock rows in an order that services cannot choose. PostgreSQL rolls one
      // side of such a deadlock back, and that side succeeds once the other has finished.
      if (!isDeadlock(error)) throw error;
      return database.transaction(work);
    });
  } finally {
    client.release();
  }
}

/** Runs `work` in one process at a time. Concurrent DDL fails, even with `if not exists`. */
export async function runWithSchemaLock(pool: pg.Pool, work: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('gurtok_schema'))");
    await work();
  } finally {
    // Destroying the connection releases its lock.
    client.release(true);
  }
}

export function applyMigrations({ pool }: DatabaseConnection): Promise<void> {
  return runWithSchemaLock(pool, () => migrate(drizzle({ client: pool }), MIGRATION_CONFIG));
}

async function getLatestMigrationTime(pool: pg.Pool): Promise<number> {
  const journal = await pool.query("select to_regclass('drizzle.__drizzle_migrations') as name");
  if (!journal.rows[0].name) return 0;
  const latest = await pool.query('select max(created_at) from drizzle.__drizzle_migrations');
  return Number(latest.rows[0].max);
}

export async function requireAppliedMigrations({ pool }: DatabaseConnection): Promise<void> {
  const latestTime = await getLatestMigrationTime(pool);
  const pendingMigrations = readMigrationFiles(MIGRATION_CONFIG).filter(
    ({ folderMillis }) => folderMillis > latestTime,
  );
  if (pendingMigrations.length > 0) {
    throw new Error(
      `The database has pendingMigrationCount=${pendingMigrations.length}: run "npm run db:migrate"`,
    );
  }
}
