import type { AppContext } from '../config/context.js';

/**
 * A job that runs hourly and at start-up. Cron does not replay missed runs, so `run` is idempotent
 * and works out from the database and the injected clock what is missing.
 */
export interface ScheduledJob {
  name: string;
  run(context: AppContext): Promise<unknown>;
}
