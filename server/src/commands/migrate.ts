import { applyMigrations, connectDatabase } from '../config/database.js';
import { parseDatabaseUrl } from '../config/environment.js';
import { createLogger } from '../config/logger.js';
import { loadBundledPlaces } from '../services/places/bundledPlaces.js';

const logger = createLogger('info');
const connection = connectDatabase(parseDatabaseUrl(process.env), logger);
await applyMigrations(connection);
await loadBundledPlaces(connection.database);
await connection.pool.end();
logger.info('Migrations applied and bundled places loaded');
