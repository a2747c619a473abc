import { parseEnvironment } from './config/environment.js';
import { createAppContext, startServer, waitForShutdownSignal } from './server.js';

const stopServer = await startServer(createAppContext(parseEnvironment(process.env)));
await waitForShutdownSignal();
await stopServer();
