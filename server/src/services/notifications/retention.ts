import { inArray, lt } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { deletedClubs, notifications, sentReminders } from '../../models/notifications.js';
import { addDays, getDateInZone } from '../../utils/dates.js';

const RETENTION_DAYS = 180;
const BATCH_SIZE = 5_000;

export async function deleteExpiredNotifications({ database, clock }: AppContext): Promise<void> {
  const cutoffDate = addDays(getDateInZone(clock.getNow(), 'UTC'), -RETENTION_DAYS);
  const cutoff = new Date(cutoffDate);
  const expiredIds = database
    .select({ id: notifications.id })
    .from(notifications)
    .where(lt(notifications.createdAt, cutoff))
    .limit(BATCH_SIZE);

  let rowCount: number | null;
  do {
    ({ rowCount } = await database
      .delete(notifications)
      .where(inArray(notifications.id, expiredIds)));
  } while (rowCount === BATCH_SIZE);
  await database.delete(deletedClubs).where(lt(deletedClubs.createdAt, cutoff));
  await database.delete(sentReminders).where(lt(sentReminders.date, cutoffDate));
}
