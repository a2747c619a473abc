import { runCommand } from './runCommand.js';
import { connectDatabase } from '../config/database.js';
import { parseDatabaseUrl } from '../config/environment.js';
import { createLogger } from '../config/logger.js';
import { readPlaceFile } from '../services/places/placeFiles.js';
import { analyzePlaces, importPlaces } from '../services/places/placeImport.js';

await runCommand(async () => {
  const filePath = process.argv[2];
  if (!filePath) throw new Error('Usage: npm run places:import -- FILE');
  const { database, pool } = connectDatabase(parseDatabaseUrl(process.env), createLogger('info'));
  const records = await readPlaceFile(filePath);

  await importPlaces(database, records, (importedCount) => {
    console.log(`Wrote ${importedCount} of ${records.length} places`);
  });
  await analyzePlaces(database);
  await pool.end();
  console.log(`Imported ${records.length} places from ${filePath}`);
});
