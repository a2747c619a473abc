import { type DestinationStream, type Logger, pino } from 'pino';

import type { Environment } from './environment.js';

interface LoggedError {
  type: string;
  code?: unknown;
  constraint?: unknown;
  frames?: string[];
  cause?: LoggedError;
}

/** Omits `message`: Drizzle, PostgreSQL and SMTP errors quote users' values in it. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error };
  const stackFrames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    frames: stackFrames?.map((frame) => frame.trim()),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

/** Log errors under the `error` key, which strips personal text from them. */
export function createLogger(
  level: Environment['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}
