import type { ScheduledJob } from './scheduledJob.js';

// STUB
export const cleanupJob: ScheduledJob = { name: 'cleanup', run: async () => {} };
