import { z } from 'zod';

export const exportMonthQuerySchema = z.object({
  month: z
    .string()
    .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'date_invalid')
    .describe('`YYYY-MM`'),
});
