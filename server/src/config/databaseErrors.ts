import pg from 'pg';

/** SQLSTATE: a connection exception, a server that stops or starts, and too many connections. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(0800|57P|53300)/;
const NETWORK_ERROR_CODE_PATTERN =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** pg reports a lost connection and a connection timeout without a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client .* is not queryable|timeout exceeded when trying to connect)/;

export function getRootCause(error: Error): Error {
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}

/** Returns whether `error` means a lost or unobtainable connection, so that a retry can succeed. */
export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const cause = getRootCause(error);
  const code = 'code' in cause ? String(cause.code) : '';
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(code);
  return NETWORK_ERROR_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(cause.message);
}
