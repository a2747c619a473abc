// Runs before the file watcher, which would outlive a failure and keep `npm run dev` running.
import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
  UnreachableDatabaseError,
} from './databases.js';

try {
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);
} catch (error) {
  if (!(error instanceof UnreachableDatabaseError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
