import type { ScheduledJob } from './scheduledJob.js';
import { deleteExpiredAuthRows } from '../services/auth/cleanup.js';

export const cleanupJob: ScheduledJob = { name: 'cleanup', run: deleteExpiredAuthRows };
