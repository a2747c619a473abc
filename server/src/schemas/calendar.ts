import { z } from 'zod';

export const calendarSubscriptionSchema = z
  .object({ url: z.string().nullable().describe('Null while the subscription is off') })
  .meta({ id: 'CalendarSubscription' });
export type CalendarSubscription = z.infer<typeof calendarSubscriptionSchema>;

export const calendarFeedParamsSchema = z.object({ token: z.string().regex(/^[\w-]{1,100}$/) });
