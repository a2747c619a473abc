import type { ScheduledJob } from './scheduledJob.js';
import { createMonthlyCharges } from '../services/finance/monthlyCharges.js';

export const monthlyChargeJob: ScheduledJob = {
  name: 'monthly-charges',
  run: createMonthlyCharges,
};
