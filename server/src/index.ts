import { access, constants, mkdir } from 'node:fs/promises';

import { runCommand } from './commands/runCommand.js';
import { requireAppliedMigrations } from './config/database.js';
import { parseEnvironment } from './config/environment.js';
import { createAppContext, startServer, waitForShutdownSignal } from './server.js';
import { restrictImageDecoders } from './services/photos/photoEncoding.js';

async function prepareUploadDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch {
    throw new Error(`UPLOAD_DIRECTORY=${directory} is not a writable directory`);
  }
}

await runCommand(async () => {
  const context = createAppContext(parseEnvironment(process.env));
  await prepareUploadDirectory(context.environment.UPLOAD_DIRECTORY);
  await requireAppliedMigrations(context);
  restrictImageDecoders();

  const shutdownSignal = waitForShutdownSignal();
  const stopServer = await startServer(context);
  await shutdownSignal;
  await stopServer();
});
