import { createApp } from './app.js';
import type { AppContext } from './config/context.js';
import { connectDatabase } from './config/database.js';
import type { Environment } from './config/environment.js';
import { startHttpServer } from './config/httpServer.js';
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
  // pg-boss does not await the query that records a job's result. When the database is
  // unavailable, that query's rejection would end the process.
  process.on('unhandledRejection', (error) =>
    context.logger.error({ error }, 'Unhandled rejection'),
  );
  const stopScheduler = await startScheduler(context);
  const stopDeliveryWorker = startDeliveryWorker(context);
  const stopHttpServer = await startHttpServer(context, createApp(context));

  return async () => {
    context.logger.info('Server draining');
    await Promise.all([stopHttpServer(), stopScheduler(), stopDeliveryWorker()]);
    await context.pool.end();
    context.logger.info('Server stopped');
  };
}

/** The listeners stay registered, because npm forwards a signal that its process group received too. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}
