import { randomBytes } from 'node:crypto';

import pg from 'pg';

export const DEVELOPMENT_DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/gurtok_dev';

export class UnreachableDatabaseError extends Error {}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export async function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UnreachableDatabaseError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/gurtok_dev`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount) return;
  await runMaintenanceQuery(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
  );
}

/** Creates a uniquely named database on the development server and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `gurtok_test_${randomBytes(6).toString('hex')}`;
  const templateName = templateUrl ? getDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    DEVELOPMENT_DATABASE_URL,
    `create database ${name} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, name);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `drop database if exists ${name} with (force)`);
}
