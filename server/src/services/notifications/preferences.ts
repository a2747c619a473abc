import { eq } from 'drizzle-orm';

import type { UserContext } from '../../config/context.js';
import { notificationPreferences } from '../../models/notifications.js';
import type { NotificationPreferences } from '../../schemas/notifications.js';
import { getSingleRow } from '../../utils/queries.js';

export const DEFAULT_PREFERENCES: NotificationPreferences = {
  schedule: true,
  payments: true,
  progress: true,
  announcements: true,
  enrollment: true,
  notices: true,
  urgentEmail: true,
};

export async function getPreferences({
  database,
  userId,
}: UserContext): Promise<NotificationPreferences> {
  const [preferences] = await database
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, userId));
  return preferences ?? DEFAULT_PREFERENCES;
}

export async function updatePreferences(
  { database, userId }: UserContext,
  changes: Partial<NotificationPreferences>,
): Promise<NotificationPreferences> {
  const values = { ...changes, userId };
  return getSingleRow(
    await database
      .insert(notificationPreferences)
      .values(values)
      .onConflictDoUpdate({ target: notificationPreferences.userId, set: values })
      .returning(),
  );
}
