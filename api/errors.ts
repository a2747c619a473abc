import { i18n } from '@/locales/i18n';

interface ApiErrorDetails {
  /** `offline` also covers a server that cannot be reached. */
  kind: 'offline' | 'timeout' | 'response';
  status?: number;
  code?: string;
  /** Messages for the user, by dotted field path. */
  fieldErrors?: Record<string, string>;
}

/** A failed API call. `message` is in the user's language. */
export class ApiError extends Error {
  readonly kind: ApiErrorDetails['kind'];
  readonly status?: number;
  readonly code?: string;
  readonly fieldErrors?: Record<string, string>;

  constructor(message: string, details: ApiErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.kind = details.kind;
    this.status = details.status;
    this.code = details.code;
    this.fieldErrors = details.fieldErrors;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : i18n.t('common.errors.unexpected');
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
