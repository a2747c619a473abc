import { z } from 'zod';

import { dateRangeShape, idSchema, validateDateRange } from './common.js';
import { cancelReasonSchema } from './sessions.js';

const holidaySchema = z
  .object({
    id: z.string(),
    ...dateRangeShape,
    groupName: z.string().nullable().describe('Null for the whole club'),
    reason: z.string().nullable(),
  })
  .meta({ id: 'Holiday' });

export const holidayListSchema = z
  .object({ items: z.array(holidaySchema) })
  .meta({ id: 'HolidayList' });
export type HolidayList = z.infer<typeof holidayListSchema>;

export const createdHolidaySchema = z
  .object({ ...holidaySchema.shape, cancelledCount: z.int() })
  .meta({ id: 'CreatedHoliday' });
export type CreatedHoliday = z.infer<typeof createdHolidaySchema>;

export const createHolidayInputSchema = z
  .object({
    ...dateRangeShape,
    groupId: idSchema.optional(),
    reason: cancelReasonSchema.optional(),
    includesLessons: z
      .boolean()
      .optional()
      .describe("Also cancels the club's planned individual lessons"),
  })
  .superRefine(validateDateRange)
  .meta({ id: 'CreateHolidayInput' });
export type CreateHolidayInput = z.infer<typeof createHolidayInputSchema>;
