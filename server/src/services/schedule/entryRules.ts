import type { SessionRow } from '../../models/sessions.js';
import { getDateInZone } from '../../utils/dates.js';

// Rules that sessions and individual lessons share.

const MILLISECONDS_PER_MINUTE = 60_000;

type Interval = Pick<SessionRow, 'startsAt' | 'durationMin'>;
type EntryTiming = Pick<SessionRow, 'date' | 'startsAt' | 'originalStartsAt' | 'durationMin'>;
type EntryState = EntryTiming & { status: string };

export function hasStartChanged(entry: EntryTiming, updatedEntry: EntryTiming): boolean {
  return entry.startsAt.getTime() !== updatedEntry.startsAt.getTime();
}

/** Returns the change to notify families of. A change within the past yields null. */
export function classifyChange(
  entry: EntryState,
  updatedEntry: EntryState,
  today: string,
): 'cancelled' | 'restored' | 'moved' | null {
  if (entry.date < today && updatedEntry.date < today) return null;
  const wasCancelled = entry.status === 'cancelled';
  const isCancelled = updatedEntry.status === 'cancelled';
  if (isCancelled !== wasCancelled) return isCancelled ? 'cancelled' : 'restored';
  return hasStartChanged(entry, updatedEntry) ? 'moved' : null;
}

/** Returns the timing after a move. An entry that returns to its first start is no longer moved. */
export function calculateTiming(
  entry: EntryTiming,
  move: { startsAt?: Date; durationMin?: number },
  timeZone: string,
): EntryTiming {
  const { startsAt = entry.startsAt, durationMin = entry.durationMin } = move;
  const firstStart = entry.originalStartsAt ?? entry.startsAt;
  return {
    date: move.startsAt ? getDateInZone(startsAt, timeZone) : entry.date,
    startsAt,
    originalStartsAt: firstStart.getTime() === startsAt.getTime() ? null : firstStart,
    durationMin,
  };
}

export function resolveCancelReason(status: string, cancelReason: string | null): string | null {
  return status === 'cancelled' && cancelReason ? cancelReason : null;
}

export function compareByStart(
  first: Pick<SessionRow, 'id' | 'startsAt'>,
  second: Pick<SessionRow, 'id' | 'startsAt'>,
): number {
  return first.startsAt.getTime() - second.startsAt.getTime() || first.id.localeCompare(second.id);
}

export function getEntryEnd({ startsAt, durationMin }: Interval): Date {
  return new Date(startsAt.getTime() + durationMin * MILLISECONDS_PER_MINUTE);
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.startsAt < getEntryEnd(second) && second.startsAt < getEntryEnd(first);
}
