import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';

import type { AppContext } from './config/context.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createApiRouter } from './routes/index.js';
import { AppError } from './utils/errors.js';
import { UPLOADS_PATH } from './utils/photoUrls.js';

const MAX_JSON_BODY_SIZE = '512kb';
const PREFLIGHT_CACHE_SECONDS = 7_200;

export function createApp(context: AppContext): Express {
  const { TRUSTED_PROXY_COUNT, UPLOAD_DIRECTORY } = context.environment;
  const app = express();
  app.set('trust proxy', TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(context.logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Any origin is safe: credentials travel in a bearer header, never in cookies.
  app.use(cors({ maxAge: PREFLIGHT_CACHE_SECONDS }));
  app.use(
    UPLOADS_PATH,
    express.static(UPLOAD_DIRECTORY, { immutable: true, maxAge: '1y', index: false }),
  );
  app.use((_request, response, next) => {
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createApiRouter(context));
  app.use((request) => {
    throw new AppError(404, 'not_found', `No route matches method=${request.method} and this path`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
