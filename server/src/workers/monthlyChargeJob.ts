import type { ScheduledJob } from './scheduledJob.js';

// STUB
export const monthlyChargeJob: ScheduledJob = { name: 'monthly-charges', run: async () => {} };
