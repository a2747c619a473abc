import { lanNetwork } from 'lan-network';

import {
  createDatabaseIfMissing,
  DEVELOPMENT_DATABASE_URL,
  UnreachableDatabaseError,
} from './databases.js';
import { runDevelopmentServer } from './developmentServer.js';

try {
  await createDatabaseIfMissing(DEVELOPMENT_DATABASE_URL);
} catch (error) {
  if (!(error instanceof UnreachableDatabaseError)) throw error;
  console.error(error.message);
  process.exit(1);
}

// Photo and calendar links must open on a phone too, so they use this computer's LAN address.
const { address } = await lanNetwork();
const publicUrl = `http://${address}:${process.env.PORT ?? 3000}`;
await runDevelopmentServer({
  variables: { PUBLIC_URL: publicUrl, ...process.env },
  shouldSeed: true,
});
