import { and, eq, sql } from 'drizzle-orm';

import type { UserContext } from '../config/context.js';
import { clubCoaches, clubs } from '../models/clubs.js';
import { sessions } from '../models/sessions.js';
import { ForbiddenError } from '../utils/errors.js';
import { definePreparedQuery } from '../utils/queries.js';

export interface SessionAccess {
  sessionId: string;
  timeZone: string;
  isCoach: boolean;
}

const getAccessQuery = definePreparedQuery((database) =>
  database
    .select({
      sessionId: sessions.id,
      timeZone: clubs.timeZone,
      isCoach: sql<boolean>`${clubCoaches.userId} is not null`,
    })
    .from(sessions)
    .innerJoin(clubs, eq(clubs.id, sessions.clubId))
    .leftJoin(
      clubCoaches,
      and(eq(clubCoaches.clubId, clubs.id), eq(clubCoaches.userId, sql.placeholder('userId'))),
    )
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('list_session_batch_access'),
);

/** Returns the user's access to each existing session, and refuses a user who coaches none of them. */
export async function requireAnySessionCoach(
  { database, userId }: UserContext,
  sessionIds: string[],
): Promise<SessionAccess[]> {
  const accessRows = await getAccessQuery(database).execute({ userId, sessionIds });
  if (accessRows.length > 0 && !accessRows.some(({ isCoach }) => isCoach)) {
    throw new ForbiddenError(
      `userId=${userId} coaches none of sessionCount=${sessionIds.length} sessions`,
      'mark_not_coach',
    );
  }
  return accessRows;
}
