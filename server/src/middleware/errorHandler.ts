import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { getRequestLanguage } from './requestContext.js';
import { REQUEST_ID_HEADER } from './requestLogger.js';
import { formatValidationError, ValidationError } from './validationError.js';
import { isDatabaseUnavailableError } from '../config/databaseErrors.js';
import { translateError } from '../locales/index.js';
import type { ErrorResponse } from '../schemas/common.js';
import { AppError, RuleError } from '../utils/errors.js';

function convertToAppError(error: unknown): AppError | undefined {
  if (error instanceof AppError) return error;
  // Express and its body parser report unreadable requests as errors with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413)
    return new AppError(413, 'payload_too_large', 'The request body exceeds the size limit');
  if (status < 500)
    return new RuleError('malformed_request', 'The URL or the body cannot be parsed');
  if (isDatabaseUnavailableError(error))
    return new AppError(503, 'database_unavailable', 'No database connection is available');
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);
    const language = getRequestLanguage(request);
    if (error instanceof ValidationError) {
      response.status(422).json(formatValidationError(language, error));
      return;
    }

    const appError = convertToAppError(error);
    if (!appError) {
      const requestId = response.get(REQUEST_ID_HEADER);
      logger.error({ requestId, error }, 'Request failed');
      response.status(500).json({
        code: 'internal_error',
        message: translateError(language, 'internal_error'),
        detail: `requestId=${requestId}`,
      } satisfies ErrorResponse);
      return;
    }

    const { status, code, detail, options } = appError;
    const message = translateError(language, code, options.values);
    const fieldErrors = options.field ? { [options.field]: message } : undefined;
    if (options.retryAfterSeconds) response.setHeader('Retry-After', options.retryAfterSeconds);
    response.status(status).json({ code, message, detail, fieldErrors } satisfies ErrorResponse);
  };
}
