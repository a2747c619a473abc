import type { ClubEntry, ClubSessionEntry } from '@/api/generated/api.schemas';
import { getEntryEnd } from '@/utils/schedule';

/**
 * Chooses which of a day's entries, ordered by start, gets the Mark attendance button: the first
 * unmarked session that has not ended, else the last unmarked one, else one that is still running.
 */
export function findFeaturedSession(
  entries: readonly ClubEntry[],
  now: number,
): ClubSessionEntry | undefined {
  const sessions = entries
    .filter((entry) => entry.entryType === 'session')
    .filter(({ status, counts }) => status !== 'cancelled' && counts.studentCount > 0);
  const unmarkedSessions = sessions.filter(({ status }) => status === 'planned');
  const hasNotEnded = (session: ClubSessionEntry): boolean => getEntryEnd(session) > now;
  return (
    unmarkedSessions.find(hasNotEnded) ?? unmarkedSessions.at(-1) ?? sessions.find(hasNotEnded)
  );
}
