import { runCommand } from './runCommand.js';
import { applyMigrations, connectDatabase, runWithSchemaLock } from '../config/database.js';
import { parseDatabaseUrl } from '../config/environment.js';
import { createLogger } from '../config/logger.js';
import { loadBundledPlaces } from '../services/places/bundledPlaces.js';

await runCommand(async () => {
  const connection = connectDatabase(parseDatabaseUrl(process.env), createLogger('info'));
  await applyMigrations(connection);
  await runWithSchemaLock(connection.pool, () => loadBundledPlaces(connection.database));
  await connection.pool.end();
  console.log('Migrations applied and bundled places loaded');
});
