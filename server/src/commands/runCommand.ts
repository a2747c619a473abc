import { getRootCause, isDatabaseUnavailableError } from '../config/databaseErrors.js';

function describeFailure(error: Error): string {
  const { message, code }: NodeJS.ErrnoException = getRootCause(error);
  return isDatabaseUnavailableError(error)
    ? `Cannot connect to the database at DATABASE_URL: ${message || code}`
    : message;
}

/** Runs an entry point. A failure prints its cause without a stack trace and exits with code 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? describeFailure(error) : error);
    process.exit(1);
  }
}
