import type { Logger } from 'pino';

import {
  type Database,
  type DatabaseConnection,
  isTransaction,
  runPoolTransaction,
} from './database.js';
import type { Environment } from './environment.js';
import type { Mailer } from './mailer.js';
import type { PushService } from './pushService.js';
import type { Language } from '../locales/index.js';
import type { Clock } from '../utils/clock.js';

/** The dependencies that an entry point injects. Every service takes them as its first parameter. */
export interface AppContext extends DatabaseConnection {
  environment: Environment;
  logger: Logger;
  clock: Clock;
  mailer: Mailer;
  pushService: PushService;
}

/** The context of a public route. `userId` is set only where the route reads an optional token. */
export interface RequestContext extends AppContext {
  language: Language;
  ipAddress: string;
  userId?: string;
}

/** The context of an authenticated request. */
export interface UserContext extends RequestContext {
  userId: string;
  loginId: string;
}

/** Runs `work` with a copy of `context` whose `database` is one transaction or a savepoint. */
export function runInTransaction<Context extends AppContext, Result>(
  context: Context,
  work: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  const runWork = (database: Database): Promise<Result> => work({ ...context, database });
  return isTransaction(context.database)
    ? context.database.transaction(runWork)
    : runPoolTransaction(context.pool, runWork);
}
