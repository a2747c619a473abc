import { createDevelopmentEnvironment } from './environment.js';
import { printMail, startMailSink } from './mailSink.js';
import { seedEmptyDatabase } from './seed/index.js';
import { applyMigrations } from '../src/config/database.js';
import { createAppContext, startServer, waitForShutdownSignal } from '../src/server.js';
import { loadBundledPlaces } from '../src/services/places/bundledPlaces.js';

interface DevelopmentServerOptions {
  variables: NodeJS.ProcessEnv;
  shouldSeed: boolean;
}

/** Migrates and runs the production server with a local mail sink, until SIGINT or SIGTERM. */
export async function runDevelopmentServer({
  variables,
  shouldSeed,
}: DevelopmentServerOptions): Promise<void> {
  const mailSink = await startMailSink(printMail);
  const environment = createDevelopmentEnvironment({ ...variables, SMTP_URL: mailSink.smtpUrl });
  const context = createAppContext(environment);
  await applyMigrations(context);
  await loadBundledPlaces(context.database);
  if (shouldSeed) await seedEmptyDatabase(context);

  const stopServer = await startServer(context);
  console.log(`Gurtok API is ready at ${environment.PUBLIC_URL}`);
  await waitForShutdownSignal();
  await stopServer();
  await mailSink.close();
}
