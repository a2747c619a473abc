import type { ErrorCode, MessageValues } from '../locales/index.js';

type ErrorStatus = 401 | 403 | 404 | 413 | 422 | 429 | 503;

interface AppErrorOptions {
  /** Interpolated into the user's message. */
  values?: MessageValues;
  /** The request field that the user's message is also reported under. */
  field?: string;
  /** Sent as the `Retry-After` header. */
  retryAfterSeconds?: number;
}

/** An expected failure. `code` selects the user's message; `detail` is technical English. */
export class AppError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: ErrorCode,
    readonly detail: string,
    readonly options: AppErrorOptions = {},
  ) {
    super(detail);
  }
}

/** A well-formed request that a business rule refuses. */
export class RuleError extends AppError {
  constructor(code: ErrorCode, detail: string, options?: AppErrorOptions) {
    super(422, code, detail, options);
  }
}

export class ForbiddenError extends AppError {
  constructor(detail: string, code: ErrorCode = 'forbidden') {
    super(403, code, detail);
  }
}

export class NotFoundError extends AppError {
  constructor(resourceName: string, id: string) {
    super(404, 'not_found', `${resourceName} id=${id} does not exist`);
  }
}
