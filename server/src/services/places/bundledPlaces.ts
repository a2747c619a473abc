import type { Database } from '../../config/database.js';

// STUB
/** Loads the bundled cities and streets. Idempotent. */
export async function loadBundledPlaces(_database: Database): Promise<void> {}
