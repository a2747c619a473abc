import PgBoss from 'pg-boss';

import { cleanupJob } from './cleanupJob.js';
import { monthlyChargeJob } from './monthlyChargeJob.js';
import { reminderJob } from './reminderJob.js';
import type { ScheduledJob } from './scheduledJob.js';
import { sessionGenerationJob } from './sessionGenerationJob.js';
import type { AppContext } from '../config/context.js';
import { runWithSchemaLock } from '../config/database.js';

export const SCHEDULED_JOBS = [sessionGenerationJob, monthlyChargeJob, reminderJob, cleanupJob];
const HOURLY_CRON = '0 * * * *';
const SCHEDULER_POOL_SIZE = 2;

async function runJob(context: AppContext, job: ScheduledJob): Promise<void> {
  try {
    await job.run(context);
    context.logger.info({ job: job.name }, 'Job completed');
  } catch (error) {
    context.logger.error({ job: job.name, error }, 'Job failed');
    // pg-boss stores the thrown error, and the original's message can quote users' values.
    throw new Error(`job=${job.name} failed`);
  }
}

/** Schedules each job hourly, and queues one run now to catch up after an outage. */
async function startQueues(boss: PgBoss): Promise<void> {
  await boss.start();
  for (const { name } of SCHEDULED_JOBS) {
    // The `short` policy keeps at most one run of a job queued across all instances.
    await boss.createQueue(name, { name, policy: 'short' });
    await boss.schedule(name, HOURLY_CRON);
    await boss.send(name, {});
  }
}

/** Starts the scheduled jobs. Returns a function that waits for running jobs and stops. */
export async function startScheduler(context: AppContext): Promise<() => Promise<void>> {
  const boss = new PgBoss({
    connectionString: context.environment.DATABASE_URL,
    max: SCHEDULER_POOL_SIZE,
  });
  boss.on('error', (error) => context.logger.warn({ error }, 'Scheduler error'));
  // Each queue is a table partition, and concurrent `createQueue` calls deadlock.
  await runWithSchemaLock(context.pool, () => startQueues(boss));

  const latestRuns = new Map<string, Promise<void>>();
  for (const job of SCHEDULED_JOBS) {
    await boss.work(job.name, () => {
      const run = runJob(context, job);
      latestRuns.set(job.name, run);
      return run;
    });
  }
  return async () => {
    await boss.stop({ graceful: true, wait: true });
    // `stop` does not wait for a job that a worker was fetching at that moment.
    await Promise.allSettled(latestRuns.values());
  };
}
