import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Logger } from 'pino';

import type { AppContext } from './context.js';

/** Exceeds the usual 60 s of a load balancer, which must be the side that closes a connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

/** `close` alone ends only the connections that are idle at that moment, and serves the rest on. */
async function drainHttpServer(httpServer: Server, logger: Logger): Promise<void> {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => {
    logger.warn({ timeoutMs: DRAIN_TIMEOUT_MS }, 'Drain timeout exceeded');
    httpServer.closeAllConnections();
  }, DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}

/** Starts listening. Returns a function that answers the requests in progress and stops. */
export async function startHttpServer(
  { environment, logger }: AppContext,
  app: RequestListener,
): Promise<() => Promise<void>> {
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  await once(httpServer.listen(environment.PORT, environment.LISTEN_ADDRESS), 'listening');
  logger.info({ port: (httpServer.address() as AddressInfo).port }, 'Server listening');
  return () => drainHttpServer(httpServer, logger);
}
