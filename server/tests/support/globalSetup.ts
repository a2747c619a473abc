import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { applyMigrations, connectDatabase } from '../../src/config/database.js';
import { createLogger } from '../../src/config/logger.js';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const connection = connectDatabase(templateUrl, createLogger('error'));
  await applyMigrations(connection);
  await connection.pool.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
