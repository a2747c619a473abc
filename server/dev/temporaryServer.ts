// The API for end-to-end tests and screenshots: its own port, database and upload directory, all
// removed on exit. `--seed` loads the sample data.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import getPort from 'get-port';

import { createTemporaryDatabase, dropDatabase } from './databases.js';
import { runDevelopmentServer } from './developmentServer.js';

const databaseUrl = await createTemporaryDatabase();
const uploadDirectory = await mkdtemp(join(tmpdir(), 'gurtok-uploads-'));
const port = await getPort();
try {
  await runDevelopmentServer({
    variables: {
      DATABASE_URL: databaseUrl,
      UPLOAD_DIRECTORY: uploadDirectory,
      PORT: String(port),
      PUBLIC_URL: `http://127.0.0.1:${port}`,
    },
    shouldSeed: process.argv.includes('--seed'),
  });
} finally {
  await dropDatabase(databaseUrl);
  await rm(uploadDirectory, { recursive: true });
}
