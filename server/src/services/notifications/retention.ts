import { lt } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { deletedClubs, notifications, sentReminders } from '../../models/notifications.js';
import { deleteInBatches } from '../../utils/batchDelete.js';
import { addDays, getDateInZone } from '../../utils/dates.js';

const RETENTION_DAYS = 180;

export async function deleteExpiredNotifications({ database, clock }: AppContext): Promise<void> {
  const cutoffDate = addDays(getDateInZone(clock.getNow(), 'UTC'), -RETENTION_DAYS);
  const cutoff = new Date(cutoffDate);
  await deleteInBatches(database, notifications, lt(notifications.createdAt, cutoff));
  await database.delete(deletedClubs).where(lt(deletedClubs.createdAt, cutoff));
  await database.delete(sentReminders).where(lt(sentReminders.date, cutoffDate));
}
