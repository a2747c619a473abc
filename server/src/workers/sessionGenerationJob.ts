import type { ScheduledJob } from './scheduledJob.js';
import { extendSessionHorizons } from '../services/schedule/sessionGeneration.js';

export const sessionGenerationJob: ScheduledJob = {
  name: 'session-generation',
  run: extendSessionHorizons,
};
