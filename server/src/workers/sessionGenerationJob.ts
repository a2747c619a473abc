import type { ScheduledJob } from './scheduledJob.js';

// STUB
export const sessionGenerationJob: ScheduledJob = {
  name: 'session-generation',
  run: async () => {},
};
