import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { AppContext, UserContext } from '../../config/context.js';
import { calendarSubscriptions } from '../../models/calendar.js';
import type { CalendarSubscription } from '../../schemas/calendar.js';

const TOKEN_BYTE_COUNT = 24;

export const CALENDAR_FEED_PATH = '/calendars/:token/gurtok.ics';

function getFeedUrl({ environment }: UserContext, token: string): string {
  return `${environment.PUBLIC_URL}${CALENDAR_FEED_PATH.replace(':token', token)}`;
}

export async function getCalendarSubscription(context: UserContext): Promise<CalendarSubscription> {
  const [subscription] = await context.database
    .select()
    .from(calendarSubscriptions)
    .where(eq(calendarSubscriptions.userId, context.userId));
  return { url: subscription ? getFeedUrl(context, subscription.token) : null };
}

/** Creates the feed's URL. An earlier one stops working. */
export async function resetCalendarSubscription(
  context: UserContext,
): Promise<CalendarSubscription> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await context.database
    .insert(calendarSubscriptions)
    .values({ userId: context.userId, token })
    .onConflictDoUpdate({ target: calendarSubscriptions.userId, set: { token } });
  return { url: getFeedUrl(context, token) };
}

export async function deleteCalendarSubscription(
  { database }: AppContext,
  userId: string,
): Promise<void> {
  await database.delete(calendarSubscriptions).where(eq(calendarSubscriptions.userId, userId));
}
