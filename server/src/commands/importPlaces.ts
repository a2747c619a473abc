import { connectDatabase } from '../config/database.js';
import { parseDatabaseUrl } from '../config/environment.js';
import { createLogger } from '../config/logger.js';
import { readPlaceFile } from '../services/places/placeFiles.js';
import { analyzePlaces, importPlaces } from '../services/places/placeImport.js';

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const filePath = process.argv[2] ?? exitWithError('Usage: npm run places:import -- FILE');
const logger = createLogger('info');
const { database, pool } = connectDatabase(parseDatabaseUrl(process.env), logger);
const records = await readPlaceFile(filePath).catch((error: Error) => exitWithError(error.message));

await importPlaces(database, records, (importedCount) => {
  console.log(`Wrote ${importedCount} of ${records.length} places`);
});
await analyzePlaces(database);
await pool.end();
console.log(`Imported ${records.length} places from ${filePath}`);
