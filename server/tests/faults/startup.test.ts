import { describe, expect, it, onTestFinished } from 'vitest';

import { spawnEntryPoint } from './support/serverProcess.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createDevelopmentEnvironment } from '../../dev/environment.js';
import {
  applyMigrations,
  connectDatabase,
  requireAppliedMigrations,
} from '../../src/config/database.js';
import { createLogger } from '../../src/config/logger.js';

async function connectToEmptyDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const connection = connectDatabase(databaseUrl, createLogger('silent'));
  onTestFinished(async () => {
    await connection.pool.end();
    await dropDatabase(databaseUrl);
  });
  return connection;
}

describe('environment', () => {
  it('exits with the name of each invalid variable and no stack trace', async () => {
    const server = spawnEntryPoint('src/index.ts', {
      JWT_SECRET: undefined,
      DATABASE_URL: 'gurtok',
    });

    expect(await server.exit).toEqual({
      exitCode: 1,
      errorOutput: `Invalid environment:
✖ expected a postgres:// URL
  → at DATABASE_URL
✖ Required variable is not set
  → at JWT_SECRET
`,
    });
  });

  it('applies the default to an empty variable', () => {
    expect(createDevelopmentEnvironment({ PORT: '' }).PORT).toBe(3000);
  });
});

describe('migrations', () => {
  it('refuses a database with pending migrations', async () => {
    const connection = await connectToEmptyDatabase();

    await expect(requireAppliedMigrations(connection)).rejects.toThrow('run "npm run db:migrate"');
  });

  it('applies concurrent migration runs one after the other', async () => {
    const connection = await connectToEmptyDatabase();

    await Promise.all([applyMigrations(connection), applyMigrations(connection)]);

    await expect(requireAppliedMigrations(connection)).resolves.toBeUndefined();
  });
});
