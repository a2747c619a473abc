import { once } from 'node:events';
import { promisify } from 'node:util';

import { createApp } from './app.js';
import type { AppContext } from './config/context.js';
import { connectDatabase } from './config/database.js';
import type { Environment } from './config/environment.js';
import { createLogger } from './config/logger.js';
import { createSmtpMailer } from './config/mailer.js';
import { createInboxPushService } from './services/notifications/inboxPushService.js';
import { systemClock } from './utils/clock.js';
import { startDeliveryWorker } from './workers/deliveryWorker.js';
import { startScheduler } from './workers/scheduler.js';

export function createAppContext(environment: Environment): AppContext {
  const logger = createLogger(environment.LOG_LEVEL);
  const connection = connectDatabase(
    environment.DATABASE_URL,
    logger,
    environment.DATABASE_POOL_SIZE,
  );
  return {
    ...connection,
    environment,
    logger,
    clock: systemClock,
    mailer: createSmtpMailer(environment),
    pushService: createInboxPushService(connection.database, systemClock),
  };
}

/** Starts the workers and the HTTP server. Returns a function that drains and stops them. */
export async function startServer(context: AppContext): Promise<() => Promise<void>> {
  const stopScheduler = await startScheduler(context);
  const stopDeliveryWorker = startDeliveryWorker(context);
  const httpServer = createApp(context).listen(context.environment.PORT);
  await once(httpServer, 'listening');
  context.logger.info({ port: context.environment.PORT }, 'Server listening');

  return async () => {
    const closeHttpServer = promisify(httpServer.close.bind(httpServer));
    await Promise.all([closeHttpServer(), stopScheduler(), stopDeliveryWorker()]);
    await context.pool.end();
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
