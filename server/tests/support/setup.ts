import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, inject } from 'vitest';

import { deleteAllRows } from './tables.js';
import { NOW, testServer } from './testServer.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createDevelopmentEnvironment } from '../../dev/environment.js';
import { FakeClock } from '../../dev/FakeClock.js';
import { FakeMailer } from '../../dev/FakeMailer.js';
import { FakePushService } from '../../dev/FakePushService.js';
import { createApp } from '../../src/app.js';
import { connectDatabase } from '../../src/config/database.js';
import { createLogger } from '../../src/config/logger.js';

const logger = createLogger('error');
const databaseUrl = await createTemporaryDatabase(inject('templateUrl'));
const connection = connectDatabase(databaseUrl, logger);

beforeEach(async () => {
  await deleteAllRows(connection.pool);
  const uploadDirectory = await mkdtemp(join(tmpdir(), 'gurtok-uploads-'));
  testServer.context = {
    ...connection,
    logger,
    environment: createDevelopmentEnvironment({
      DATABASE_URL: databaseUrl,
      UPLOAD_DIRECTORY: uploadDirectory,
    }),
    clock: new FakeClock(NOW),
    mailer: new FakeMailer(),
    pushService: new FakePushService(),
  };
  testServer.httpServer = createApp(testServer.context).listen(0, '127.0.0.1');
  await once(testServer.httpServer, 'listening');

  return async () => {
    testServer.httpServer.close();
    await rm(uploadDirectory, { recursive: true });
  };
});

afterAll(async () => {
  await connection.pool.end();
  await dropDatabase(databaseUrl);
});
