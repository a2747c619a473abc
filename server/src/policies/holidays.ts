import { defineCoachPolicy } from './clubs.js';
import { holidays } from '../models/holidays.js';

export const requireHolidayCoach = defineCoachPolicy(holidays);
