import type { SQL } from 'drizzle-orm';

import type { AppContext } from '../../config/context.js';
import { sessions } from '../../models/sessions.js';

/** `lockSessions` for the rows that satisfy `condition`. */
export async function lockMatchingSessions(
  { database }: AppContext,
  condition: SQL | undefined,
): Promise<void> {
  await database
    .select({ id: sessions.id })
    .from(sessions)
    .where(condition)
    .orderBy(sessions.id)
    .for('no key update');
}
